import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { HOUR, MINUTE, toInstant, toMs } from '@cradlenote/core/time.js';
import { totalsOn } from '@cradlenote/core/totals.js';
import { periodEnding, summariseDays } from '@cradlenote/core/weekly/days.js';
import { FIGURES, dailyAverage } from '@cradlenote/core/weekly/figures.js';
import * as fc from 'fast-check';

const FAR_FUTURE = toMs('2030-01-01T00:00Z');

// Times without an offset are parsed in process.env.TZ.
const buildEntry = (type, localTime, fields) => ({
  type,
  startAt: toInstant(toMs(localTime)),
  ...fields,
});
const buildBottle = (localTime, amountMl) => buildEntry('formula', localTime, { amountMl });
const buildSleep = (start, end) => buildEntry('sleep', start, { endAt: toInstant(toMs(end)) });

const getSleepHours = (entries, dates, now = FAR_FUTURE) =>
  dates.map((date) => totalsOn(entries, date, now).sleepMs / HOUR);

const summariseWeek = (entries, lastDate, now = FAR_FUTURE) =>
  summariseDays(entries, periodEnding(lastDate, 7), now);

beforeEach(() => {
  process.env.TZ = 'Europe/Berlin';
});

test('a sleep across the autumn clock change counts the extra hour', () => {
  const entries = [buildSleep('2026-10-24T22:00', '2026-10-25T06:00')];
  assert.deepEqual(getSleepHours(entries, ['2026-10-24', '2026-10-25']), [2, 7]);
});

test('bottles near midnight stay on their days across the spring clock change', () => {
  process.env.TZ = 'America/New_York';
  const entries = [
    buildBottle('2026-03-07T23:30', 100),
    buildBottle('2026-03-08T23:30', 110),
    buildBottle('2026-03-09T00:30', 120),
  ];
  const days = summariseWeek(entries, '2026-03-10');
  assert.deepEqual(
    days.map(({ date, totals }) => `${date.slice(8)}: ${totals.milkMl}`),
    ['04: 0', '05: 0', '06: 0', '07: 100', '08: 110', '09: 120', '10: 0'],
  );
});

test('an open sleep counts for 24 hours at most', () => {
  const entries = [buildEntry('sleep', '2026-06-01T06:00')];
  const now = toMs('2026-06-02T12:00');
  assert.deepEqual(getSleepHours(entries, ['2026-06-01', '2026-06-02'], now), [18, 6]);
});

test('daily sleep totals add up to the number of distinct minutes asleep', () => {
  const origin = toMs('2026-10-24T00:00');
  const dates = ['2026-10-24', '2026-10-25', '2026-10-26'];
  const spanArbitrary = fc.record({ start: fc.nat(2800), length: fc.nat(1440) });
  const property = fc.property(fc.array(spanArbitrary), (spans) => {
    const entries = spans.map(({ start, length }) => ({
      type: 'sleep',
      startAt: toInstant(origin + start * MINUTE),
      endAt: toInstant(origin + (start + length) * MINUTE),
    }));
    const minutes = spans.flatMap(({ start, length }) =>
      Array.from({ length }, (_, index) => start + index),
    );
    const totalMs = dates.reduce((sum, date) => sum + totalsOn(entries, date, 0).sleepMs, 0);
    assert.equal(totalMs / MINUTE, new Set(minutes).size);
  });
  fc.assert(property, { seed: 1 });
});

test('the milk total includes formula and pumped milk, but not pumping', () => {
  const entries = [
    buildBottle('2026-06-01T08:00', 100),
    buildEntry('pumpedMilk', '2026-06-01T09:00', { amountMl: 20 }),
    buildEntry('pumping', '2026-06-01T10:00', { amountMl: 3 }),
  ];
  assert.equal(totalsOn(entries, '2026-06-01', FAR_FUTURE).milkMl, 120);
});

test('an average excludes today and days without records', () => {
  const entries = [
    buildBottle('2026-06-02T08:00', 300),
    buildBottle('2026-06-04T08:00', 400),
    buildBottle('2026-06-07T08:00', 10),
  ];
  const days = summariseWeek(entries, '2026-06-07', toMs('2026-06-07T09:00'));
  assert.deepEqual(dailyAverage(FIGURES.milk, days), { value: 350, dayCount: 2 });
});

test('an average excludes the day of birth', () => {
  const entries = [buildBottle('2026-06-02T23:30', 10), buildBottle('2026-06-03T08:00', 200)];
  const period = { ...periodEnding('2026-06-07', 7), birthDate: '2026-06-02' };
  assert.equal(dailyAverage(FIGURES.milk, summariseDays(entries, period, FAR_FUTURE)).value, 200);
});

test('a day with only baby food does not count as zero feeds', () => {
  const entries = [buildBottle('2026-06-02T08:00', 90), buildEntry('babyFood', '2026-06-03T08:00')];
  assert.equal(dailyAverage(FIGURES.feeds, summariseWeek(entries, '2026-06-07')).value, 1);
});

test('a day with only wet nappies counts as zero poops', () => {
  const entries = [buildEntry('poop', '2026-06-02T08:00'), buildEntry('pee', '2026-06-03T08:00')];
  assert.equal(dailyAverage(FIGURES.poop, summariseWeek(entries, '2026-06-07')).value, 0.5);
});

test('the longest sleep is not split at midnight', () => {
  const days = summariseWeek([buildSleep('2026-06-06T22:00', '2026-06-07T05:00')], '2026-06-07');
  assert.equal(days.at(-1).longestSleepMs, 7 * HOUR);
});
