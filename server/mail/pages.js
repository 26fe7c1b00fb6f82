import { markSvg } from '@cradlenote/core/mark.js';
import { PASSWORD_LENGTH } from '@cradlenote/core/validation/account.js';
import escape from 'escape-html';
import { BUTTON, layout, paragraph } from './layout.js';

const FIELD =
  'display:block;box-sizing:border-box;width:100%;margin-top:4px;padding:12px;font:inherit;' +
  'border:1px solid #8491AC;border-radius:12px';

const page = (title, text, more = '') =>
  layout({ title, mark: markSvg({ size: 64 }), content: paragraph(text) + more });

const form = ({ action, token, fields = '', button }) => `
<form method="post" action="${action}">
<input type="hidden" name="token" value="${escape(token)}">
${fields}
<button style="${BUTTON}">${button}</button>
</form>`;

const passwordField = (error) => `
<label>New password
<input type="password" name="password" autocomplete="new-password" required
  minlength="${PASSWORD_LENGTH.min}" style="${FIELD}">
</label>
${error ? `<p role="alert" style="color:#CF2828">${escape(error)}</p>` : ''}`;

const EXPIRED = 'This link is no longer valid';

export const CONFIRM_PAGES = {
  form: (token) =>
    page(
      'Confirm your e-mail',
      'One tap, and your account is ready.',
      form({ action: 'confirm', token, button: 'Confirm my e-mail' }),
    ),
  done: () => page('Your e-mail is confirmed', 'Go back to the Cradlenote app and sign in.'),
  expired: () =>
    page(
      EXPIRED,
      'It has expired or been used. Sign in on your phone: the app offers a new link if you need one.',
    ),
};

export const RESET_PAGES = {
  form: (token, error) =>
    page(
      'Choose a new password',
      `Use at least ${PASSWORD_LENGTH.min} characters. Each of your phones will ask for it, and keeps its log meanwhile.`,
      form({ action: 'reset', token, fields: passwordField(error), button: 'Save password' }),
    ),
  done: () => page('Your password is changed', 'Go back to the Cradlenote app and sign in.'),
  expired: () =>
    page(EXPIRED, 'It has expired or been used. Tap "Forgot password?" in the app for a new one.'),
};
