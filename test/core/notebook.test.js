import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { createFormat } from '@cradlenote/core/format.js';
import { sickDays } from '@cradlenote/core/notebook/sickDays.js';
import { vaccinePlan } from '@cradlenote/core/notebook/vaccines.js';
import { summaryPage } from '@cradlenote/core/summary/page.js';
import { HOUR, toInstant, toMs } from '@cradlenote/core/time.js';
import { US_CUSTOMARY } from '@cradlenote/core/units.js';
import { PALETTES } from '../../src/constants/tokens.js';

const BIRTH_DATE = '2026-01-01';
const NOW = toMs('2026-03-10T12:00');

const buildEntry = (type, hoursAgo, fields) => ({
  type,
  startAt: toInstant(NOW - hoursAgo * HOUR),
  ...fields,
});

describe('the vaccine plan', () => {
  const UK_CHOICE = { sort: 'vaccineSchedule', ref: 'uk' };
  const planVaccines = (records, today) => vaccinePlan(records, { birthDate: BIRTH_DATE, today });
  const findDose = (doses, title) => doses.find((dose) => dose.title === title);

  test('is empty until the family picks a schedule', () => {
    assert.deepEqual(planVaccines([], '2026-03-01').comingUp, []);
  });

  test('marks a dose as due from the day of its scheduled age', () => {
    const getState = (today) =>
      findDose(planVaccines([UK_CHOICE], today).comingUp, 'MenB, dose 1').state;
    assert.deepEqual([getState('2026-02-25'), getState('2026-02-26')], ['ahead', 'due']);
  });

  for (const sort of ['vaccine', 'skippedDose']) {
    test(`omits a dose that has a ${sort} record`, () => {
      const { ref } = findDose(planVaccines([UK_CHOICE], '2026-03-01').comingUp, 'MenB, dose 1');
      const records = [UK_CHOICE, { sort, ref, date: '2026-02-27' }];
      assert.equal(
        findDose(planVaccines(records, '2026-03-01').comingUp, 'MenB, dose 1'),
        undefined,
      );
    });
  }

  test('does not offer rotavirus after its age limit', () => {
    const { comingUp, earlier } = planVaccines([{ ...UK_CHOICE, ref: 'us' }], '2026-09-02');
    assert.equal(findDose(comingUp, 'Rotavirus, dose 2'), undefined);
    assert.equal(findDose(earlier, 'Rotavirus, dose 2').outgrown, true);
  });
});

describe('sick days', () => {
  const entries = [
    buildEntry('temperature', 73, { tempC: 40 }),
    buildEntry('temperature', 30, { tempC: 39 }),
    buildEntry('medicine', 25, { medicineName: 'Pink syrup' }),
    buildEntry('temperature', 5, { tempC: 38.5 }),
    buildEntry('medicine', 4, { medicineName: 'pink syrup' }),
    buildEntry('temperature', 1, { tempC: 37.5 }),
  ];

  test('give the highest temperature of each 24 hours', () => {
    const highs = sickDays(entries, NOW).periods.map(({ highestC }) => highestC);
    assert.deepEqual(highs, [38.5, 39, null]);
  });

  test("count each medicine's doses in the last 24 hours", () => {
    const { medicines } = sickDays(entries, NOW);
    assert.deepEqual(
      medicines.map(({ last, inLastDay }) => [last, inLastDay]),
      [[entries[4], 1]],
    );
  });
});

describe("the doctor's summary", () => {
  const renderSummary = (overrides) =>
    summaryPage(
      {
        baby: { name: 'Mia', birthDate: BIRTH_DATE, sex: 'female' },
        period: { first: '2026-03-01', last: '2026-03-10' },
        growth: { weight: [], height: [], head: [] },
        entries: [],
        notebook: [],
        format: createFormat({ units: US_CUSTOMARY }),
        now: NOW,
        ...overrides,
      },
      PALETTES.light,
    );

  test('escapes markup in user text', () => {
    const markup = '<img src=x>';
    const html = renderSummary({
      baby: { name: markup, birthDate: BIRTH_DATE, sex: 'female' },
      entries: [buildEntry('medicine', 1, { medicineName: markup, note: markup })],
      notebook: [
        { sort: 'allergy', title: markup, reaction: markup },
        { sort: 'appointment', at: toInstant(NOW), questions: markup },
      ],
    });
    assert.doesNotMatch(html, /<img/);
    assert.equal(html.match(/&lt;img/g).length, 7);
  });

  test("lists a fever in the device's unit", () => {
    const entries = [buildEntry('temperature', 1, { tempC: 39 })];
    assert.match(renderSummary({ entries }), /102\.2 °F/);
  });

  test('reports 0 poops a day when only wet nappies were logged', () => {
    const html = renderSummary({ entries: [buildEntry('pee', 24)] });
    assert.match(html, /<td>Poop<\/td><td>0<\/td>/);
  });

  test('has no pee row when only poops were logged', () => {
    assert.doesNotMatch(renderSummary({ entries: [buildEntry('poop', 24)] }), /Pee/);
  });

  test("has the mother's section only when her pages are passed", () => {
    assert.doesNotMatch(renderSummary({}), /Mother/);
    assert.match(renderSummary({ privatePages: [] }), /Mother/);
  });
});
