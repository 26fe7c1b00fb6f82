import { userInfo } from 'node:os';
import { fileURLToPath } from 'node:url';
import createKnex from 'knex';
import { TypeOverrides, defaults, types } from 'pg';
import { SettingError } from '../config.js';

const CONNECT_TIMEOUT_MS = 5000;
const MIGRATIONS = { directory: fileURLToPath(new URL('migrations', import.meta.url)) };

/** Values come out as the API gives them. pg would make a date a moment in the server's zone. */
const createParsers = () => {
  const parsers = new TypeOverrides();
  parsers.setTypeParser(types.builtins.DATE, String);
  parsers.setTypeParser(types.builtins.NUMERIC, Number);
  parsers.setTypeParser(types.builtins.TIMESTAMPTZ, (text) => new Date(text).toISOString());
  return parsers;
};

export const buildConnectionOptions = ({ databaseUrl }) => {
  // pg takes this from $USER, which a service often lacks.
  defaults.user ||= userInfo().username;
  return {
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    keepAlive: true,
    types: createParsers(),
  };
};

/** Connects, and applies the migrations that the database lacks. */
export const openDatabase = async (config, logger) => {
  // Knex's own words can quote a query.
  const warn = () => logger.warn('database connection failed');
  const db = createKnex({
    client: 'pg',
    connection: () => buildConnectionOptions(config),
    pool: { min: 0, max: 10 },
    acquireConnectionTimeout: 2 * CONNECT_TIMEOUT_MS,
    log: { warn, error: warn },
  });
  try {
    await db.transaction(async (trx) => {
      // Processes that start together take turns, even at making Knex's own tables.
      await trx.raw("SELECT pg_advisory_xact_lock(hashtext('cradlenote migrations'))");
      await db.migrate.latest(MIGRATIONS);
    });
  } catch (error) {
    await db.destroy();
    throw new SettingError(`DATABASE_URL: ${(error.message || error.code).replace(/\s+/g, ' ')}`);
  }
  return db;
};
