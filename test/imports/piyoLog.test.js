import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readExport } from '@cradlenote/core/imports/index.js';
import { assertRecords, loadFixture, parseFixture, parseLines } from './fixtures.js';

const JAPANESE_TEXT = loadFixture('piyoLog-japanese.txt');
const DAILY_HEADER = ['【ぴよログ】2025/3/14(金)', 'はる (0歳1か月9日)', ''];

const listNotices = ({ notices }) => notices.map(({ text }) => text);

test('a Japanese monthly export is parsed', () => {
  // prettier-ignore
  assertRecords(readExport(JAPANESE_TEXT).entries, [
    { type: 'nursing', startAt: '03-14T06:20', sideLeftSec: 480, sideRightSec: 300, lastSide: 'right' },
    { type: 'formula', startAt: '03-14T07:00', amountMl: 80, note: 'よく飲んだ\n14:00-15:00 は外出' },
    { type: 'poop', startAt: '03-14T08:10', stoolAmount: 'large', stoolColour: 'yellow', note: 'ふつう' },
    { type: 'weight', startAt: '03-14T10:00', weightKg: 4.38 },
    { type: 'temperature', startAt: '03-14T10:05', tempC: 36.9 },
    { type: 'pee', startAt: '03-15T02:00' },
    { type: 'sleep', startAt: '03-14T21:30', endAt: '03-15T01:45' },
  ]);
});

test('a Chinese monthly export is parsed', () => {
  // prettier-ignore
  assertRecords(parseFixture('piyoLog-chinese.txt').entries, [
    { type: 'nursing', startAt: '03-14T06:20', sideLeftSec: 480, sideRightSec: 300, lastSide: 'left' },
    { type: 'pumpedMilk', startAt: '03-14T07:00', amountMl: 60 },
    { type: 'pumping', startAt: '03-14T09:00', amountMl: 95 },
    { type: 'sleep', startAt: '03-14T01:20', endAt: '03-14T03:30' },
  ]);
});

test('an English daily export with 12-hour times is parsed', () => {
  // prettier-ignore
  assertRecords(parseFixture('piyoLog-english.txt').entries, [
    { type: 'nursing', startAt: '03-14T00:20', sideLeftSec: 480, sideRightSec: 300, lastSide: 'right' },
    { type: 'pumpedMilk', startAt: '03-14T07:00', amountMl: 60 },
    { type: 'temperature', startAt: '03-14T13:15', tempC: 37.1 },
    { type: 'walk', startAt: '03-14T15:00', endAt: '03-14T15:40', note: 'Round the park' },
  ]);
});

test('collapsed spacing gives the same result', () => {
  assert.deepEqual(readExport(JAPANESE_TEXT.replace(/ +/g, ' ')), readExport(JAPANESE_TEXT));
});

test('the Android nursing notation gives the same result', () => {
  const androidText = JAPANESE_TEXT.replace('左 8分 → 右 5分', '左8分 ▶ 右5分');
  assert.deepEqual(readExport(androidText), readExport(JAPANESE_TEXT));
});

test('text after the totals becomes a diary day, even if it starts with a date', () => {
  assertRecords(readExport(JAPANESE_TEXT).diaryDays, [
    { date: '2025-03-14', text: '2025/3/1 の写真を整理した\n\nよい天気', photoIds: [] },
  ]);
});

test('diary text beyond 2,000 characters continues in an entry', () => {
  const diaryText = 'あ'.repeat(2000) + 'つづき';
  const { diaryDays, entries } = parseLines([...DAILY_HEADER, 'おしっこ合計 0回', '', diaryText]);
  assert.equal(diaryDays[0].text + entries[0].note, diaryText);
});

test('a planned vaccine is not recorded as given', () => {
  assert.deepEqual(parseLines([...DAILY_HEADER, '11:00   予防接種 (予定)']).notebook, []);
});

test('a sleep line without a wake line is reported, not imported as an open sleep', () => {
  const { entries, skipped } = parseLines([...DAILY_HEADER, '21:30   寝る']);
  assert.deepEqual(entries, []);
  assert.match(skipped[0].reason, /no waking/);
});

test('matching printed totals are confirmed', () => {
  const expected = ["Our totals agree with PiyoLog's on 2 of 2 days"];
  assert.deepEqual(listNotices(readExport(JAPANESE_TEXT)), expected);
});

test('a differing printed total is reported with both values', () => {
  const [notice] = listNotices(readExport(JAPANESE_TEXT.replace('1回 80ml', '2回 150ml')));
  assert.equal(notice, 'For 2025-03-14, PiyoLog gives 150 ml of formula where we count 80');
});
