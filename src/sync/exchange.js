import { isAccessLost, isBlocked } from '../api/errors.js';
import { readBabies } from '../database/babyQueries.js';
import * as outbox from '../database/outbox.js';
import { pull } from './pull.js';
import { forgetBaby, readDeletedBabyIds, remindServer } from './restore.js';
import { nextUpload, upload } from './upload.js';

/**
 * One round with the server: pull whatever is stale, then upload the outbox, oldest first.
 * `markStale` takes a baby's id, or null for the account and with it every baby.
 */
export const createExchange = (session) => {
  const { db, send, socket, photos, userId, onProfile, onBehind } = session;
  const stale = new Set([null]);
  const blocked = new Set();

  /** What goes wrong with one baby does not hold up another. */
  const forBaby = async (babyId, work) => {
    try {
      await work();
    } catch (error) {
      if (babyId && isAccessLost(error)) {
        await photos.clearBaby(babyId);
        await db.write((tx) => forgetBaby(tx, babyId, userId));
      } else if (babyId && isBlocked(error)) blocked.add(babyId);
      else throw error;
    }
  };

  const pullAccount = async () => {
    const page = await pull(session, null, onBehind);
    if (!page) return false;
    await onProfile(page.user);
    await db.write(outbox.releaseEarlyItems);
    const deleted = await readDeletedBabyIds(db);
    for (const { id } of [...(await readBabies(db)), ...page.babies]) {
      if (!deleted.includes(id)) stale.add(id);
      else await forBaby(id, () => send({ method: 'delete', url: `/babies/${id}` }));
    }
    return true;
  };

  const pullBaby = async (babyId) => {
    blocked.delete(babyId);
    await remindServer(session, babyId);
    const unsent = await outbox.readItem(db, { kind: 'baby', id: babyId });
    // The server may not have this baby yet. Its upload makes it stale again.
    if (unsent && !unsent.base) return;
    await socket.join(babyId);
    if (!(await pull(session, babyId, onBehind))) stale.add(null);
  };

  const pullStale = async () => {
    while (stale.size > 0) {
      const [babyId] = stale.has(null) ? [null] : stale;
      stale.delete(babyId);
      if (babyId) await forBaby(babyId, () => pullBaby(babyId));
      else if (!(await pullAccount())) stale.add(null);
    }
  };

  return {
    markStale: (babyId) => stale.add(babyId),

    /** Gives whether anything is `left` to try again, and whether a baby is `waiting`. */
    run: async () => {
      const after = (seq) => nextUpload(db, { seq, blocked: [...blocked] });
      await pullStale();
      for (let items = await after(0); items.length > 0; items = await after(items.at(-1).seq)) {
        const [{ kind, babyId }] = items;
        await forBaby(babyId, () => upload(session, items));
        if (kind === 'baby' && !blocked.has(babyId)) stale.add(babyId);
        await pullStale();
      }
      return { left: (await after(0)).length > 0, waiting: blocked.size > 0 };
    },
  };
};
