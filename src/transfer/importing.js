// An imported record carries its `importId`. Undoing the import clears that as it deletes the
// record, which is how a later import tells it from one that a parent deleted on purpose.
import { holdsAllOf, otherVersionsOf, replacing, versionKey } from '@cradlenote/core/diary.js';
import { COLLECTED_KINDS, KINDS } from '@cradlenote/core/kinds.js';
import { changeState } from '../database/deviceState.js';
import { readDiary } from '../database/diaryQueries.js';
import { queuePhotos } from '../database/photoUploads.js';
import { readRecord, readRecords } from '../database/records.js';
import { readImportedIds } from '../database/transferQueries.js';
import { omitDuplicateEntries } from './duplicates.js';
import { inChunks } from './inChunks.js';
import { readArchive } from './reading.js';

// A day can come in several versions, each of which must meet the one before.
const CHUNK_SIZES = { entry: 5000, diaryDay: 1, notebookRecord: 2000 };
const BIRTH_DETAILS = ['birthWeightKg', 'birthLengthCm', 'dueDate'];

export const importsOf = (babyId) => ({ babyId, key: 'imports' });

const isWanted = (kind, record, held) => {
  if (!held) return true;
  if (kind !== 'diaryDay') return held.deleted && !held.importId;
  const isKept = [held, ...otherVersionsOf(held)].some((version) => holdsAllOf(version, record));
  return !isKept && !held.replaces.includes(versionKey(record));
};

/** For each kind, the records that are `fresh` to this log, and those that are to be `revived`. */
export const planImport = async (db, readings) => {
  const plan = {};
  for (const kind of COLLECTED_KINDS) {
    const records = readings.flatMap((reading) => reading[KINDS[kind].collection]);
    const keyOf = (record) => (kind === 'diaryDay' ? record.id + versionKey(record) : record.id);
    const distinct = [...new Map(records.map((record) => [keyOf(record), record])).values()];
    const [fresh, revived] = [[], new Map()];
    for (const chunk of inChunks(distinct, CHUNK_SIZES.entry)) {
      const held = await readRecords(
        db,
        kind,
        chunk.map(({ id }) => id),
      );
      for (const record of chunk.filter((each) => isWanted(kind, each, held.get(each.id)))) {
        if (held.get(record.id)?.deleted && !revived.has(record.id)) revived.set(record.id, record);
        else fresh.push(record);
      }
    }
    plan[kind] = { fresh, revived: [...revived.values()] };
  }
  const sourceIds = new Set(readings.flatMap(({ entries }) => entries.map(({ id }) => id)));
  const fresh = await omitDuplicateEntries(db, plan.entry.fresh, sourceIds);
  const duplicateCount = plan.entry.fresh.length - fresh.length;
  return { ...plan, entry: { ...plan.entry, fresh, duplicateCount } };
};

export const countPlanned = (plan) =>
  Object.values(plan).reduce((sum, { fresh, revived }) => sum + fresh.length + revived.length, 0);

/** An archive also brings its photos, and the details of the birth that this baby lacks. */
const importExtras = async (account, files, { archiveUri, baby: archived }, { target, plan }) => {
  const { babyId } = target;
  const wanted = new Set(
    Object.values(plan.diaryDay)
      .flat()
      .flatMap(({ photoIds }) => photoIds),
  );
  await readArchive(
    files,
    archiveUri,
    target,
    ({ id, bytes }) => wanted.has(id) && account.photos.keepBytes({ babyId, id }, bytes),
  );
  const baby = await readRecord(account.db, { kind: 'baby', id: babyId });
  if (archived?.birthDate !== baby.birthDate) return;
  const details = BIRTH_DETAILS.map((field) => [field, baby[field] ?? archived[field] ?? null]);
  await account.save('baby', [{ id: babyId, ...Object.fromEntries(details) }]);
};

/** Writes a plan in steps, so that the log stays usable meanwhile. `onProgress` gets 0 to 1. */
export const runImport = async (
  account,
  files,
  { importId, readings, plan, target },
  onProgress,
) => {
  const { babyId, now } = target;
  const count = countPlanned(plan);
  const sources = [...new Set(readings.map(({ source }) => source))];
  // Noted first, so that an import that is cut short can be undone too.
  await account.db.write((tx) =>
    changeState(tx, importsOf(babyId), (list) => [
      { importId, sources, count, at: now },
      ...(list ?? []),
    ]),
  );
  for (const reading of readings.filter(({ archiveUri }) => archiveUri)) {
    await importExtras(account, files, reading, { target, plan });
  }

  let done = 0;
  const saveAll = async (kind, records, options) => {
    for (const chunk of inChunks(records, CHUNK_SIZES[kind])) {
      await account.writeQuietly(async (tx) => {
        await tx.save(
          kind,
          chunk.map((record) => ({ ...record, importId })),
          options,
        );
        if (kind === 'diaryDay') await queuePhotos(tx, babyId, chunk[0].photoIds);
      });
      onProgress((done += chunk.length) / count);
    }
  };
  for (const [kind, { fresh, revived }] of Object.entries(plan)) {
    await saveAll(
      kind,
      revived.map((record) => ({ ...KINDS[kind].blank, ...record })),
    );
    await saveAll(kind, fresh, { yielding: true });
  }
  account.upload();
  return count;
};

export const undoImport = async (account, { babyId, importId }) => {
  for (const kind of ['entry', 'notebookRecord']) {
    const ids = await readImportedIds(account.db, kind, importId);
    for (const chunk of inChunks(ids, CHUNK_SIZES[kind])) {
      await account.save(
        kind,
        chunk.map((id) => ({ id, deleted: true, importId: null })),
      );
    }
  }
  await account.write(async (tx) => {
    const isOwn = (version) => version.importId === importId;
    const days = (await readDiary(tx, { babyId })).filter((day) =>
      [day, ...otherVersionsOf(day)].some(isOwn),
    );
    const emptied = { ...KINDS.diaryDay.blank, deleted: true };
    await tx.save(
      'diaryDay',
      days.map((day) => ({
        id: day.id,
        ...(isOwn(day) && emptied),
        replaces: replacing(day, [importId]),
      })),
    );
    await changeState(tx, importsOf(babyId), (list) => list.filter((made) => !isOwn(made)));
  });
};
