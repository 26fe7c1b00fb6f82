import { Mutex } from 'async-mutex';
import { MIGRATIONS } from './migrations.js';

// Large pages and a large cache keep an import of years from rewriting the indexes over and over.
const SETTINGS =
  'PRAGMA page_size = 32768; PRAGMA cache_size = -64000; PRAGMA secure_delete = FAST';

/**
 * Opens one account's database. Every read and write takes its turn, since transactions on one
 * connection would otherwise run into each other. `onChange` hears of a write after its commit.
 */
export const openDatabase = async (sqlite, name, onChange) => {
  const connection = await sqlite.open(name);
  const turns = new Mutex();
  const all = (sql, params = []) => connection.getAllAsync(sql, params);
  const run = (sql, params = []) => connection.runAsync(sql, params);

  /** Runs `work(tx)` as one transaction. It names what it changed by `tx.changed(topic)`. */
  const write = async (work) => {
    const topics = new Set();
    let result;
    await turns.runExclusive(() =>
      connection.withTransactionAsync(async () => {
        result = await work({ all, run, changed: (topic) => topics.add(topic) });
      }),
    );
    if (topics.size > 0) onChange([...topics]);
    return result;
  };

  await connection.execAsync(SETTINGS);
  const [{ user_version: version }] = await all('PRAGMA user_version');
  if (version < MIGRATIONS.length) {
    const steps = [...MIGRATIONS.slice(version), `PRAGMA user_version = ${MIGRATIONS.length}`];
    await write(() => connection.execAsync(steps.join(';')));
  }

  return {
    all: (sql, params) => turns.runExclusive(() => all(sql, params)),
    write,
    close: () => turns.runExclusive(() => connection.closeAsync()),
  };
};
