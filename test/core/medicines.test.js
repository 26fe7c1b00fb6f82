import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  changeMedicine,
  isSameMedicine,
  nearestDose,
  suggestMedicines,
} from '@cradlenote/core/medicines.js';
import { HOUR, MINUTE } from '@cradlenote/core/time.js';
import { BLANK_ENTRY } from '@cradlenote/core/validation/entry.js';

const CALPOL = { medicineName: 'Calpol (paracetamol)', medicineCode: '161' };
const TYLENOL = { medicineName: 'Tylenol (acetaminophen)', medicineCode: '161' };
const IBUPROFEN = { medicineName: 'Ibuprofen', medicineCode: '5640' };

const typed = (medicineName) => ({ medicineName, medicineCode: null });
const dose = (time, medicine, details) => ({
  ...BLANK_ENTRY,
  startAt: `2026-03-01T${time}Z`,
  ...medicine,
  ...details,
});

test('the same code or the same name is the same medicine', () => {
  assert.ok(isSameMedicine(CALPOL, TYLENOL));
  assert.ok(isSameMedicine(CALPOL, typed(' PARACETAMOL')));
  assert.ok(isSameMedicine(typed('calpol'), CALPOL));
  assert.ok(isSameMedicine(typed('Gripe  water'), typed('gripe water')));

  assert.ok(!isSameMedicine(CALPOL, IBUPROFEN));
  assert.ok(!isSameMedicine(typed('Drops (left eye)'), typed('Cream (left eye)')));
  assert.ok(!isSameMedicine(typed(null), typed(null)));
});

test('a dose is too soon until the minute in which the gap ends', () => {
  const doses = [dose('05:00:00', IBUPROFEN), dose('03:00:40', CALPOL, { minGapMin: 240 })];
  assert.deepEqual(nearestDose(dose('06:59:59', TYLENOL), doses), {
    dose: doses[1],
    apartMs: 239 * MINUTE,
    gapMs: 4 * HOUR,
    tooSoon: true,
  });
  assert.equal(nearestDose(dose('07:00:00', TYLENOL), doses).tooSoon, false);
});

test("the gap is this entry's, or else the last one set, and never the app's own", () => {
  const doses = [dose('08:00:00', CALPOL), dose('03:00:00', CALPOL, { minGapMin: 240 })];
  assert.ok(nearestDose(dose('10:00:00', CALPOL), doses).tooSoon);
  assert.ok(!nearestDose(dose('10:00:00', CALPOL, { minGapMin: 120 }), doses).tooSoon);
  assert.ok(!nearestDose(dose('08:00:00', CALPOL), [doses[0]]).tooSoon);
  assert.equal(nearestDose(dose('08:00:00', IBUPROFEN), doses), null);
});

test('a dose logged after the sheet was opened counts too', () => {
  const doses = [dose('09:01:00', CALPOL), dose('03:00:00', CALPOL, { minGapMin: 240 })];
  const { dose: nearest, tooSoon } = nearestDose(dose('09:00:00', CALPOL), doses);
  assert.equal(nearest, doses[0]);
  assert.ok(tooSoon);
});

test('a name typed offline meets a dose given under another brand', () => {
  const doses = [dose('08:00:00', TYLENOL, { minGapMin: 240 }), dose('01:00:00', CALPOL)];
  assert.ok(nearestDose(dose('09:00:00', typed('calpol')), doses).tooSoon);
});

test("the baby's own medicines are offered first, each once", () => {
  const doses = [
    dose('09:00:00', typed(null)),
    dose('08:00:00', typed('ibuprofen')),
    dose('07:00:00', CALPOL),
    dose('03:00:00', CALPOL),
  ];
  assert.deepEqual(suggestMedicines('', doses, []), [doses[1], doses[2]]);

  const found = [
    { name: 'Advil (ibuprofen)', code: '5640' },
    { name: 'Ibuprofen', code: '5640' },
  ];
  assert.deepEqual(suggestMedicines('IBU', doses, found), [
    { ...doses[1], medicineCode: '5640' },
    { medicineName: 'Advil (ibuprofen)', medicineCode: '5640' },
  ]);
});

test('a medicine brings back its unit and gap, but never an amount', () => {
  const doses = [dose('03:00:00', CALPOL, { doseAmount: 2.5, doseUnit: 'ml', minGapMin: 240 })];
  const picked = changeMedicine(BLANK_ENTRY, doses[0], doses);
  assert.deepEqual(picked, { ...CALPOL, doseUnit: 'ml', minGapMin: 240 });
  assert.deepEqual(changeMedicine(picked, { medicineName: 'Cal' }, doses), {
    ...typed('Cal'),
    doseUnit: null,
    minGapMin: null,
  });
});

test('a change of medicine leaves what the parent entered', () => {
  const doses = [dose('03:00:00', CALPOL, { doseUnit: 'ml', minGapMin: 240 })];
  const entry = dose('09:00:00', IBUPROFEN, { doseAmount: 5, doseUnit: 'mg', minGapMin: 360 });
  assert.deepEqual(changeMedicine(entry, CALPOL, doses), {
    ...CALPOL,
    doseUnit: 'mg',
    minGapMin: 360,
  });
});
