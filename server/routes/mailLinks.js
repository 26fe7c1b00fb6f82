import { newPassword } from '@cradlenote/core/validation/account.js';
import * as shape from '@cradlenote/core/validation/shapes.js';
import { ApiError } from '../errors.js';
import { CONFIRM_PAGES, RESET_PAGES } from '../mail/pages.js';
import { reader } from '../validate.js';

const token = shape.text(200);

/** Mail scanners open links, so a link only shows a form. Posting it uses the token up. */
const addMailLink = (app, { purpose, pages, read, follow, isLive }) => {
  app.get(`/auth/${purpose}`, async ({ query }, response) => {
    const works = typeof query.token === 'string' && (await isLive(purpose, query.token));
    response.status(works ? 200 : 410).send(works ? pages.form(query.token) : pages.expired());
  });

  app.post(`/auth/${purpose}`, async (request, response) => {
    const isForm = request.is('urlencoded');
    try {
      await follow(read(request.body));
      response.send(isForm ? pages.done() : {});
    } catch (error) {
      if (!isForm || !(error instanceof ApiError)) throw error;
      const { token: badToken, password } = error.details.fields ?? {};
      const canRetry = password && !badToken;
      const page = canRetry ? pages.form(request.body.token, password.message) : pages.expired();
      response.status(error.status).send(page);
    }
  });
};

export const mailLinkRoutes = (app, { accounts }) => {
  const { isLive, confirm, reset } = accounts;
  const links = [
    { purpose: 'confirm', pages: CONFIRM_PAGES, read: reader({ token }), follow: confirm },
    {
      purpose: 'reset',
      pages: RESET_PAGES,
      read: reader({ token, password: newPassword }),
      follow: reset,
    },
  ];
  for (const link of links) addMailLink(app, { ...link, isLive });
};
