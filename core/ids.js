import { sha256 } from '@noble/hashes/sha2.js';
import { v4 } from 'uuid';

const textEncoder = new TextEncoder();

/**
 * Returns a UUID hashed from `parts`, so that two phones give one record the same id. Stored
 * records depend on the result, so the algorithm must not change.
 */
export const derivedId = (...parts) =>
  v4({ random: sha256(textEncoder.encode(JSON.stringify(parts))) });

/**
 * Converts the UUID `id` to version 7, with `timeMs` as its timestamp. Ids that sort by time make
 * a bulk insert append to the primary key index, instead of rewriting all of its pages.
 */
export const toTimeOrderedId = (id, timeMs) => {
  const timestamp = timeMs.toString(16).padStart(12, '0');
  return `${timestamp.slice(0, 8)}-${timestamp.slice(8)}-7${id.slice(15)}`;
};

/** A record keeps its id in its own baby's log. In another's it has one that follows from it. */
export const copiedId = (record, babyId) =>
  record.babyId === babyId ? record.id : derivedId('copy', babyId, record.id);
