import { MINUTE, toMs } from '@cradlenote/core/time.js';
import { readEntryIdentities } from '../database/transferQueries.js';

const MINUTE_PREFIX_LENGTH = 'YYYY-MM-DDTHH:mm'.length;

const buildEventKey = ({ type, startAt, medicineName, note }) => {
  const name = type === 'other' ? note : medicineName;
  return `${type} ${startAt.slice(0, MINUTE_PREFIX_LENGTH)} ${name?.toLowerCase()}`;
};

/** Returns a range in epoch ms that covers the whole start minute of each of `entries`. */
const getStartRange = (entries) => {
  const startTimes = entries.map(({ startAt }) => startAt).sort();
  return { from: toMs(startTimes[0]) - MINUTE, to: toMs(startTimes.at(-1)) + MINUTE };
};

/**
 * Returns `newEntries` without those whose type, minute and name match a stored entry, as when a
 * family logs in two apps at once. Stored entries whose id is in `sourceIds` are not matched.
 */
export const omitDuplicateEntries = async (db, newEntries, sourceIds) => {
  if (newEntries.length === 0) return [];
  const { babyId } = newEntries[0];
  const storedEntries = await readEntryIdentities(db, { babyId, ...getStartRange(newEntries) });
  const storedCounts = new Map();
  for (const key of storedEntries.filter(({ id }) => !sourceIds.has(id)).map(buildEventKey)) {
    storedCounts.set(key, (storedCounts.get(key) ?? 0) + 1);
  }

  const uniqueEntries = [];
  for (const entry of newEntries) {
    const key = buildEventKey(entry);
    if (storedCounts.get(key) > 0) storedCounts.set(key, storedCounts.get(key) - 1);
    else uniqueEntries.push(entry);
  }
  return uniqueEntries;
};
