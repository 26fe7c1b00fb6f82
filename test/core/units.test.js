import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isFever } from '@cradlenote/core/entryFields.js';
import { createFormat } from '@cradlenote/core/format.js';
import { parseTypedNumber, round } from '@cradlenote/core/numbers.js';
import { totalsIn } from '@cradlenote/core/totals.js';
import {
  US_CUSTOMARY,
  fromPoundsAndOunces,
  toPoundsAndOunces,
  toShown,
  toStored,
} from '@cradlenote/core/units.js';

const convertOunces = (ounces) => toStored('volume', ounces, US_CUSTOMARY);

const formatTotalInOunces = (amountsMl) => {
  const startAt = '2026-06-01T08:00:00.000Z';
  const entries = amountsMl.map((amountMl) => ({ type: 'formula', startAt, amountMl }));
  const { milkMl } = totalsIn(entries, { from: 0, to: Infinity }, 0);
  return createFormat({ units: US_CUSTOMARY }).amount('volume', milkMl);
};

for (const text of ['4.25', '4,25', '４．２５', ' 4.25 ', '٤٫٢٥']) {
  test(`"${text}" is parsed as 4.25`, () => assert.equal(parseTypedNumber(text), 4.25));
}

for (const text of ['', '4.2.5', '-4', '1e3', '4 kg']) {
  test(`"${text}" is not a number`, () => assert.equal(parseTypedNumber(text), null));
}

for (const { quantity, min, max, step } of [
  { quantity: 'temperature', min: 93.2, max: 109.4, step: 0.1 },
  { quantity: 'volume', min: 0.1, max: 13.5, step: 0.1 },
  { quantity: 'volume', min: 0.25, max: 13.5, step: 0.25 },
  { quantity: 'length', min: 12, max: 51, step: 0.25 },
]) {
  test(`every US ${quantity} in steps of ${step} reads back as typed`, () => {
    for (let typed = min; typed <= max; typed = round(typed + step, 2)) {
      assert.equal(toShown(quantity, toStored(quantity, typed, US_CUSTOMARY), US_CUSTOMARY), typed);
    }
  });
}

test('every weight in pounds and half ounces reads back as typed', () => {
  for (let pounds = 3; pounds < 88; pounds += 1) {
    for (let ounces = 0; ounces < 16; ounces += 0.5) {
      assert.deepEqual(toPoundsAndOunces(fromPoundsAndOunces(pounds, ounces)), { pounds, ounces });
    }
  }
});

test('5.5, 3.3 and 4.4 oz total 13.2 oz', () => {
  assert.equal(formatTotalInOunces([5.5, 3.3, 4.4].map(convertOunces)), '13.2 oz');
});

test('five bottles of 2.25 oz total 11.25 oz', () => {
  assert.equal(formatTotalInOunces(Array(5).fill(convertOunces(2.25))), '11.25 oz');
});

test('eight bottles of 4 oz total 32 oz', () => {
  assert.equal(formatTotalInOunces(Array(8).fill(convertOunces(4))), '32 oz');
});

test('eight bottles of 120 ml total 32.5 oz', () => {
  assert.equal(formatTotalInOunces(Array(8).fill(120)), '32.5 oz');
});

test('fever starts at 100.4 °F', () => {
  assert.equal(isFever(toStored('temperature', 100.3, US_CUSTOMARY)), false);
  assert.equal(isFever(toStored('temperature', 100.4, US_CUSTOMARY)), true);
});
