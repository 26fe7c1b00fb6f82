// The archive's format, which docs/imports-and-exports.md describes. Version 1 is always readable.
import { diaryDayId, otherVersionsOf } from '../diary.js';
import { Explained } from '../explained.js';
import { copiedId, derivedId } from '../ids.js';
import { COLLECTED_KINDS, KINDS } from '../kinds.js';
import { SORTS, sharedIdOf } from '../notebook/sorts.js';
import { AT_ANY_TIME } from '../validation/check.js';
import { createTarReader, tarFile } from './tar.js';

const FORMAT = 'cradlenote-archive';
const VERSION = 1;
const MOST_FILE_BYTES = 50_000_000;

const jsonFile = (name, value) =>
  tarFile(`${name}.json`, new TextEncoder().encode(JSON.stringify(value)));

const withoutSyncState = ({ fieldStamps, syncedAt, importId, replaces, deleted, ...record }) =>
  Object.fromEntries(Object.entries(record).filter(([, value]) => value !== null));

export const manifestFile = ({ baby, members, exportedAt }) =>
  jsonFile('manifest', {
    format: FORMAT,
    version: VERSION,
    exportedAt,
    baby: baby && withoutSyncState(baby),
    members: members.map(({ userId, displayName }) => ({ userId, displayName })),
  });

export const recordsFile = (kind, number, records) =>
  jsonFile(
    `${KINDS[kind].collection}/${String(number).padStart(5, '0')}`,
    records.map(withoutSyncState),
  );

export const photoFile = (id, bytes) => tarFile(`photos/${id}.jpg`, bytes);

/** Last in the archive, so that a copy that was cut short is noticed. */
export const endFile = (counts) => jsonFile('end', counts);

const damaged = () => new Explained('This archive is damaged or incomplete. Export it again');

/** Each kind of record as it joins the baby `babyId` of the account `userId`. */
const createMovers = ({ babyId, userId }, photoIdOf) => ({
  entry: (entry) => [{ ...entry, babyId, id: copiedId(entry, babyId) }],
  diaryDay: ({ date, ...day }) =>
    [day, ...otherVersionsOf(day)].map(({ text, photoIds }) => ({
      id: diaryDayId(babyId, date),
      babyId,
      date,
      text,
      photoIds: photoIds.map(photoIdOf),
    })),
  notebookRecord: (record, { createdBy }) => {
    if (SORTS[record.sort].private) {
      return [
        {
          ...record,
          babyId: null,
          id: createdBy === userId ? record.id : derivedId('copy', userId, record.id),
        },
      ];
    }
    return [
      { ...record, babyId, id: sharedIdOf({ ...record, babyId }) ?? copiedId(record, babyId) },
    ];
  },
});

/**
 * Reads an archive chunk by chunk. `push` gives the photos that a chunk completes, each
 * `{ id, bytes }`, and `finish` gives the records in the shape that `readExport` does.
 */
export const createArchiveReader = (target) => {
  const readTar = createTarReader(MOST_FILE_BYTES);
  const reading = { source: 'Cradlenote archive', entries: [], diaryDays: [], notebook: [] };
  let manifest = null;
  let isComplete = false;
  const counts = { records: 0, photos: 0 };
  const photoIdOf = (id) => copiedId({ id, babyId: manifest.baby.id }, target.babyId);
  const movers = createMovers(target, photoIdOf);

  const parseFile = ({ name, data }) => {
    const [section, photoId] = name.split(/[/.]/);
    if (section === 'photos') {
      counts.photos += 1;
      return [{ id: photoIdOf(photoId), bytes: data }];
    }
    const content = JSON.parse(new TextDecoder().decode(data));
    manifest ??= content;
    if (manifest.format !== FORMAT) throw new Explained('This is not a Cradlenote archive');
    if (manifest.version > VERSION) throw new Explained('This archive needs a newer Cradlenote');
    isComplete =
      section === 'end' && content.records === counts.records && content.photos === counts.photos;
    const kind = COLLECTED_KINDS.find((kindName) => KINDS[kindName].collection === section);
    for (const record of kind ? content : []) {
      const { value } = KINDS[kind].check(record, AT_ANY_TIME);
      if (!value) throw damaged();
      reading[section].push(...movers[kind](value, record));
      counts.records += 1;
    }
    return [];
  };

  return {
    push: (chunk) => {
      try {
        return readTar(chunk).flatMap(parseFile);
      } catch (error) {
        throw error instanceof Explained ? error : damaged();
      }
    },
    finish: () => {
      if (!isComplete) throw damaged();
      const { baby } = manifest;
      return {
        ...reading,
        baby,
        child: baby?.name,
        skipped: [],
        others: [],
        notices: [],
        questions: [],
      };
    },
  };
};
