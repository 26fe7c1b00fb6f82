import { Semaphore } from 'async-mutex';
import { MIGRATIONS } from './migrations.js';

// page_size, cache_size and temp_store reduce the file writes of bulk inserts.
const PRAGMAS = `
  PRAGMA page_size = 32768;
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA cache_size = -64000;
  PRAGMA temp_store = MEMORY;
  PRAGMA secure_delete = FAST`;

const MAX_CONCURRENT_READS = 16;

/**
 * Opens the database `name`. Reads run concurrently, and a transaction runs exclusively, because
 * all share one connection. `onChange(topics)` is called after each commit that changed data.
 */
export const openDatabase = async (sqlite, name, onChange) => {
  const connection = await sqlite.open(name);
  const semaphore = new Semaphore(MAX_CONCURRENT_READS);
  const runShared = (task) => semaphore.runExclusive(task, 1);
  const runExclusive = (task) => semaphore.runExclusive(task, MAX_CONCURRENT_READS);
  const all = (sql, params = []) => connection.getAllAsync(sql, params);
  const run = (sql, params = []) => connection.runAsync(sql, params);

  /** Runs `work(tx)` as one transaction. It names what it changed by `tx.changed(topic)`. */
  const write = async (work) => {
    const topics = new Set();
    let result;
    await runExclusive(() =>
      connection.withTransactionAsync(async () => {
        result = await work({ all, run, changed: (topic) => topics.add(topic) });
      }),
    );
    if (topics.size > 0) onChange([...topics]);
    return result;
  };

  await connection.execAsync(PRAGMAS);
  const [{ user_version: version }] = await all('PRAGMA user_version');
  if (version < MIGRATIONS.length) {
    const steps = [...MIGRATIONS.slice(version), `PRAGMA user_version = ${MIGRATIONS.length}`];
    await write(() => connection.execAsync(steps.join(';')));
  }

  return {
    all: (sql, params) => runShared(() => all(sql, params)),
    write,
    close: () => runExclusive(() => connection.closeAsync()),
  };
};
