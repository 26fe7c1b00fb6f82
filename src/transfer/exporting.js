import { dateOf } from '@cradlenote/core/days.js';
import { photoIdsOf } from '@cradlenote/core/diary.js';
import { endFile, manifestFile, photoFile, recordsFile } from '@cradlenote/core/exports/archive.js';
import { csvHeader, csvLines } from '@cradlenote/core/exports/csv.js';
import { tarEnd } from '@cradlenote/core/exports/tar.js';
import { nameOfMember } from '@cradlenote/core/members.js';
import { toInstant } from '@cradlenote/core/time.js';
import { readState } from '../database/deviceState.js';
import { readDiary } from '../database/diaryQueries.js';
import { readNotebook } from '../database/notebookQueries.js';
import { eachEntryPage } from '../database/transferQueries.js';
import { inChunks } from './inChunks.js';

const RECORDS_IN_A_FILE = 200;

export const fileNameFor = (baby, now, ending) =>
  `${['Cradlenote', baby?.name.replace(/[^\p{L}\p{N}]+/gu, ''), dateOf(now)].filter(Boolean).join('-')}.${ending}`;

const readMembers = async (db, baby, user) =>
  (baby && (await readState(db, { babyId: baby.id, key: 'members' }))) ?? [
    { userId: user.id, displayName: user.displayName },
  ];

export const writeCsv = async ({ db }, { baby, user }, write) => {
  const members = await readMembers(db, baby, user);
  const names = { baby, nameOf: (userId) => nameOfMember(members, userId) };
  const writeText = (text) => write(new TextEncoder().encode(text));
  await writeText(csvHeader());
  await eachEntryPage(db, baby.id, (entries) => writeText(csvLines(entries, names)));
};

/** Gives the number of photos that were neither on this phone nor within reach. */
export const writeArchive = async ({ db, photos }, { baby, user, withPrivate, now }, write) => {
  const counts = { files: 0, records: 0, photos: 0 };
  const writeRecords = async (kind, records) => {
    for (const part of inChunks(records, RECORDS_IN_A_FILE))
      await write(recordsFile(kind, (counts.files += 1), part));
    counts.records += records.length;
  };
  const babyId = baby?.id ?? '';
  const diary = await readDiary(db, { babyId });
  const photoIds = new Set(diary.flatMap(photoIdsOf));

  await write(
    manifestFile({ baby, members: await readMembers(db, baby, user), exportedAt: toInstant(now) }),
  );
  await eachEntryPage(db, babyId, (entries) => writeRecords('entry', entries));
  await writeRecords('diaryDay', diary);
  await writeRecords('notebookRecord', await readNotebook(db, { babyId }));
  if (withPrivate) await writeRecords('notebookRecord', await readNotebook(db, { babyId: null }));
  for (const id of photoIds) {
    const bytes = await photos.bytesOf({ babyId, id });
    if (bytes) await write(photoFile(id, bytes));
    counts.photos += bytes ? 1 : 0;
  }
  await write(endFile({ records: counts.records, photos: counts.photos }));
  await write(tarEnd());
  return photoIds.size - counts.photos;
};
