import { atClockTime, dateOf, shiftDate } from '@cradlenote/core/days.js';
import { sharedIdOf } from '@cradlenote/core/notebook/sorts.js';
import { SCHEDULES, dosesOf } from '@cradlenote/core/notebook/vaccines.js';
import { HOUR, MINUTE, toInstant } from '@cradlenote/core/time.js';
import { TEST_PASSWORD } from '../apiClient.js';
import { createRandom } from '../random.js';
import { inventHistory } from './history.js';
import { drawPicture } from './pictures.js';

export const TEST_LOGINS = {
  owner: { displayName: 'Alex', email: 'alex@example.com', password: TEST_PASSWORD },
  partner: { displayName: 'Sam', email: 'sam@example.com', password: TEST_PASSWORD },
};

const DIARY = [
  [1, 2, 'A long walk round the reservoir. She slept through all of it, and woke for the bus.'],
  [4, 0, 'First jabs. One furious minute, then a feed and all was forgiven.'],
  [12, 1, 'A proper smile, at the kitchen lamp of all things.'],
];

const notebookOf = (daysAgo) => [
  { sort: 'birth', time: '04:12', place: 'City Hospital', week: 39, headCm: 34.2 },
  { sort: 'condition', title: 'Mild eczema', date: daysAgo(20) },
  {
    sort: 'checkup',
    title: '6-week check',
    date: daysAgo(19),
    place: 'Elm Surgery',
    note: 'Hips and eyes fine.',
  },
  { sort: 'vaccineSchedule', ref: 'uk' },
  ...dosesOf(SCHEDULES.uk)
    .filter(({ from }) => from.weeks === 8)
    .map(({ ref, title }) => ({
      sort: 'vaccine',
      ref,
      title,
      date: daysAgo(4),
      place: 'Elm Surgery',
    })),
  { sort: 'milestone', ref: 'smilesBack', title: 'Returns a smile', date: daysAgo(12) },
  { sort: 'first', title: 'First bus ride', date: daysAgo(1) },
  {
    sort: 'appointment',
    title: '12-week vaccines',
    at: toInstant(atClockTime(daysAgo(-24), new Date(2000, 0, 1, 10, 30))),
    place: 'Elm Surgery',
    questions: 'Is the dry skin on her cheeks still eczema?\nCan she go swimming yet?',
  },
];

/** Two parents and a baby of two months, with a history up to `now`. All of it is invented. */
export const createSampleFamily = async (
  api,
  { logins = TEST_LOGINS, name = 'Wren', now = Date.now() } = {},
) => {
  const random = createRandom(1);
  const daysAgo = (days) => shiftDate(dateOf(now), -days);
  const details = { name, birthDate: daysAgo(61), birthWeightKg: 3.3, birthLengthCm: 49.5 };
  const { owner, partner, baby } = await api.createFamily({ ...logins, baby: details });
  const babyId = baby.id;

  const lastFeed = now - 72 * MINUTE;
  const entries = [
    ...inventHistory({ random, baby, until: lastFeed }),
    {
      type: 'temperature',
      startAt: toInstant(now - 66 * HOUR),
      tempC: 38.2,
      note: 'Rang the nurse',
    },
    { type: 'medicine', startAt: toInstant(now - 26 * HOUR), medicineName: 'Vitamin D' },
    {
      type: 'nursing',
      startAt: toInstant(lastFeed),
      sideLeftSec: 480,
      sideRightSec: 360,
      lastSide: 'right',
    },
    { type: 'pee', startAt: toInstant(lastFeed + 29 * MINUTE) },
  ];
  const partners = entries.filter(({ type }) => type !== 'nursing' && random.chance(0.5));
  await partner.addEntries(babyId, partners);
  await owner.addEntries(
    babyId,
    entries.filter((entry) => !partners.includes(entry)),
  );

  for (const [days, photoCount, text] of DIARY) {
    const photoIds = [];
    while (photoIds.length < photoCount)
      photoIds.push((await owner.addPhoto(babyId, await drawPicture(random))).id);
    await owner.addDiaryDay(babyId, { date: daysAgo(days), text, photoIds });
  }
  for (const fields of notebookOf(daysAgo)) {
    const id = sharedIdOf({ babyId, ...fields });
    await owner.put('notebookRecord', { babyId, ...fields, ...(id && { id }) });
  }
  await owner.put('notebookRecord', {
    sort: 'postnatalCheck',
    date: daysAgo(19),
    week: 6,
    systolic: 118,
    diastolic: 76,
  });
  return { owner, partner, baby };
};
