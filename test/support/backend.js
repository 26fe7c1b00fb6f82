import { after, before } from 'node:test';
import { createApiClient } from '../../dev/apiClient.js';
import { startInbox } from '../../dev/inbox.js';
import { freePort } from '../../dev/listen.js';
import { createDatabase } from '../../dev/postgres.js';
import { serverSettings } from '../../dev/serverProcess.js';
import { readConfig } from '../../server/config.js';
import { createLogger } from '../../server/logger.js';
import { startServer } from '../../server/start.js';

/** The real time, which a test can put forward. */
export const createClock = (base = Date) => {
  let offset = 0;
  return { now: () => base.now() + offset, advance: (ms) => (offset += ms) };
};

/** The real server, on a database and an inbox of its own. */
export const startBackend = async () => {
  const database = await createDatabase();
  const inbox = await startInbox();
  // The links in mails hold the port, so it has to be known before the server listens.
  const port = await freePort();
  const settings = serverSettings({ databaseUrl: database.url, smtpUrl: inbox.smtpUrl, port });
  const clock = createClock();
  const logs = [];
  const logger = createLogger({}, { write: (line) => logs.push(line) });
  const server = await startServer(readConfig(settings), { logger, clock });
  return {
    ...server,
    settings,
    inbox,
    clock,
    logs,
    api: createApiClient({ url: server.url, inbox }),
    query: database.query,
    close: () => server.close().finally(() => Promise.all([inbox.close(), database.drop()])),
  };
};

/** A backend for the length of a test file. The object is filled before its first test. */
export const sharedBackend = () => {
  const backend = {};
  before(async () => Object.assign(backend, await startBackend()));
  after(() => backend.close());
  return backend;
};
