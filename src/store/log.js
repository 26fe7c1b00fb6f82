import { KINDS } from '@cradlenote/core/kinds.js';
import { createApi } from '@reduxjs/toolkit/query/react';
import { readBabies } from '../database/babyQueries.js';
import { STATE_KEYS, readState } from '../database/deviceState.js';
import { readDiary } from '../database/diaryQueries.js';
import { readEntriesIn, readGlance, readLatestOfType } from '../database/entryQueries.js';
import { readMeasurements } from '../database/growthQueries.js';
import { readNotebook } from '../database/notebookQueries.js';
import { readRefused } from '../database/outbox.js';
import { readUploads } from '../database/photoUploads.js';
import { readRecord } from '../database/records.js';

/** What screens can read from SQLite, and the topics whose change makes each read again. */
const READS = {
  babies: [readBabies, () => ['baby']],
  entries: [readEntriesIn, () => ['entry']],
  entriesOfType: [readLatestOfType, () => ['entry']],
  glance: [readGlance, () => ['entry', 'timer']],
  measurements: [readMeasurements, () => ['entry', 'baby', 'notebookRecord']],
  diary: [readDiary, () => ['diaryDay']],
  notebook: [readNotebook, () => ['notebookRecord']],
  record: [readRecord, ({ kind }) => [kind]],
  state: [readState, ({ key }) => [key]],
  refused: [readRefused, () => ['outbox']],
  uploads: [readUploads, () => ['photoUploads']],
};

const TOPICS = [...Object.keys(KINDS), ...STATE_KEYS, 'outbox', 'photoUploads'];

export const readAgain = () => log.util.invalidateTags(TOPICS);

export const log = createApi({
  reducerPath: 'log',
  tagTypes: TOPICS,
  baseQuery: async ({ read, asked }, { extra }) => {
    try {
      return { data: { asked, value: await read(extra.logbook.account.db, asked) } };
    } catch ({ message }) {
      return { error: message };
    }
  },
  endpoints: (build) =>
    Object.fromEntries(
      Object.entries(READS).map(([name, [read, topicsOf]]) => [
        name,
        build.query({
          query: (asked) => ({ read, asked }),
          providesTags: (result, error, asked) => topicsOf(asked),
        }),
      ]),
    ),
});
