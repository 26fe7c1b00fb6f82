import { derivedId } from '@cradlenote/core/ids.js';
import { signedSender } from '../api/client.js';
import { openDatabase } from '../database/open.js';
import { countUnsent } from '../database/outbox.js';
import { createEngine } from './engine.js';
import { createPhotos } from './photos.js';
import { saveRecords } from './save.js';
import { openServerClock } from './serverClock.js';

/**
 * `connection` is online, offline, signedOut or storageFailed. The phone is `behind` while it
 * catches up, and `waiting` while a restored server does not know that it shares a baby.
 */
export const FIRST_STATUS = {
  connection: 'online',
  behind: true,
  waiting: false,
  pending: 0,
  refused: 0,
};

// By address and not by id, so that a log outlives an account that a restored backup lacks.
const folderOf = (user) => derivedId('account', user.email);

export const databaseNameOf = (user) => `${folderOf(user)}.db`;

export const eraseAccountFiles = async ({ sqlite, files }, user) => {
  await files.remove(folderOf(user));
  await files.removeTemporary();
  await sqlite.remove(databaseNameOf(user));
};

/** One signed-in account on this phone: its database, its photos and the sync between. */
export const openAccount = async ({ services, tokens, user, emit, onProfile }) => {
  const { clock, server } = services;
  const closing = new AbortController();
  let status = FIRST_STATUS;

  // The count is read with every change of status, so "synced" never shows on an old one.
  const setStatus = async (changes) => {
    const counts = await countUnsent(db).catch(() => null);
    status = { ...status, ...changes, ...counts };
    if (!closing.signal.aborted) emit('status', status);
  };

  const db = await openDatabase(services.sqlite, databaseNameOf(user), (topics) => {
    emit('change', topics);
    if (topics.includes('outbox') || topics.includes('photoUploads')) setStatus();
  });
  const serverClock = await openServerClock(db, clock);
  const send = signedSender(server.send, tokens, closing.signal);
  const photos = createPhotos({ ...services, db, send, folder: folderOf(user) });
  const socket = server.createSocket(tokens);
  const parts = { db, send, socket, photos, serverClock, userId: user.id };
  const engine = createEngine({ ...services, ...parts, setStatus, onProfile });

  /** One transaction, in which `tx.save(kind, patches, options)` saves records. */
  const writeQuietly = (work) =>
    db.write((tx) => {
      const by = { userId: user.id, now: serverClock.now() };
      const save = (kind, patches, options) =>
        saveRecords(tx, kind, patches, { ...by, ...options });
      return work({ ...tx, save });
    });

  /** The same, and then an upload. */
  const write = async (work) => {
    const result = await writeQuietly(work);
    engine.upload();
    return result;
  };

  return {
    db,
    send,
    photos,
    write,
    writeQuietly,
    upload: engine.upload,
    save: (kind, patches) => write((tx) => tx.save(kind, patches)),
    start: engine.start,
    sync: engine.sync,
    status: () => status,

    /** Sends all that can be sent, and gives how much could not. */
    flush: async () => {
      await engine.sync();
      await photos.upload();
      return (await countUnsent(db)).pending;
    },

    close: () => {
      closing.abort();
      engine.stop();
      return db.close();
    },
  };
};
