import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertRecords, parseFixture, parseLines } from './fixtures.js';

// prettier-ignore
const EXPECTED_ENTRIES_BY_FIXTURE = {
  'huckleberry.csv': [
    { type: 'sleep', startAt: '03-14T19:40', endAt: '03-15T02:10', note: 'Settled, then "sang"\nfor a while' },
    { type: 'nursing', startAt: '03-14T18:30', sideLeftSec: 600, sideRightSec: 420 },
    { type: 'formula', startAt: '03-14T16:00', amountMl: 110 },
    { type: 'pumpedMilk', startAt: '03-14T14:00', amountMl: 103.5 },
    { type: 'pee', startAt: '03-14T13:00', note: 'medium' },
    { type: 'poop', startAt: '03-14T13:00', stoolColour: 'yellow', stoolTexture: 'runny', stoolAmount: 'small' },
    { type: 'rash', startAt: '03-14T13:00', note: 'Diaper rash' },
    { type: 'weight', startAt: '03-14T11:00', weightKg: 4.85 },
    { type: 'height', startAt: '03-14T11:00', heightCm: 54.86 },
    { type: 'head', startAt: '03-14T11:00', headCm: 37.5 },
    { type: 'medicine', startAt: '03-14T09:00', medicineName: 'Vitamin D', doseAmount: 3, doseUnit: 'drops' },
    { type: 'temperature', startAt: '03-14T08:30', tempC: 37.5 },
    { type: 'pumping', startAt: '03-14T08:00', amountMl: 75 },
    { type: 'other', startAt: '03-14T07:00', note: 'Tummy time: 6 min' },
  ],
  'babyTracker-nursing.csv': [
    { type: 'nursing', startAt: '04-03T06:15', sideLeftSec: 540, sideRightSec: 240, lastSide: 'right' },
    { type: 'nursing', startAt: '04-14T21:40', sideLeftSec: 0, sideRightSec: 660, lastSide: 'right', note: 'Dozy' },
  ],
  'babyTracker-sleep.csv': [
    { type: 'sleep', startAt: '04-14T20:00', endAt: '04-15T12:50' },
    { type: 'other', startAt: '04-03T13:00', note: 'Sleep, with no length' },
  ],
  'babyTracker-expressed.csv': [
    { type: 'pumpedMilk', startAt: '04-14T20:00', amountMl: 81.3, note: 'Warm' },
    { type: 'pumpedMilk', startAt: '04-03T13:00', amountMl: 88.7 },
  ],
  'glow-bottle.csv': [
    { type: 'pumpedMilk', startAt: '03-14T21:20', amountMl: 82.5 },
    { type: 'formula', startAt: '03-04T00:05', amountMl: 105 },
  ],
  'nara.csv': [
    { type: 'pumpedMilk', startAt: '03-14T12:00', amountMl: 50 },
    { type: 'formula', startAt: '03-14T12:00', amountMl: 44.4 },
    { type: 'nursing', startAt: '03-14T13:00', sideLeftSec: 312, sideRightSec: 245, lastSide: 'left' },
    { type: 'sleep', startAt: '03-14T14:00', endAt: '03-14T14:45', note: 'In the pram' },
    { type: 'medicine', startAt: '03-14T15:00', medicineName: 'Pink syrup', doseAmount: 1.25, doseUnit: 'ml' },
    { type: 'medicine', startAt: '03-14T15:00', medicineName: 'Nose spray' },
  ],
  'babyBuddy-feeding.csv': [
    { type: 'nursing', startAt: '03-14T06:00', sideLeftSec: 0, sideRightSec: 720, lastSide: 'right' },
    { type: 'nursing', startAt: '03-14T09:00', sideLeftSec: 600, sideRightSec: 600, note: 'Both breasts: the time is halved between them' },
    { type: 'formula', startAt: '03-14T12:00', amountMl: 112.5 },
    { type: 'babyFood', startAt: '03-14T17:00', note: 'Carrot' },
  ],
};

// Each case is [name, header, row, expected entries]. Every row is at noon on 14 March.
// prettier-ignore
const SINGLE_ROW_CASES = [
  ['Baby Tracker diaper', 'Baby,Time,Status,Note', 'Ivo,14/3/25 12:00\u202fpm,Mixed', [{ type: 'pee' }, { type: 'poop' }]],
  ['Baby Tracker dry diaper', 'Baby,Time,Status,Note', 'Ivo,14/3/25 12:00,Dry', [{ type: 'other', note: 'Nappy: dry' }]],
  ['Baby Tracker pump', 'Time,Start side,Left duration (min),Right Duration (min),Total duration (min),Left Amount (ml),Right Amount (ml),Total amount (ml),Note', '14/3/25 12:00,Left,6,9,15,30,40,70', [{ type: 'pumping', amountMl: 70, endAt: '03-14T12:15' }]],
  ['Baby Tracker activity', 'Baby,Time,Other activity,Duration (min),Note', 'Ivo,14/3/25 12:00,Bath,,Splashy', [{ type: 'bath', note: 'Splashy' }]],
  ['Baby Tracker growth', 'Baby,Time,Length (inches),Weight (lbs.),Head Size (inches),Note', 'Ivo,3/14/25 12:00,22,10.5,', [{ type: 'weight', weightKg: 4.763 }, { type: 'height', heightCm: 55.88 }]],
  ['Baby Tracker temperature', 'Baby,Time,Temperature (°C),Note', 'Ivo,3/14/25 12:00,38.1', [{ type: 'temperature', tempC: 38.1 }]],
  ['Baby Tracker medication', 'Baby,Time,Medication name,Amount,,Note', 'Ivo,3/14/25 12:00,Pink syrup,2,ml', [{ type: 'medicine', medicineName: 'Pink syrup', doseAmount: 2, doseUnit: 'ml' }]],
  ['Glow diaper', 'Diaper time,In the diaper,Color,Texture', '03/14/2025 12:00:00 PM,poo,brown,Little balls', [{ type: 'poop', stoolColour: 'brown', note: 'Little balls' }]],
  ['Glow solids', "Time of feeding,Ingredients,Amount,Unit type,Baby's reaction", '03/14/2025 12:00:00 PM,Plum,30,g,Like it!', [{ type: 'babyFood', note: 'Plum\n30 g\nLike it!' }]],
  ['Glow sleep', 'Begin time,End time', '03/14/2025 12:00:00 PM,03/14/2025 1:35:00 PM', [{ type: 'sleep', endAt: '03-14T13:35' }]],
  ['Glow growth', 'Date,Weight(kg),Weight(lb),Height(cm),Height(in),Head Circ.(cm),Head Circ.(in)', '2025/03/14,4.9,10.8027,,,38,14.9606', [{ type: 'weight', weightKg: 4.9 }, { type: 'head', headCm: 38 }]],
  ['Nara diaper', 'Type,Start Date/time (Epoch),[Diaper] Type,[Diaper] Detail,[Diaper] Dirty Color,_activityKey', 'Diaper,1741953600000,Dirty,Rash,GREEN BROWN,t-1', [{ type: 'poop', stoolColour: 'green', note: 'brown' }, { type: 'rash' }]],
  ['Nara growth', 'Type,Start Date/time (Epoch),[Growth] Weight Unit,[Growth] Weight,_activityKey', 'Growth,1741953600000,LB,10.5,t-1', [{ type: 'weight', weightKg: 4.763 }]],
  ['Nara pump', 'Type,Start Date/time (Epoch),[Pump] Left Volume,[Pump] Left Volume Unit,[Pump] Right Volume,[Pump] Right Volume Unit,_activityKey', 'Pump,1741953600000,1,OZ,40,ML,t-1', [{ type: 'pumping', amountMl: 69.6 }]],
  ['Baby Buddy change', 'child_id,time,wet,solid,color,amount', '1,2025-03-14 12:00:00,0,1,black,', [{ type: 'poop', stoolColour: 'black' }]],
  ['Baby Buddy sleep', 'child_id,nap,start,end', '1,1,2025-03-14 12:00:00,2025-03-14 12:50:00', [{ type: 'sleep', endAt: '03-14T12:50' }]],
  ['Baby Buddy temperature', 'child_id,temperature,time', '1,100.4,2025-03-14 12:00:00', [{ type: 'temperature', tempC: 38 }]],
  ['Baby Buddy weight', 'child_id,weight,date', '1,4380,2025-03-14', [{ type: 'weight', weightKg: 4.38 }]],
  ['Baby Buddy pumping', 'child_id,amount,time', '1,85,2025-03-14 12:00:00', [{ type: 'pumping', amountMl: 85 }]],
  ['Baby Buddy note', 'child_id,note,time', '1,Hiccups,2025-03-14 12:00:00', [{ type: 'other', note: 'Hiccups' }]],
];

for (const [fileName, expectedEntries] of Object.entries(EXPECTED_ENTRIES_BY_FIXTURE)) {
  test(`${fileName} is parsed`, () => {
    assertRecords(parseFixture(fileName).entries, expectedEntries);
  });
}

for (const [name, header, row, expectedEntries] of SINGLE_ROW_CASES) {
  test(`a ${name} row is parsed`, () => {
    const expected = expectedEntries.map((entry) => ({ startAt: '03-14T12:00', ...entry }));
    assertRecords(parseLines([header, row]).entries, expected);
  });
}

test("a Nara vaccine becomes a notebook record on the family's local date", () => {
  const expected = [{ sort: 'vaccine', title: 'Rotavirus', date: '2025-03-14' }];
  assertRecords(parseFixture('nara.csv').notebook, expected);
});

test('the source is detected from the content, not from the file name', () => {
  assert.equal(parseFixture('glow-bottle.csv', { fileName: 'nara.csv' }).source, 'Glow');
});
