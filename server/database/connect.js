import { userInfo } from 'node:os';
import { fileURLToPath } from 'node:url';
import createKnex from 'knex';
import { Client, Pool, TypeOverrides, defaults, types } from 'pg';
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

const connectionTo = ({ databaseUrl }) => {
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
    connection: () => connectionTo(config),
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

/**
 * Opens the pool for Socket.IO's adapter, which calls `connect` to LISTEN and `query` to NOTIFY.
 * Each has one connection of its own, so events stay in order and neither starves the other.
 */
export const openEventPool = (config, onError) => {
  const notifyPool = new Pool({ ...connectionTo(config), max: 1 }).on('error', onError);

  // Not pooled: the adapter never releases a client that has dropped or is still connecting.
  let listenClient = null;
  const closeListenClient = () => listenClient?.removeAllListeners('end').end();

  return {
    connect: async () => {
      closeListenClient();
      const client = new Client(connectionTo(config)).on('error', onError);
      listenClient = client;
      await client.connect();
      return Object.assign(client, { release: closeListenClient });
    },
    query: (text, values) => notifyPool.query(text, values),
    end: () => Promise.all([closeListenClient(), notifyPool.end()]),
  };
};
