import { once } from 'node:events';
import { runCommand } from './command.js';
import { readConfig } from './config.js';
import { createLogger } from './logger.js';
import { startServer } from './start.js';

await runCommand(async () => {
  const logger = createLogger();
  const server = await startServer(readConfig(process.env), { logger });
  const shutdownSignal = Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  logger.info({ url: server.url }, 'listening');

  await shutdownSignal;
  await server.close();
  logger.info('stopped');
  process.exit(0);
});
