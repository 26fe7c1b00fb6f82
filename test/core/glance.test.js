import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createFormat } from '@cradlenote/core/format.js';
import { glanceFacts } from '@cradlenote/core/glance.js';
import { METRIC } from '@cradlenote/core/units.js';

process.env.TZ = 'UTC';

const toInstantAt = (clockTime) => `2026-06-01T${clockTime}:00.000Z`;

const listFactsAt = (clockTime, overrides) =>
  glanceFacts({
    lastFeed: { type: 'nursing', startAt: toInstantAt('10:00'), lastSide: 'left' },
    lastSleep: { endAt: toInstantAt('09:45') },
    openSleeps: [],
    intervalMin: 180,
    format: createFormat({ units: METRIC }),
    now: Date.parse(toInstantAt(clockTime)),
    ...overrides,
  }).map(({ label, value }) => `${label}: ${value}`);

test('the glance gives the last feed, the next feed and the time awake', () => {
  const expected = ['Last feed, left: 1 h 12 min ago', 'Next feed: 13:00', 'Awake: 1 h 27 min'];
  assert.deepEqual(listFactsAt('11:12'), expected);
});

test('a feed past its interval is overdue', () => {
  assert.equal(listFactsAt('13:20')[1], 'Feed overdue: 20 min');
});

test('an open sleep is superseded by a later waking', () => {
  const openSleeps = [{ startAt: toInstantAt('08:40') }];
  assert.equal(listFactsAt('11:12', { openSleeps })[2], 'Awake: 1 h 27 min');
});

test('an open sleep is superseded by one that starts hours later', () => {
  const openSleeps = [{ startAt: toInstantAt('10:40') }, { startAt: toInstantAt('14:00') }];
  assert.equal(listFactsAt('14:30', { openSleeps })[2], 'Asleep: 30 min');
});

test('an open sleep gives the time asleep', () => {
  const openSleeps = [{ startAt: toInstantAt('10:40') }];
  assert.equal(listFactsAt('11:12', { openSleeps })[2], 'Asleep: 32 min');
});
