import { toInstant } from '@cradlenote/core/time.js';
import { runCommand } from './command.js';
import { readConfig } from './config.js';
import { openDatabase } from './database/connect.js';
import { beginEpoch } from './database/epoch.js';
import { createLogger } from './logger.js';

await runCommand(async () => {
  const logger = createLogger();
  const db = await openDatabase(readConfig(process.env, ['DATABASE_URL']), logger);
  await beginEpoch(db, toInstant(Date.now())).finally(() => db.destroy());
  logger.info('Every sign-in has ended. Phones will bring back what the backup lacks.');
});
