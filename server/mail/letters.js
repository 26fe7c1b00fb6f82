import escape from 'escape-html';
import { BUTTON, layout, paragraph } from './layout.js';

export const MARK_CID = 'mark@cradlenote';

const LETTERS = {
  confirm: ({ publicUrl, token }) => ({
    subject: 'Confirm your e-mail',
    opening: 'Welcome to Cradlenote. Confirm this address, then sign in on your phone.',
    link: { label: 'Confirm my e-mail', url: `${publicUrl}/auth/confirm?token=${token}` },
    closing: 'The link works for 24 hours. If you did not sign up, ignore this mail.',
  }),
  reset: ({ publicUrl, token }) => ({
    subject: 'Reset your password',
    opening: 'Choose a new password for your Cradlenote account.',
    link: { label: 'Choose a password', url: `${publicUrl}/auth/reset?token=${token}` },
    closing: 'The link works for one hour. If you did not ask for it, ignore this mail.',
  }),
  alreadySignedUp: () => ({
    subject: 'You already have an account',
    opening: 'Someone tried to sign up to Cradlenote with this address, which has an account.',
    closing: 'If that was you, sign in, or tap "Forgot password?" in the app. Nothing has changed.',
  }),
  invite: ({ from, babyName, code }) => ({
    subject: 'Share a baby log on Cradlenote',
    opening: `${from} has invited you to share ${babyName}'s log. Sign in to the Cradlenote app, choose "Join with code" and enter:`,
    code,
    closing: 'The code works once, for 24 hours from when it was made.',
  }),
};

const MARK = `<img src="cid:${MARK_CID}" width="64" height="64" alt="">`;
const CODE = 'font-size:32px;font-weight:700;letter-spacing:6px;text-align:center';

/** The named letter's `subject`, `text` and `html`. */
export const writeLetter = (name, details) => {
  const { subject, opening, link, code, closing } = LETTERS[name](details);
  const content = [
    paragraph(opening),
    link && `<a href="${escape(link.url)}" style="${BUTTON}">${link.label}</a>`,
    code && `<p style="${CODE}">${escape(code)}</p>`,
    paragraph(closing),
  ];
  return {
    subject,
    text: [opening, link?.url, code, closing].filter(Boolean).join('\n\n'),
    html: layout({ title: subject, mark: MARK, content: content.filter(Boolean).join('\n') }),
  };
};
