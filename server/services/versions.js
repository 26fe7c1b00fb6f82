import { replacing, versionKey } from '@cradlenote/core/diary.js';
import { KINDS } from '@cradlenote/core/kinds.js';
import { applyEdit, unstamped } from '@cradlenote/core/merging.js';
import { AT_ANY_TIME } from '@cradlenote/core/validation/check.js';
import { invalid } from '../errors.js';

/** Whoever began from the stored day has read it, so their version replaces it. */
const withDiaryDefaults = (stored, fields, baseUpdatedAt) => ({
  otherVersions: [],
  deleted: false,
  ...fields,
  ...(stored &&
    baseUpdatedAt >= stored.updatedAt && { replaces: replacing(stored, [versionKey(stored)]) }),
});

/**
 * The version of a record that a valid write stands for. The app sends its own stamps, marked
 * `byField`. Any other write is an edit at its `updatedAt`, which counts only if that is newer.
 */
export const versionFrom = (kind, stored, { byField, baseUpdatedAt, ...given }) => {
  const fields = kind === 'diaryDay' ? withDiaryDefaults(stored, given, baseUpdatedAt) : given;
  if (byField) return { ...unstamped(kind, fields), fieldStamps: fields.fieldStamps ?? {} };
  if (!stored) return applyEdit(kind, null, fields);
  if (fields.updatedAt <= stored.updatedAt) return unstamped(kind, fields);
  const edited = applyEdit(kind, stored, fields);
  // The fields that were left out must still fit those that were sent.
  const problems = KINDS[kind].check(edited, AT_ANY_TIME).fields;
  if (problems) throw invalid(problems);
  // It wins as a whole, also where it says the same, so that no older write can come between.
  const sent = Object.keys(KINDS[kind].blank).filter((field) => field in fields);
  for (const field of sent) edited.fieldStamps[field] = fields.updatedAt;
  return edited;
};
