import { z } from 'zod';

const url = (protocol, example) => z.url({ protocol, error: `must be an address like ${example}` });

const wholeNumber = (most, error) =>
  z.coerce.number(error).int(error).min(0, error).max(most, error);

const DATABASE = 'must be an address like postgres://user:password@host:5432/database';
const SENDER = 'must be a sender like Cradlenote <no-reply@example.com>';

const SETTINGS = z.object({
  DATABASE_URL: z.string(DATABASE).regex(/^postgres(ql)?:\/\//, DATABASE),
  SMTP_URL: url(/^smtps?$/, 'smtps://user:password@host'),
  MAIL_FROM: z.string(SENDER).regex(/^.*[^\s@<]@[^\s@]+$/, SENDER),
  PUBLIC_URL: url(/^https?$/, 'https://api.example.com'),
  PORT: wholeNumber(65535, 'must be a number from 0 to 65535').default(3000),
  HOST: z.string().default('127.0.0.1'),
  TRUST_PROXY: wholeNumber(10, 'must be the number of proxies in front of the server').default(0),
});

/** A setting that is missing or does not work. Its message is one line that names it. */
export class SettingError extends Error {}

/** Reads every setting, or only those in `names`. */
export const readConfig = (env, names = Object.keys(SETTINGS.shape)) => {
  const each = (toValue) => Object.fromEntries(names.map((name) => [name, toValue(name)]));
  const { data, error } = SETTINGS.pick(each(() => true)).safeParse(
    each((name) => env[name] || undefined),
  );
  if (error) {
    const problems = error.issues.map(({ path: [name], message }) =>
      env[name] ? `${name} ${message}` : `${name} is not set`,
    );
    throw new SettingError(problems.join('; '));
  }
  return {
    databaseUrl: data.DATABASE_URL,
    smtpUrl: data.SMTP_URL,
    mailFrom: data.MAIL_FROM,
    publicUrl: data.PUBLIC_URL?.replace(/\/$/, ''),
    port: data.PORT,
    host: data.HOST,
    trustProxy: data.TRUST_PROXY,
  };
};
