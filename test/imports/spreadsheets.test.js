import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readExport } from '@cradlenote/core/imports/index.js';
import { DAY } from '@cradlenote/core/time.js';
import Papa from 'papaparse';
import { FIXTURE_NAMES, loadFixture, parseFixture } from './fixtures.js';

const ISO_DATE = /^(\d{4})-(\d\d)-(\d\d)/;

const rewriteCells = (text, delimiter, rewriteCell = (cell) => cell) => {
  const rows = Papa.parse(text.trim(), { delimiter: ',' }).data;
  return Papa.unparse(
    rows.map((cells) => cells.map(rewriteCell)),
    { delimiter },
  );
};

const removeThousandsSeparator = (cell) => cell.replace(/^(\d),(\d{3})$/, '$1$2');

const toSerialDate = (dateTime) =>
  ((Date.parse(`${dateTime}Z`) - Date.UTC(1899, 11, 30)) / DAY).toFixed(8);

const toFullWidth = (digits) => digits.replace(/\d/g, (digit) => '０１２３４５６７８９'[digit]);

const VARIANTS = {
  'a BOM': (text) => `\ufeff${text}`,
  'CRLF line ends': (text) => text.replaceAll('\n', '\r\n'),
  'CR line ends': (text) => text.replaceAll('\n', '\r'),
  'a title row': (text) => `Our baby log,,\n\n${text}`,
  'empty rows': (text) => `${text.replace('\n', '\n,,,\n\n')},,,\n`,
  'an upper-case header': (text) => text.replace(/.*/, (header) => header.toUpperCase()),
  tabs: (text) => rewriteCells(text, '\t', removeThousandsSeparator),
  'semicolons and decimal commas': (text) =>
    rewriteCells(text, ';', (cell) =>
      removeThousandsSeparator(cell).replace(/^(\d+)\.(\d+)$/, '$1,$2'),
    ),
  'dotted dates': (text) => rewriteCells(text, ',', (cell) => cell.replace(ISO_DATE, '$3.$2.$1')),
  'US dates': (text) => rewriteCells(text, ',', (cell) => cell.replace(ISO_DATE, '$2/$3/$1')),
  'serial dates': (text) => text.replace(/\d{4}-\d\d-\d\d [\d:]+/g, toSerialDate),
  'full-width digits in numbers': (text) =>
    rewriteCells(text, ',', (cell) => cell.replace(/^\d{1,3}$/, toFullWidth)),
  'rounded epochs': (text) => text.replace(/\d{13}/g, '1.74E+12'),
};

for (const [variantName, applyVariant] of Object.entries(VARIANTS)) {
  test(`a CSV with ${variantName} gives the same entries`, () => {
    for (const fileName of FIXTURE_NAMES.filter((name) => name.endsWith('.csv'))) {
      const { entries } = readExport(applyVariant(loadFixture(fileName)), { fileName });
      assert.deepEqual(entries, parseFixture(fileName).entries);
    }
  });
}

test('a whole serial number in a date column gives the same entry as the date', () => {
  const parseWeight = (date) => readExport(`child_id,weight,date\n1,4380,${date}`).entries;
  assert.deepEqual(parseWeight('45730'), parseWeight('2025-03-14'));
});

test('a whole serial number in a time column is midnight', () => {
  const [entry] = readExport('Baby,Time,Status\nIvo,45730,Wet').entries;
  assert.equal(entry.startAt, '2025-03-14T00:00:00.000Z');
});
