import { createApiClient } from './apiClient.js';
import { startInbox } from './inbox.js';
import { freePort } from './listen.js';
import { createDatabase } from './postgres.js';
import { startPreview } from './previewServer.js';
import { serverSettings, spawnServer } from './serverProcess.js';

/** The production server and the built app, on a database and an inbox that go with `close`. */
export const startStack = async () => {
  const [database, inbox] = await Promise.all([createDatabase(), startInbox()]);
  const settings = serverSettings({
    databaseUrl: database.url,
    smtpUrl: inbox.smtpUrl,
    port: await freePort(),
  });
  const server = await spawnServer(settings);
  const preview = await startPreview({ apiUrl: server.url });
  return {
    database,
    inbox,
    server,
    settings,
    appUrl: preview.url,
    api: createApiClient({ url: server.url, inbox }),
    close: async () => {
      await Promise.all([preview.close(), server.stop(), inbox.close()]);
      await database.drop();
    },
  };
};
