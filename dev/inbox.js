import { EventEmitter, once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { createInboxPages } from './inboxPages.js';
import { listen, LOOPBACK } from './listen.js';

const WAIT_MS = 15_000;

const toMail = (parsed, { rcptTo }) => ({
  to: rcptTo[0].address.toLowerCase(),
  from: parsed.from?.text,
  subject: parsed.subject,
  text: parsed.text,
  html: parsed.html || parsed.textAsHtml,
  link: parsed.text?.match(/https?:\/\/[^\s\]]+/)?.[0],
  receivedAt: new Date(),
});

const startSmtp = async (port, onMail) => {
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onData: (stream, { envelope }, done) =>
      simpleParser(stream).then((parsed) => {
        onMail(toMail(parsed, envelope));
        done();
      }, done),
  });
  // A sender that is stopped in mid-conversation must not stop the inbox.
  smtp.on('error', () => {});
  await once(smtp.listen(port, LOOPBACK), 'listening');
  return {
    url: `smtp://${LOOPBACK}:${smtp.server.address().port}`,
    close: () => new Promise((resolve) => smtp.close(resolve)),
  };
};

/** A real SMTP server that keeps every mail in memory, and a web page on which to read them. */
export const startInbox = async ({ smtpPort = 0, webPort = 0 } = {}) => {
  const mails = [];
  const taken = new Set();
  const arrivals = new EventEmitter().setMaxListeners(0);

  const web = await listen(createInboxPages(mails), webPort);
  const keep = (mail) => {
    mails.push(mail);
    arrivals.emit('mail');
  };
  let smtp = await startSmtp(smtpPort, keep);

  const waitFor = async (to) => {
    const signal = AbortSignal.timeout(WAIT_MS);
    const next = () => mails.find((mail) => mail.to === to.toLowerCase() && !taken.has(mail));
    while (!next()) {
      await once(arrivals, 'mail', { signal }).catch(() => {
        throw new Error(`No mail came for ${to}`);
      });
    }
    const mail = next();
    taken.add(mail);
    return mail;
  };

  return {
    smtpUrl: smtp.url,
    webUrl: web.url,
    mails,
    /** The oldest mail for an address that no earlier call has given. */
    waitFor,
    /** Runs `work` while nothing listens for mail. */
    whileDown: async (work) => {
      await smtp.close();
      await work().finally(
        async () => (smtp = await startSmtp(Number(new URL(smtp.url).port), keep)),
      );
    },
    close: () => Promise.all([smtp.close(), web.close()]),
  };
};
