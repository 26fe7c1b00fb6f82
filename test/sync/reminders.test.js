import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { runSide } from '@cradlenote/core/timer.js';
import { writeState } from '../../src/database/deviceState.js';
import { refreshDevice } from '../../src/services/refreshDevice.js';
import { finishTimer, timerOf } from '../../src/store/timer.js';
import { sharedBackend } from '../support/backend.js';
import { createReminders } from '../support/device.js';
import { twoPhones } from '../support/phone.js';

const backend = sharedBackend();

const toInstantAt = (clockTime) => `2025-06-10T${clockTime}:00.000Z`;
const toMsAt = (clockTime) => Date.parse(toInstantAt(clockTime));

/** Creates a phone with the reminder on, at the default interval of 3 hours. */
const setUpPhone = async (context) => {
  const { a: phone, b: partnerPhone, babyId, syncBoth } = await twoPhones(context, backend);
  const reminders = createReminders();
  await phone.preferences.set('settings', JSON.stringify({ reminderOn: true }));

  return {
    phone,
    partnerPhone,
    syncBoth,

    saveEntry: (type, clockTime, fields) =>
      phone.save('entry', { babyId, type, startAt: toInstantAt(clockTime), ...fields }),

    startTimer: (clockTime) => {
      const timer = runSide(null, 'left', { now: toMsAt(clockTime), entryId: randomUUID() });
      return phone.account().db.write((tx) => writeState(tx, timerOf(babyId), timer));
    },

    finishTimerAt: (clockTime) =>
      finishTimer(babyId, toMsAt(clockTime))(null, null, { logbook: phone.logbook }),

    /** Refreshes the device at `clockTime`, and returns the scheduled times as HH:mm. */
    readScheduleAt: async (clockTime) => {
      const services = {
        reminders,
        preferences: phone.preferences,
        clock: { now: () => toMsAt(clockTime) },
        locale: { region: () => 'GB', hour12: () => false },
        widget: { update: async () => {} },
      };
      await refreshDevice({ logbook: phone.logbook, services });
      return [...reminders.scheduled.values()].map(({ at }) => at.toISOString().slice(11, 16));
    },
  };
};

test("a timed feed starts at the timer's start, and holds all of its seconds", async (t) => {
  const { startTimer, finishTimerAt } = await setUpPhone(t);
  await startTimer('16:00');
  const { startAt, sideLeftSec } = await finishTimerAt('16:30');
  assert.deepEqual([startAt, sideLeftSec], [toInstantAt('16:00'), 1800]);
});

test('the reminder counts from the start of a timed feed', async (t) => {
  const { startTimer, finishTimerAt, readScheduleAt } = await setUpPhone(t);
  await startTimer('16:00');
  assert.deepEqual(await readScheduleAt('16:10'), ['19:00']);
  await finishTimerAt('16:30');
  assert.deepEqual(await readScheduleAt('16:30'), ['19:00']);
});

test('Finish creates one entry, at whichever SQL statement the app is killed', async (t) => {
  const { phone, startTimer, finishTimerAt } = await setUpPhone(t);
  phone.offline = true;
  for (let statementCount = 0; statementCount < 10; statementCount += 1) {
    await startTimer('16:00');
    phone.killAfter(statementCount);
    await Promise.allSettled([finishTimerAt('16:30')]);
    await phone.launch();
    await finishTimerAt('16:30');
    assert.equal((await phone.all('entry')).length, statementCount + 1);
  }
});

test('a backdated bottle does not move the reminder', async (t) => {
  const { saveEntry, readScheduleAt } = await setUpPhone(t);
  await saveEntry('nursing', '11:00', { sideLeftSec: 1200 });
  await saveEntry('formula', '09:00');
  assert.deepEqual(await readScheduleAt('11:30'), ['14:00']);
});

test('a bottle at the end of a nursing moves the reminder', async (t) => {
  const { saveEntry, readScheduleAt } = await setUpPhone(t);
  await saveEntry('nursing', '11:00', { sideLeftSec: 1200 });
  await saveEntry('formula', '11:20');
  assert.deepEqual(await readScheduleAt('11:30'), ['14:20']);
});

test('pumping does not move the reminder', async (t) => {
  const { saveEntry, readScheduleAt } = await setUpPhone(t);
  await saveEntry('formula', '10:00');
  await saveEntry('pumping', '11:00');
  assert.deepEqual(await readScheduleAt('11:30'), ['13:00']);
});

for (const [clockTime, expectedTimes] of [
  ['11:30', ['12:00']],
  ['12:30', []],
]) {
  test(`deleting the newest feed at ${clockTime} schedules [${expectedTimes}]`, async (t) => {
    const { phone, saveEntry, readScheduleAt } = await setUpPhone(t);
    await saveEntry('formula', '09:00');
    const { id } = await saveEntry('formula', '11:00');
    await readScheduleAt('11:00');
    await phone.save('entry', { id, deleted: true });
    assert.deepEqual(await readScheduleAt(clockTime), expectedTimes);
  });
}

test("the partner's edit moves the reminder after a pull", async (t) => {
  const { partnerPhone, saveEntry, syncBoth, readScheduleAt } = await setUpPhone(t);
  const { id } = await saveEntry('formula', '10:00');
  await syncBoth();
  await partnerPhone.save('entry', { id, startAt: toInstantAt('10:45') });
  await syncBoth();
  assert.deepEqual(await readScheduleAt('11:30'), ['13:45']);
});

test('each twin has a reminder', async (t) => {
  const { phone, saveEntry, readScheduleAt } = await setUpPhone(t);
  const twin = await phone.save('baby', { name: 'Ivo', birthDate: '2025-06-01' });
  await saveEntry('formula', '10:00');
  await saveEntry('formula', '10:20', { babyId: twin.id });
  assert.deepEqual(await readScheduleAt('11:30'), ['13:00', '13:20']);
});
