import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';
import { Client, escapeIdentifier } from 'pg';
import { setting, setupError } from './environment.js';

const CONNECT_TIMEOUT_MS = 10_000;
const NOT_ALLOWED = '42501';
const ALREADY_EXISTS = '42P04';

const serverUrl = () => {
  const url = new URL(setting('DATABASE_URL') ?? 'postgres://127.0.0.1:5432/postgres');
  // pg would take the name from $USER, which is not always set.
  url.username ||= userInfo().username;
  return url;
};

const connect = async (url) => {
  const client = new Client({
    connectionString: url.href,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  });
  await client.connect().catch((error) => {
    throw setupError(
      `Can't connect to PostgreSQL at ${url.host} as ${url.username}: ${error.message || error.code}`,
      'Start it, or give its address as DATABASE_URL in the environment or in .env (see .env.example).',
    );
  });
  return client;
};

const query = async (url, text, values) => {
  const client = await connect(url);
  return (await client.query(text, values).finally(() => client.end())).rows;
};

const administer = (statement) => query(serverUrl(), statement);

export const dropDatabase = (name) =>
  administer(`DROP DATABASE IF EXISTS ${escapeIdentifier(name)} WITH (FORCE)`);

/** Makes a database of our own. One that is asked for by name is kept if it is already there. */
export const createDatabase = async (
  name = `cradlenote_test_${randomBytes(6).toString('hex')}`,
) => {
  const url = serverUrl();
  await administer(
    `CREATE DATABASE ${escapeIdentifier(name)} TEMPLATE template0 ENCODING 'UTF8'`,
  ).catch((error) => {
    if (error.code === ALREADY_EXISTS) return;
    if (error.code !== NOT_ALLOWED) throw error;
    throw setupError(
      `PostgreSQL's role ${url.username} may not create databases.`,
      `As a superuser, run: ALTER ROLE ${escapeIdentifier(url.username)} CREATEDB;`,
    );
  });
  url.pathname = name;
  return {
    url: url.href,
    query: (text, values) => query(url, text, values),
    drop: () => dropDatabase(name),
  };
};
