import { COLLECTED_KINDS, KINDS } from '@cradlenote/core/kinds.js';
import { SLOW } from '../api/client.js';
import { Unreachable } from '../api/errors.js';
import { readState, writeState } from '../database/deviceState.js';
import { VOCABULARY, receiveRecords } from './receive.js';
import { followEpoch } from './restore.js';

const storePage = async (tx, babyId, page) => {
  if (babyId) {
    await receiveRecords(tx, 'baby', [page.baby]);
    await writeState(tx, { babyId, key: 'members' }, page.members);
  }
  for (const kind of COLLECTED_KINDS) {
    await receiveRecords(tx, kind, page[KINDS[kind].collection] ?? []);
  }
  await writeState(tx, { babyId, key: 'cursor' }, { since: page.next, vocabulary: VOCABULARY });
};

/**
 * Catches up on a baby, or with a `babyId` of null on the account. Gives the last page, or null
 * if the server turns out to have been restored, when everything has to be pulled again.
 */
export const pull = async ({ db, send, clock, serverClock }, babyId, onBehind) => {
  const fetchPage = async (since) => {
    const askedAt = clock.now();
    const page = await send(
      babyId
        ? { url: '/changes', params: { babyId, since }, ...SLOW }
        : { url: '/me/changes', params: { since } },
    );
    if (!page.epoch || !page.next) throw new Unreachable();
    await serverClock.learn(page.serverTime, askedAt);
    return page;
  };

  const cursor = await readState(db, { babyId, key: 'cursor' });
  let page = await fetchPage(cursor?.vocabulary === VOCABULARY ? cursor.since : undefined);
  while (!(await followEpoch(db, page.epoch))) {
    const arrived = page;
    if (arrived.hasMore) onBehind();
    // The next page is on its way while this one is stored.
    [page] = await Promise.all([
      arrived.hasMore && fetchPage(arrived.next),
      db.write((tx) => storePage(tx, babyId, arrived)),
    ]);
    if (!page) return arrived;
  }
  return null;
};
