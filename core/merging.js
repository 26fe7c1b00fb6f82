// A record's `fieldStamps` says when each field was last changed. Two versions merge field by
// field, the later stamp winning, so they can meet in any order and any number of times.
import { keepUnseenWords } from './diary.js';
import { KINDS } from './kinds.js';
import { toInstant, toMs } from './time.js';
import { AT_ANY_TIME } from './validation/check.js';

const same = (a, b) => JSON.stringify(a) === JSON.stringify(b);
const fieldsOf = (kind) => Object.keys(KINDS[kind].blank);
const stampOf = (record, field) => record.fieldStamps[field] ?? '';

/** `record` with the named fields of `source`, each stamped by `stampFor`. */
const taking = (record, source, fields, stampFor) => {
  const taken = { ...record, fieldStamps: { ...record.fieldStamps } };
  for (const field of fields) {
    taken[field] = source[field];
    taken.fieldStamps[field] = stampFor(field);
  }
  return taken;
};

/** A stamp that beats the version it follows, whichever clock stamped that one. */
export const stampAfter = (record, now) =>
  toInstant(record ? Math.max(now, toMs(record.updatedAt) + 1) : now);

export const changedFields = (kind, record, changes) =>
  fieldsOf(kind).filter((field) => field in changes && !same(changes[field], record[field]));

/** A version without stamps, which gives way to any other version of the same record. */
export const unstamped = (kind, fields) => ({ ...KINDS[kind].blank, ...fields, fieldStamps: {} });

/** The version that `changes` make of `previous`, or of nothing, at their `updatedAt`. */
export const applyEdit = (kind, previous, changes) => {
  const { blank, together, sharedIds } = KINDS[kind];
  if (!previous && !sharedIds) return unstamped(kind, changes);
  const changed = changedFields(kind, previous ?? blank, changes);
  // Making a record again outweighs the other parent's earlier deletion of it.
  if (!previous) changed.push('deleted');
  const companions = together.filter((group) => group.some((field) => changed.includes(field)));
  const edited = { ...blank, ...previous, ...changes, fieldStamps: previous?.fieldStamps };
  return taking(edited, edited, [...changed, ...companions.flat()], () => changes.updatedAt);
};

const mergeFields = (kind, stored, incoming, updatedAt) => {
  const { check, interlocked } = KINDS[kind];
  const won = fieldsOf(kind).filter((field) => stampOf(incoming, field) > stampOf(stored, field));
  if (won.length === 0) return stored;
  const next = { ...stored, updatedAt, updatedBy: incoming.updatedBy };
  const merged = taking(next, incoming, won, (field) => stampOf(incoming, field));
  if (check(merged, AT_ANY_TIME).value) return merged;
  const later = incoming.updatedAt > stored.updatedAt ? incoming : stored;
  return taking(merged, later, interlocked, () => updatedAt);
};

/** Lays `incoming` over the server's version. Gives `stored` itself if there is nothing to add. */
export const merge = (kind, stored, incoming) => {
  const updatedAt = stampAfter(stored, toMs(incoming.updatedAt));
  const merged = mergeFields(kind, stored, incoming, updatedAt);
  if (kind !== 'diaryDay') return merged;
  const kept = keepUnseenWords(merged, [stored, incoming]);
  return kept ? applyEdit(kind, merged, { ...kept, updatedAt }) : merged;
};

/** Brings stamps that a fast clock made back to `now`, but still after the server's version. */
export const restamp = (record, stored, now) => {
  const updatedAt = stampAfter(stored, now);
  const ahead = Object.keys(record.fieldStamps).filter((f) => stampOf(record, f) > updatedAt);
  return taking({ ...record, updatedAt }, record, ahead, () => updatedAt);
};
