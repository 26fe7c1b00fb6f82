// A new epoch means that the server was restored from a backup, and may lack what this phone has.
import { photoIdsOf } from '@cradlenote/core/diary.js';
import { readBabies } from '../database/babyQueries.js';
import { clearStates, readState, writeState } from '../database/deviceState.js';
import { readDiary } from '../database/diaryQueries.js';
import { enqueueEverything } from '../database/outbox.js';
import { queuePhotos } from '../database/photoUploads.js';
import { clearBaby, readRecord } from '../database/records.js';

const EPOCH = { key: 'epoch' };
const DELETED_BABIES = { key: 'deletedBabies' };

export const readEpoch = (db) => readState(db, EPOCH);

/** Gives true if `epoch` follows another, having queued everything and dropped the cursors. */
export const followEpoch = async (db, epoch) => {
  const known = await readEpoch(db);
  if (known === epoch) return false;
  return db.write(async (tx) => {
    await writeState(tx, EPOCH, epoch);
    if (!known) return false;
    await clearStates(tx, 'cursor');
    await enqueueEverything(tx);
    for (const { id } of await readBabies(tx)) {
      await writeState(tx, { babyId: id, key: 'restoring' }, true);
    }
    return true;
  });
};

/** Tells a restored server who shares a baby, and queues the photos that it lacks. */
export const remindServer = async ({ db, send }, babyId) => {
  const place = { babyId, key: 'restoring' };
  if (!(await readState(db, place))) return;
  const members = await readState(db, { babyId, key: 'members' });
  const data = { baby: await readRecord(db, { kind: 'baby', id: babyId }), members };
  const reply = members && (await send({ method: 'post', url: `/babies/${babyId}/restore`, data }));
  const surviving = new Set(reply?.photoIds);
  await db.write(async (tx) => {
    const used = (await readDiary(tx, { babyId })).flatMap(photoIdsOf);
    await queuePhotos(
      tx,
      babyId,
      used.filter((id) => !surviving.has(id)),
    );
    await writeState(tx, place, false);
  });
};

export const readDeletedBabyIds = async (db) => (await readState(db, DELETED_BABIES)) ?? [];

/** An owner loses a baby only by deleting it. That is remembered, lest a backup bring it back. */
export const forgetBaby = async (tx, babyId, userId) => {
  const members = await readState(tx, { babyId, key: 'members' });
  if (members?.some((member) => member.userId === userId && member.role === 'owner')) {
    await writeState(tx, DELETED_BABIES, [...(await readDeletedBabyIds(tx)), babyId]);
  }
  await clearBaby(tx, babyId);
};
