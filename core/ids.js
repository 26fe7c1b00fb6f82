import { parse, v5 } from 'uuid';

// Stored ids are derived from this value, so it never changes.
const NAMESPACE = parse('8f0c7a52-5b1e-4d39-9c64-2e7b1a0d43f6');

/** The same parts give the same id on every phone, so that two phones make one record. */
export const derivedId = (...parts) => v5(JSON.stringify(parts), NAMESPACE);

/** A record keeps its id in its own baby's log. In another's it has one that follows from it. */
export const copiedId = (record, babyId) =>
  record.babyId === babyId ? record.id : derivedId('copy', babyId, record.id);
