import {
  checkPassword,
  checkPasswordChange,
  checkProfile,
} from '@cradlenote/core/validation/account.js';
import { validate } from '../validate.js';

export const profileRoutes = (app, { profile, sessions }) => {
  app.post('/auth/logout', async ({ caller }, response) => {
    await sessions.logOut(caller);
    response.json({});
  });

  app.put('/me', async ({ caller, body }, response) =>
    response.json(await profile.rename(caller, validate(checkProfile, body))),
  );

  app.put('/me/password', async ({ caller, body }, response) => {
    await profile.changePassword(caller, validate(checkPasswordChange, body));
    response.json({});
  });

  app.delete('/me', async ({ caller, body }, response) => {
    await profile.deleteAccount(caller, validate(checkPassword, body));
    response.json({});
  });
};
