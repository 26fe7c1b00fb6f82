import assert from 'node:assert/strict';
import { readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { readExport } from '@cradlenote/core/imports/index.js';

const FIXTURE_DIRECTORY = path.join(import.meta.dirname, 'fixtures');

export const FIXTURE_NAMES = readdirSync(FIXTURE_DIRECTORY);

export const HUCKLEBERRY_HEADER =
  'Type,Start,End,Duration,Start Condition,Start Location,End Condition,Notes';

export const loadFixture = (fileName) =>
  readFileSync(path.join(FIXTURE_DIRECTORY, fileName), 'utf8');

export const parseFixture = (fileName, options) =>
  readExport(loadFixture(fileName), { fileName, ...options });

export const parseLines = (lines, options) => readExport(lines.join('\n'), options);

/** Returns `record` without its id and null fields, and with instants cut to `MM-DDTHH:mm`. */
const abbreviateRecord = ({ id, startAt, endAt, ...fields }) => {
  const record = { ...fields, startAt: startAt?.slice(5, 16), endAt: endAt?.slice(5, 16) };
  return Object.fromEntries(Object.entries(record).filter(([, value]) => value != null));
};

export const assertRecords = (actualRecords, expectedRecords) =>
  assert.deepEqual(actualRecords.map(abbreviateRecord), expectedRecords);
