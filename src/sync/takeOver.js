import { readState, writeState } from '../database/deviceState.js';
import { openDatabase } from '../database/open.js';
import { replaceUserId } from '../database/records.js';
import { databaseNameOf, eraseAccountFiles } from './account.js';
import { readEpoch } from './restore.js';

const HOLDER = { key: 'userId' };

/**
 * Readies this phone's log for a sign-in. An address can come back under a new id. If the server
 * was restored, the account was lost, and the log passes to the new one. Otherwise the account
 * was deleted, and the log goes too.
 */
export const takeOverLog = async (services, { user, epoch }) => {
  const db = await openDatabase(services.sqlite, databaseNameOf(user), () => {});
  const isTaken = await db
    .write(async (tx) => {
      const holder = (await readState(tx, HOLDER)) ?? user.id;
      if (holder !== user.id) {
        if ((await readEpoch(tx)) === epoch) return false;
        await replaceUserId(tx, holder, user.id);
      }
      await writeState(tx, HOLDER, user.id);
      return true;
    })
    .finally(db.close);
  if (isTaken) return;
  await eraseAccountFiles(services, user);
  await takeOverLog(services, { user, epoch });
};
