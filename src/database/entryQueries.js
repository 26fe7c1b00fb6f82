// Every query here walks an index, so that it costs the same after ten years as after ten days.
import { FEED_TYPES } from '@cradlenote/core/recordTypes.js';
import { LONGEST_ENTRY_MS, isOpenSleep } from '@cradlenote/core/spans.js';
import { toInstant } from '@cradlenote/core/time.js';
import { readState } from './deviceState.js';
import { parseRecord, selectRecords } from './records.js';

const OF_BABY = 'WHERE babyId = ?1 AND deleted = 0';

// The sleep that ended last need not be the one that began last.
const SLEEPS_TO_COMPARE = 8;

/** The entries that start in a range or may run into it, earliest first. */
export const readEntriesIn = (db, { babyId, from, to }) =>
  selectRecords(db, 'entry', `${OF_BABY} AND startAt >= ?2 AND startAt < ?3 ORDER BY startAt, id`, [
    babyId,
    toInstant(from - LONGEST_ENTRY_MS),
    toInstant(to),
  ]);

/** The entries of one type, newest first: all of them, or the last `limit`. */
export const readLatestOfType = (db, { babyId, type, limit = -1 }) =>
  selectRecords(db, 'entry', `${OF_BABY} AND type = ?2 ORDER BY startAt DESC LIMIT ?3`, [
    babyId,
    type,
    limit,
  ]);

const latestSql = (type, limit = 1) => `SELECT * FROM (
  SELECT data FROM entries INDEXED BY entriesByType ${OF_BABY} AND type = '${type}'
  ORDER BY startAt DESC LIMIT ${limit})`;

const GLANCE_SQL = [
  ...[...FEED_TYPES, 'pumping', 'poop', 'pee'].map((type) => latestSql(type)),
  latestSql('sleep', SLEEPS_TO_COMPARE),
  `SELECT data FROM entries INDEXED BY openSleeps
   ${OF_BABY} AND type = 'sleep' AND data ->> 'endAt' IS NULL`,
].join(' UNION ');

/** A feed on the nursing `timer` counts as the last feed, unless `loggedFeed` started later. */
const selectLastFeed = (loggedFeed, timer) =>
  !timer || loggedFeed?.startAt > timer.startAt
    ? loggedFeed
    : { type: 'nursing', startAt: timer.startAt, lastSide: timer.side };

/** How things stand. `latest` holds the last entry of each kind of feed and nappy, by type. */
export const readGlance = async (db, { babyId }) => {
  const [rows, timer] = await Promise.all([
    db.all(GLANCE_SQL, [babyId]),
    readState(db, { babyId, key: 'timer' }),
  ]);
  const entries = rows
    .map(({ data }) => parseRecord('entry', data))
    .sort((a, b) => a.startAt.localeCompare(b.startAt) || a.type.localeCompare(b.type));
  const lastOf = (types) => entries.filter(({ type }) => types.includes(type)).pop() ?? null;
  const ended = entries.filter(({ type, endAt }) => type === 'sleep' && endAt);
  return {
    latest: Object.fromEntries(entries.map((entry) => [entry.type, entry])),
    lastFeed: selectLastFeed(lastOf(FEED_TYPES), timer),
    lastNappy: lastOf(['pee', 'poop']),
    lastSleep: ended.sort((a, b) => a.endAt.localeCompare(b.endAt)).pop() ?? null,
    openSleeps: entries.filter(isOpenSleep),
  };
};
