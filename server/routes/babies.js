import * as shape from '@cradlenote/core/validation/shapes.js';
import { z } from 'zod';
import { reader } from '../validate.js';
import { readId, recordAt } from './inputs.js';

const member = z.object({
  userId: shape.id,
  role: shape.oneOf(['owner', 'partner']),
  joinedAt: shape.instant,
  leftAt: shape.instant.nullable(),
});

const readMemory = reader({ baby: z.looseObject({}), members: shape.list(member, 100, 'members') });

export const babyRoutes = (app, { babies, restore }) => {
  app.get('/babies', async ({ caller }, response) =>
    response.json({ babies: await babies.list(caller) }),
  );

  app.post('/babies', async ({ caller, body }, response) =>
    response.status(201).json(await babies.create(caller, body)),
  );

  app.put('/babies/:id', async (request, response) =>
    response.json(await babies.edit(request.caller, recordAt(request))),
  );

  app.delete('/babies/:id', async ({ caller, params }, response) => {
    await babies.remove(caller, readId(params).id);
    response.json({});
  });

  app.post('/babies/:id/restore', async ({ caller, params, body }, response) => {
    const { baby, members } = readMemory(body);
    response.json(await restore.remember(caller, recordAt({ params, body: baby }), members));
  });
};
