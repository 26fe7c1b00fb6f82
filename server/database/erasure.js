import { toMs } from '@cradlenote/core/time.js';
import { BLANK_BABY } from '@cradlenote/core/validation/baby.js';
import { blank } from '@cradlenote/core/validation/shapes.js';
import * as photos from './photos.js';
import { RECORD_TABLES } from './records.js';

export const eraseBabies = async (trx, babyIds, now) => {
  for (const table of [...Object.values(RECORD_TABLES), 'invites']) {
    await trx(table).whereIn('babyId', babyIds).delete();
  }
  await photos.eraseOfBabies(trx, babyIds);
  await trx('babies')
    .whereIn('id', babyIds)
    .update({ ...blank(BLANK_BABY), deletedAt: now });
};

export const eraseDeletedBabies = (trx, { now, cutoff }) =>
  eraseBabies(
    trx,
    trx('babies').where('deletedAt', '<', cutoff).whereNotNull('name').select('id'),
    now,
  );

export const eraseUser = async (trx, userId, deletedAt) => {
  await trx('users')
    .where({ id: userId })
    .update({ email: null, displayName: null, passwordHash: null, deletedAt });
  await trx(RECORD_TABLES.notebookRecord).where({ ownerId: userId }).delete();
  for (const table of ['sessions', 'mailTokens']) await trx(table).where({ userId }).delete();
};

export const eraseExpired = async (db, { now, cutoff }) => {
  for (const table of ['mailTokens', 'invites'])
    await db(table).where('expiresAt', '<', now).delete();
  const liveTokens = db('sessionTokens')
    .where('sessionId', db.ref('sessions.id'))
    .where('refreshExpiresAt', '>', now);
  await db('sessions').whereNotExists(liveTokens).delete();
  await db('rateLimits').where('expire', '<', toMs(now)).delete();
  await db('users').where({ confirmedAt: null }).where('createdAt', '<', cutoff).delete();
};
