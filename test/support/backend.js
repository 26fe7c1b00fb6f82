import pino from 'pino';
import { createApiClient } from '../../dev/apiClient.js';
import { startInbox } from '../../dev/inbox.js';
import { freePort, LOOPBACK } from '../../dev/listen.js';
import { createDatabase } from '../../dev/postgres.js';
import { startServer } from '../../server/start.js';

/**
 * The real server, on a database and an inbox of its own. `collaborators` (a logger, a clock) are
 * handed to it. `config` starts a second server on the same database, given another port.
 */
export const startBackend = async (collaborators) => {
  const database = await createDatabase();
  const inbox = await startInbox();
  // The links in mails hold the port, so it has to be known before the server listens.
  const port = await freePort();
  const config = {
    databaseUrl: database.url,
    smtpUrl: inbox.smtpUrl,
    mailFrom: 'Cradlenote <no-reply@example.com>',
    publicUrl: `http://${LOOPBACK}:${port}`,
    host: LOOPBACK,
    port,
    trustProxy: 1,
  };
  const release = () => Promise.all([inbox.close(), database.drop()]);
  const server = await startServer(config, {
    logger: pino({ level: 'error' }),
    ...collaborators,
  }).catch(async (error) => {
    await release();
    throw error;
  });
  return {
    url: server.url,
    databaseUrl: database.url,
    config,
    inbox,
    api: createApiClient({ url: server.url, inbox }),
    close: () => server.close().finally(release),
  };
};
