import { fileURLToPath } from 'node:url';
import { createTransport } from 'nodemailer';
import { ApiError } from '../errors.js';
import { MARK_CID, writeLetter } from './letters.js';

// A phone waits 10 seconds, and should hear what went wrong before it gives up.
const TIMEOUTS = { connectionTimeout: 4000, greetingTimeout: 4000, socketTimeout: 8000 };

const MARK = { path: fileURLToPath(new URL('mark.png', import.meta.url)), cid: MARK_CID };

export const createMailer = ({ smtpUrl, mailFrom, publicUrl }, logger) => {
  const transport = createTransport({ url: smtpUrl, ...TIMEOUTS });

  const refuse = (error) => {
    logger.warn({ error }, 'mail failed');
    throw new ApiError(503, 'mail_failed', "We couldn't send the mail. Try again in a few minutes");
  };

  return {
    send: (to, name, details) =>
      transport
        .sendMail({
          from: mailFrom,
          to,
          attachments: [MARK],
          ...writeLetter(name, { ...details, publicUrl }),
        })
        .catch(refuse),

    /** Fails when `send` would, so that an outage does not show which addresses are known. */
    sendNothing: () => transport.verify().catch(refuse),
  };
};
