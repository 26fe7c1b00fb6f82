import * as shape from '@cradlenote/core/validation/shapes.js';
import { invalidField } from '../errors.js';
import { reader } from '../validate.js';

export const readId = reader({ id: shape.id });

const readBabyId = reader({ babyId: shape.id.optional() });

/** Returns `input.babyId`, or the id of the caller's only baby if it is omitted. */
export const resolveBabyId = async (input, caller, babies) =>
  readBabyId(input).babyId ?? babies.onlyBabyOf(caller);

const readOwnId = reader({ id: shape.id.optional() });

/** The record in a request's body, under the id in its address. */
export const recordAt = ({ params, body }) => {
  const { id } = readId(params);
  if ((readOwnId(body).id ?? id) !== id) {
    throw invalidField('id', 'mismatch', 'The id differs from the one in the address');
  }
  return { ...body, id };
};
