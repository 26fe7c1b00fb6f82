import { checkEmail, checkSignIn, checkSignUp } from '@cradlenote/core/validation/account.js';
import * as shape from '@cradlenote/core/validation/shapes.js';
import { reader, validate } from '../validate.js';

const readRefresh = reader({ refreshToken: shape.text(200) });

// The same for every address, so that no one learns which of them have an account.
const CHECK_YOUR_MAIL = { message: 'Check your mail' };

export const authRoutes = (app, { accounts, sessions }) => {
  const mailing = (check, send) => async (request, response) => {
    await send(validate(check, request.body), request.ip);
    response.status(202).json(CHECK_YOUR_MAIL);
  };

  app.post('/auth/signup', mailing(checkSignUp, accounts.signUp));
  app.post('/auth/resend', mailing(checkEmail, accounts.resend));
  app.post('/auth/forgot', mailing(checkEmail, accounts.forgot));

  app.post('/auth/login', async ({ body, ip }, response) =>
    response.json(await sessions.logIn(validate(checkSignIn, body), ip)),
  );

  app.post('/auth/refresh', async ({ body }, response) =>
    response.json(await sessions.refresh(readRefresh(body).refreshToken)),
  );
};
