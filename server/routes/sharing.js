import { checkEmail, checkInviteCode, email } from '@cradlenote/core/validation/account.js';
import * as shape from '@cradlenote/core/validation/shapes.js';
import { reader, validate } from '../validate.js';
import { resolveBabyId } from './inputs.js';

const readInvitee = reader({ email: email.nullish() });
const readUserId = reader({ userId: shape.id });

export const sharingRoutes = (app, { sharing, babies }) => {
  app.post('/invites', async ({ caller, body }, response) => {
    const to = readInvitee(body).email;
    const invite = await sharing.invite(caller, await resolveBabyId(body, caller, babies));
    if (to) await sharing.mailInvite(caller, invite.code, to);
    response.status(201).json(invite);
  });

  app.post('/invites/mail', async ({ caller, body }, response) => {
    const { code } = validate(checkInviteCode, body);
    await sharing.mailInvite(caller, code, validate(checkEmail, body).email);
    response.json({});
  });

  app.post('/invites/redeem', async ({ caller, body }, response) =>
    response.json(await sharing.redeem(caller, validate(checkInviteCode, body).code)),
  );

  app.delete('/members/:userId', async ({ caller, params, query }, response) => {
    const { userId } = readUserId(params);
    await sharing.removeMember(caller, await resolveBabyId(query, caller, babies), userId);
    response.json({});
  });
};
