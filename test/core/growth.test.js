import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { growthChart } from '@cradlenote/core/charts/growthChart.js';
import { shiftDate, startOfDate } from '@cradlenote/core/days.js';
import { createFormat } from '@cradlenote/core/format.js';
import { growthAge } from '@cradlenote/core/growth/age.js';
import { growthPercentile, growthValue } from '@cradlenote/core/growth/index.js';
import { latestOf, measurementsOf } from '@cradlenote/core/growth/measurements.js';
import { GROWTH_MEASURES } from '@cradlenote/core/growth/measures.js';
import * as wording from '@cradlenote/core/growth/wording.js';
import { HOUR, toInstant } from '@cradlenote/core/time.js';
import { METRIC, US_CUSTOMARY } from '@cradlenote/core/units.js';

const GIRL = { birthDate: '2026-01-01', sex: 'female' };
const EARLY_GIRL = { ...GIRL, dueDate: '2026-02-26' };

const near = (actual, expected, within) =>
  assert.ok(Math.abs(actual - expected) <= within, `${actual} is not near ${expected}`);

const weighed = (baby, readings) => {
  const entries = readings.map(([date, weightKg]) => ({
    startAt: toInstant(startOfDate(date) + 10 * HOUR),
    weightKg,
  }));
  return measurementsOf({ measure: 'weight', baby, entries });
};

describe('growthPercentile', () => {
  it("agrees with WHO's daily tables for 5.2 kg at 61 days", () => {
    for (const [sex, expected] of Object.entries({ male: 29, female: 54.07, unspecified: 41.07 })) {
      near(growthPercentile({ measure: 'weight', sex, ageDays: 61, value: 5.2 }), expected, 0.1);
    }
  });

  it('follows the loss of weight in the first days', () => {
    near(growthPercentile({ measure: 'weight', sex: 'male', ageDays: 1, value: 3.3174 }), 50, 0.01);
  });

  it('steps from lying length to standing height on day 731', () => {
    const boy = { measure: 'height', sex: 'male' };
    near(growthPercentile({ ...boy, ageDays: 730, value: 87.8018 }), 50, 0.1);
    near(growthPercentile({ ...boy, ageDays: 731, value: 87.1303 }), 50, 0.1);
  });

  it('is null outside the tables, and stays within 0 to 100 for any value', () => {
    const at = (ageDays, value) =>
      growthPercentile({ measure: 'weight', sex: 'female', ageDays, value });
    assert.deepEqual([at(-1, 3), at(1827, 18), at(NaN, 3), at(10, NaN)], [null, null, null, null]);
    assert.deepEqual([at(1826, 1), at(0, 40)], [0, 100]);
  });

  it('gives the percentile of the bands themselves, on every day', () => {
    for (const measure of Object.keys(GROWTH_MEASURES)) {
      for (const sex of ['female', 'male', 'unspecified']) {
        for (let ageDays = 0; ageDays <= 1826; ageDays += 1) {
          const value = growthValue({ measure, sex, ageDays, z: 1.8808 });
          near(growthPercentile({ measure, sex, ageDays, value }), 97, 0.001);
        }
      }
    }
  });
});

describe('corrected age', () => {
  it('puts a girl born 8 weeks early on the 42nd percentile, and says so', () => {
    const [corrected] = weighed(EARLY_GIRL, [['2026-04-28', 5]]);
    assert.equal(wording.formatPercentile(corrected.percentile), '42nd percentile');
    assert.equal(
      wording.formatGrowthAge(EARLY_GIRL, corrected),
      'at 2 months 2 days corrected age',
    );
    assert.match(wording.describeStandard(EARLY_GIRL)[1], /^Born 8 weeks early.*corrected age/);

    const [uncorrected] = weighed(GIRL, [['2026-04-28', 5]]);
    assert.equal(wording.formatPercentile(uncorrected.percentile), '2.8th percentile');
  });

  it('applies to a birth before 37 weeks, until two years after the due date', () => {
    const on = (dueDate, date) => growthAge({ ...GIRL, dueDate }, date);
    assert.deepEqual(on('2026-01-22', '2026-02-01'), { ageDays: 31, corrected: false });
    assert.deepEqual(on('2026-01-23', '2026-02-01'), { ageDays: 9, corrected: true });
    assert.deepEqual(on('2026-02-26', '2028-02-26'), { ageDays: 730, corrected: true });
    assert.deepEqual(on('2026-02-26', '2028-02-27'), { ageDays: 787, corrected: false });
  });

  it('gives no percentile before the due date', () => {
    const [early] = weighed(EARLY_GIRL, [['2026-02-14', 2.4]]);
    assert.equal(early.percentile, null);
    assert.equal(wording.formatGrowthAge(EARLY_GIRL, early), '12 days before the due date');
  });
});

describe('measurements', () => {
  it('begin at day 0 with the weight, length and head size at birth', () => {
    const baby = { ...GIRL, birthWeightKg: 3.2, birthLengthCm: 49 };
    const atBirth = Object.keys(GROWTH_MEASURES)
      .flatMap((measure) =>
        measurementsOf({ measure, baby, birthRecord: { headCm: 34 }, entries: [] }),
      )
      .map(({ ageDays, value }) => `${value} on day ${ageDays}`);
    assert.deepEqual(atBirth, ['3.2 on day 0', '49 on day 0', '34 on day 0']);
  });

  it('hold the birth weight once when it was also logged', () => {
    const measurements = weighed({ ...GIRL, birthWeightKg: 3.2 }, [['2026-01-01', 3.2]]);
    assert.equal(measurements.length, 1);
  });

  it('show their change in the units of the device', () => {
    const change = (days, weightKg, units) => {
      const later = [shiftDate('2026-01-02', days), weightKg];
      const [latest] = latestOf(weighed(GIRL, [['2026-01-02', 3.1], later]));
      return wording.formatChange('weight', latest, createFormat({ units }));
    };
    assert.equal(change(1, 3.03, METRIC), '−70 g in 1 day');
    assert.equal(change(30, 4.1, METRIC), '+1,000 g in 30 days');
    assert.equal(change(0, 3.1, METRIC), 'No change the same day');
    assert.equal(change(1, 3.03, US_CUSTOMARY), '−2.5 oz in 1 day');
    assert.equal(change(30, 4.1, US_CUSTOMARY), '+2 lb 3.3 oz in 30 days');
  });

  it('keep a decimal of the percentile only outside the bands', () => {
    const ranks = [0.2, 2.8, 3.2, 11, 21, 42, 53, 97.3, 99.6].map(wording.formatRank).join(', ');
    assert.equal(ranks, 'Below 1st, 2.8th, 3rd, 11th, 21st, 42nd, 53rd, 97.3rd, Above 99th');
  });
});

describe('growthChart', () => {
  const SIZE = { width: 330, height: 320 };
  const draw = (baby, readings, units = METRIC) => {
    const [today] = readings.at(-1);
    const measurements = weighed(baby, readings);
    return growthChart({ measure: 'weight', baby, measurements, today, units, ...SIZE }).shapes;
  };
  const centres = (shapes) =>
    [...shapes.find(({ id }) => id === 'measurements').d.matchAll(/M(\S+) ([^m]+)/g)].map(
      ([, x, y]) => [Number(x), Number(y)],
    );

  it('fits the age axis to the child', () => {
    const lastMonth = (date) =>
      draw(GIRL, [[date, 9]])
        .filter(({ text, textAnchor }) => textAnchor === 'middle' && /^\d+$/.test(text))
        .at(-1).text;
    assert.deepEqual(['2026-01-10', '2026-10-01', '2029-01-01'].map(lastMonth), ['3', '10', '42']);
  });

  it('plots measurements that lie outside the tables or far from the bands', () => {
    const baby = { ...EARLY_GIRL, birthWeightKg: 0.9 };
    const readings = Object.entries({ '2026-06-01': 40, '2033-01-01': 23 });
    for (const units of [METRIC, US_CUSTOMARY]) {
      const inside = ([x, y]) => x > 0 && x < SIZE.width && y > 0 && y < SIZE.height;
      assert.deepEqual(centres(draw(baby, readings, units)).map(inside), [true, true, true]);
    }
  });
});
