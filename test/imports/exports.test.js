import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import {
  createArchiveReader,
  endFile,
  manifestFile,
  recordsFile,
} from '@cradlenote/core/exports/archive.js';
import { csvHeader, csvLines } from '@cradlenote/core/exports/csv.js';
import { tarEnd, tarFile } from '@cradlenote/core/exports/tar.js';
import { readExport } from '@cradlenote/core/imports/index.js';
import { BLANK_ENTRY } from '@cradlenote/core/validation/entry.js';
import Papa from 'papaparse';
import { createRandom } from '../../dev/random.js';
import { inventHistory } from '../../dev/sample/history.js';

process.env.TZ = 'Europe/Berlin';

const baby = { id: randomUUID(), name: 'Mia', birthDate: '2025-09-01', sex: 'female' };
const START_AT = '2025-10-01T08:00:00.000Z';

const buildEntry = (fields) => ({
  ...BLANK_ENTRY,
  id: randomUUID(),
  babyId: baby.id,
  type: 'other',
  startAt: START_AT,
  ...fields,
});

const exportCsv = (entries) => csvHeader() + csvLines(entries, { baby, nameOf: () => 'Alex' });

const importCsv = (text) => readExport(text, { babyId: baby.id }).entries.map(buildEntry);

const parseArchive = (files) => {
  const reader = createArchiveReader({ babyId: baby.id });
  reader.push(Buffer.concat([...files, tarEnd()]));
  return reader.finish();
};

test('a CSV round trip across a clock change preserves every entry', () => {
  const until = Date.parse('2025-10-30T12:00:00Z');
  const history = inventHistory({ random: createRandom(3), baby, until, most: 300 });
  const dose = { medicineName: 'Vitamin D', medicineCode: '11253', doseAmount: 1, doseUnit: 'IU' };
  const entries = [...history, { type: 'medicine', ...dose, minGapMin: 60 }].map(buildEntry);
  assert.deepEqual(importCsv(exportCsv(entries)), entries);
});

for (const note of ['=1+1', '+44 call', '-2', '@home', "'=quoted", '=A1\nsecond line']) {
  test(`the note ${JSON.stringify(note)} is exported as text, and imported unchanged`, () => {
    const text = exportCsv([buildEntry({ note })]);
    assert.equal(Papa.parse(text, { header: true }).data[0].Note, `'${note}`);
    assert.equal(importCsv(text)[0].note, note);
  });
}

const MANIFEST_FILE = manifestFile({ baby, members: [], exportedAt: START_AT });
const ENTRIES_FILE = recordsFile('entry', 1, [buildEntry({ updatedAt: START_AT })]);
const END_FILE = endFile({ records: 1, photos: 0 });

test('a complete archive is parsed', () => {
  assert.equal(parseArchive([MANIFEST_FILE, ENTRIES_FILE, END_FILE]).entries.length, 1);
});

test('a truncated archive is refused', () => {
  assert.throws(() => parseArchive([MANIFEST_FILE, ENTRIES_FILE]), /damaged or incomplete/);
});

test('an archive that lacks one of its files is refused', () => {
  assert.throws(() => parseArchive([MANIFEST_FILE, END_FILE]), /damaged or incomplete/);
});

test('an archive of a later version is refused', () => {
  const manifest = JSON.stringify({ format: 'cradlenote-archive', version: 2 });
  const file = tarFile('manifest.json', Buffer.from(manifest));
  assert.throws(() => parseArchive([file]), /needs a newer Cradlenote/);
});
