import { BATCH_SIZE, COLLECTED_KINDS, KINDS } from '@cradlenote/core/kinds.js';
import * as shape from '@cradlenote/core/validation/shapes.js';
import { z } from 'zod';
import { reader } from '../validate.js';
import { recordAt, resolveBabyId } from './inputs.js';

const readBatch = reader({ entries: shape.list(z.unknown(), BATCH_SIZE, 'entries') });
const readSince = reader({ since: shape.instant.optional() });
const readHome = reader({ babyId: shape.id.nullish() });

export const recordRoutes = (app, { records, changes, babies }) => {
  for (const kind of COLLECTED_KINDS) {
    app.put(`${KINDS[kind].path}/:id`, async (request, response) => {
      const { caller } = request;
      const record = recordAt(request);
      // A notebook record without a baby is one of the caller's private pages.
      const babyId =
        kind === 'notebookRecord'
          ? (readHome(record).babyId ?? null)
          : await resolveBabyId(record, caller, babies);
      response.json(await records.writeOne({ caller, kind, babyId }, record));
    });
  }

  app.post('/entries/batch', async ({ caller, body }, response) => {
    const { entries } = readBatch(body);
    const babyId = await resolveBabyId(body, caller, babies);
    const { stored, refused } = await records.writeMany({ caller, kind: 'entry', babyId }, entries);
    const rejected = refused.map(({ id, index, error: { code, message, details } }) => ({
      id,
      index,
      code,
      message,
      ...details,
    }));
    response.json({ entries: stored, rejected });
  });

  app.get('/changes', async ({ caller, query }, response) => {
    const { since } = readSince(query);
    response.json(await changes.ofBaby(caller, await resolveBabyId(query, caller, babies), since));
  });

  app.get('/me/changes', async ({ caller, query }, response) =>
    response.json(await changes.ofAccount(caller, readSince(query).since)),
  );
};
