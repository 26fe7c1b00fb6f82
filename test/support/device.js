// What a phone keeps when its app is killed: real SQLite databases, files and key stores.
import initSqlJs from 'sql.js';

let loading = null;

/** expo-sqlite's async calls over sql.js. `beforeStep` can throw, to kill the app in between. */
const connectionTo = (database, beforeStep) => {
  const step =
    (work) =>
    async (...args) => {
      beforeStep();
      return work(...args);
    };
  const execAsync = step((sql) => database.exec(sql));
  return {
    execAsync,
    closeAsync: async () => {},
    runAsync: step((sql, params) => ({ changes: database.run(sql, params).getRowsModified() })),
    getAllAsync: step((sql, params) => {
      const statement = database.prepare(sql, params);
      const rows = [];
      while (statement.step()) rows.push(statement.getAsObject());
      statement.free();
      return rows;
    }),
    withTransactionAsync: async (task) => {
      // Outside `try`: a killed app's failed BEGIN must not roll back the next launch's transaction.
      await execAsync('BEGIN');
      try {
        await task();
        await execAsync('COMMIT');
      } catch (error) {
        database.exec('ROLLBACK');
        throw error;
      }
    },
  };
};

export const createSqlite = (databases = new Map(), beforeStep = () => {}) => ({
  databases,
  remove: async (name) => databases.delete(name),
  open: async (name) => {
    const { Database } = await (loading ??= initSqlJs());
    if (!databases.has(name)) databases.set(name, new Database());
    return connectionTo(databases.get(name), beforeStep);
  },
});

export const createKeyStore = (values = new Map()) => ({
  get: async (key) => values.get(key) ?? null,
  set: async (key, value) => values.set(key, value),
  remove: async (key) => values.delete(key),
});

export const createFiles = (kept = new Map()) => ({
  kept,
  write: async (path, bytes) => kept.set(path, bytes),
  read: async (path) => kept.get(path),
  uri: async (path) => (kept.has(path) ? path : null),
  formPart: async (path, type) => new Blob([kept.get(path)], { type }),
  remove: async (start) =>
    [...kept.keys()].forEach((path) => path.startsWith(start) && kept.delete(path)),
  size: async (uri) => kept.get(uri).length,
  readPart: async (uri, start, length) => kept.get(uri).slice(start, start + length),
  removeTemporary: async () => {},
  createTemporary: async (name) => {
    const parts = [];
    return {
      write: async (bytes) => parts.push(bytes),
      close: async () => kept.set(name, new Uint8Array(Buffer.concat(parts))) && name,
    };
  },
});

/** Something that the device tells its listeners, such as the network coming and going. */
export const createSignal = (listeners = new Set()) => ({
  tell: (value) => Promise.all([...listeners].map((listener) => listener(value))),
  subscribe: (listener) => {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
});

/** The Reminders interface, in memory. */
export const createReminders = () => {
  const reminders = {
    scheduled: new Map(),
    answer: 'granted',
    schedule: async (at, { id = 'feed', ...notice } = {}) =>
      reminders.scheduled.set(id, { at, ...notice }),
    cancel: async ({ id = 'feed' } = {}) => reminders.scheduled.delete(id),
    scheduledIds: async () => [...reminders.scheduled.keys()],
    permission: async () => reminders.answer,
    requestPermission: async () => reminders.answer,
  };
  return reminders;
};
