import { runCommand } from './command.js';
import { readConfig } from './config.js';
import { createLogger } from './logger.js';
import { startServer } from './start.js';

await runCommand(async () => {
  const logger = createLogger();
  const server = await startServer(readConfig(process.env), { logger });
  const stop = async () => {
    await server.close();
    logger.info('stopped');
    process.exit(0);
  };
  process.once('SIGTERM', stop).once('SIGINT', stop);
  logger.info({ url: server.url }, 'listening');
});
