import { once } from 'node:events';
import { createApp } from './app.js';
import { SettingError } from './config.js';
import { openDatabase } from './database/connect.js';
import { createHttpServer } from './httpServer.js';
import { createMailer } from './mail/mailer.js';
import { admitPhones } from './realtime/admit.js';
import { createLive } from './realtime/live.js';
import { createServices } from './services/index.js';

const LONGEST_SHUTDOWN_MS = 10_000;

/** Migrates the database, builds the server and listens. `close` lets running requests finish. */
export const startServer = async (config, { logger, clock = { now: () => Date.now() } }) => {
  const db = await openDatabase(config, logger);
  const live = createLive(config, logger);
  const services = createServices({
    db,
    clock,
    logger,
    live,
    mailer: createMailer(config, logger),
  });
  const app = createApp({ services, config, logger });
  const http = createHttpServer(app);
  const io = live.attach(http);
  admitPhones(io, { ...services, clock, logger });
  const stopSweeping = services.housekeeping.start();

  const close = async () => {
    const idle = setInterval(() => http.closeIdleConnections(), 50);
    const overdue = setTimeout(() => http.closeAllConnections(), LONGEST_SHUTDOWN_MS);
    await Promise.all([live.close(), stopSweeping()]);
    clearInterval(idle);
    clearTimeout(overdue);
    await db.destroy();
  };

  await once(http.listen(config.port, config.host), 'listening').catch(async ({ code }) => {
    await close();
    throw new SettingError(
      `HOST and PORT: can't listen on ${config.host}:${config.port} (${code})`,
    );
  });
  return { url: `http://${config.host}:${http.address().port}`, app, io, services, close };
};
