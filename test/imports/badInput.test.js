import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import { Explained } from '@cradlenote/core/explained.js';
import { MOST_BYTES, decodeExport, readExport } from '@cradlenote/core/imports/index.js';
import { COLLECTED_KINDS, KINDS } from '@cradlenote/core/kinds.js';
import { toInstant } from '@cradlenote/core/time.js';
import * as fc from 'fast-check';
import {
  FIXTURE_NAMES,
  HUCKLEBERRY_HEADER,
  assertRecords,
  loadFixture,
  parseLines,
} from './fixtures.js';

const buildBottleRow = (time, amount) => `Feed,${time},,,Formula,Bottle,${amount},`;
const parseRows = (rows, options) => parseLines([HUCKLEBERRY_HEADER, ...rows], options);

describe('ambiguous input', () => {
  // prettier-ignore
  const CASES = [
    { key: 'dateOrder', lines: ['Baby,Time,Status', 'Ivo,3/4/25 12:00,Wet'], answer: 'day', expected: { type: 'pee' } },
    { key: 'unit', lines: ['child_id,weight,date', '1,9,2025-04-03'], answer: 'lb', expected: { type: 'weight', weightKg: 4.082 } },
    { key: 'child', lines: ['Baby,Time,Status', 'Ivo,2025-04-03,Wet', 'Mia,2025-04-03,Dirty'], answer: 'Mia', expected: { type: 'poop' } },
    { key: 'bottles', lines: ['Baby,Time,Amount (ml)', 'Ivo,2025-04-03,90'], answer: 'pumpedMilk', expected: { type: 'pumpedMilk', amountMl: 90 } },
    { key: 'decimalMark', lines: ['Baby;Time;Length (cm);Weight (kg)', 'Ivo;2025-04-03;;4,250'], answer: ',', expected: { type: 'weight', weightKg: 4.25 } },
  ];

  for (const { key, lines, answer, expected } of CASES) {
    test(`raises the question "${key}" instead of guessing`, () => {
      const { questions, entries } = parseLines(lines);
      assert.deepEqual([questions.map((question) => question.key), entries], [[key], []]);
    });

    test(`is parsed by the answer to "${key}"`, () => {
      const { entries } = parseLines(lines, { answers: { [key]: answer } });
      assertRecords(entries, [{ startAt: '04-03T12:00', ...expected }]);
    });
  }
});

test('an out-of-range value is kept as text, not clamped', () => {
  const { entries } = parseRows([buildBottleRow('2025-03-14 12:00', '600ml')]);
  assertRecords(entries, [{ type: 'other', startAt: '03-14T12:00', note: 'Formula: 600 ml' }]);
});

test('a NUL in a note does not drop the entry', () => {
  const { entries } = parseRows([`${buildBottleRow('2025-03-14 12:00', '60ml')}Warm\0`]);
  assert.deepEqual([entries[0].amountMl, entries[0].note], [60, 'Warm\ufffd']);
});

test('a future row is skipped with its line number', () => {
  const { skipped } = parseRows(['', buildBottleRow('2190-03-14 12:00', '60ml')]);
  assert.deepEqual(skipped, [{ line: 3, reason: 'Its time is in the future' }]);
});

test('identical rows get distinct ids', () => {
  const row = buildBottleRow('2025-03-14 12:00', '60ml');
  const [first, second] = parseRows([row, row]).entries;
  assert.notEqual(first.id, second.id);
});

test('the time zone changes the instant, but not the id', () => {
  const rows = [buildBottleRow('2025-03-14 12:00', '60ml')];
  const [tokyoEntry] = parseRows(rows, { timeZone: 'Asia/Tokyo' }).entries;
  const [utcEntry] = parseRows(rows).entries;
  assert.deepEqual(tokyoEntry, { ...utcEntry, startAt: '2025-03-14T03:00:00.000Z' });
});

test('a duration disambiguates a time in the repeated hour', () => {
  const rows = ['Sleep,2025-10-26 00:30,2025-10-26 02:30,03:00,,,,'];
  const { entries } = parseRows(rows, { timeZone: 'Europe/Berlin' });
  assertRecords(entries, [{ type: 'sleep', startAt: '10-25T22:30', endAt: '10-26T01:30' }]);
});

test('an unclosed quotation mark is refused with its line number', () => {
  const row = buildBottleRow('2025-03-14 12:00', '60ml');
  assert.throws(() => parseRows([row, `${row}"Oops`, row]), /Line 3 has a quotation mark/);
});

test('dates in both orders are refused', () => {
  const rows = [buildBottleRow('14/3/25 12:00', '60ml'), buildBottleRow('3/15/25 12:00', '60ml')];
  assert.throws(() => parseRows(rows), /two orders/);
});

test('text over 50 MB is refused', () => {
  assert.throws(() => readExport('x'.repeat(MOST_BYTES + 1)), /over 50 MB/);
});

test('bytes that are not UTF-8 are refused', () => {
  assert.throws(() => decodeExport(Buffer.from('Bébé', 'latin1')), /CSV UTF-8/);
});

describe('damaged input', () => {
  const TOKENS = ['"', ',', ';', '\n', '\0', '\ud800', '-', ':', '0', '99999', '1e9', '__proto__'];
  const spliceArbitrary = fc.record({
    index: fc.nat(),
    deleteCount: fc.nat(12),
    insertion: fc.oneof(fc.constantFrom('', ...TOKENS), fc.string({ unit: 'binary' })),
  });

  const applySplice = (text, { index, deleteCount, insertion }) => {
    const start = index % text.length;
    return text.slice(0, start) + insertion + text.slice(start + deleteCount);
  };

  const assertValidRecords = (result) => {
    const now = Date.now();
    for (const { collection, check } of COLLECTED_KINDS.map((kind) => KINDS[kind])) {
      for (const record of result[collection]) {
        assert.equal(check({ ...record, updatedAt: toInstant(now) }, { now }).fields, undefined);
      }
    }
  };

  for (const fileName of FIXTURE_NAMES) {
    test(`${fileName} gives valid records or a user-facing error`, () => {
      const property = fc.property(fc.array(spliceArbitrary, { maxLength: 4 }), (splices) => {
        const text = splices.reduce(applySplice, loadFixture(fileName));
        try {
          assertValidRecords(readExport(text, { fileName, babyId: randomUUID() }));
        } catch (error) {
          if (!(error instanceof Explained)) throw error;
        }
      });
      fc.assert(property, { seed: 1, numRuns: Number(process.env.RUNS ?? 300) });
    });
  }
});
