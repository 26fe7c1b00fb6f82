/**
 * One row a sort of notebook record. `fields` are what its form offers and `requires` what it
 * cannot be saved without. A `private` sort belongs to an account and has no baby.
 */
// prettier-ignore
const ROWS = [
  { key: 'pregnancyCheck', private: true, fields: ['date', 'week', 'weightKg', 'systolic', 'diastolic', 'note'], requires: ['date'] },
  { key: 'postnatalCheck', private: true, fields: ['date', 'week', 'weightKg', 'systolic', 'diastolic', 'note'], requires: ['date'] },
  { key: 'allergy', fields: ['title', 'reaction', 'date', 'note'], requires: ['title'] },
  { key: 'condition', fields: ['title', 'date', 'note'], requires: ['title'] },
  { key: 'birth', fields: ['time', 'place', 'week', 'headCm', 'note'], requires: [] },
  { key: 'checkup', fields: ['date', 'title', 'place', 'note'], requires: ['date'] },
  { key: 'dental', fields: ['date', 'place', 'note'], requires: ['date'] },
  { key: 'appointment', fields: ['title', 'at', 'place', 'questions', 'remindMin', 'note'], requires: ['title', 'at'] },
  { key: 'vaccine', fields: ['title', 'date', 'product', 'lot', 'place', 'reaction'], requires: ['title', 'date'] },
  { key: 'vaccineSchedule', fields: ['ref'], requires: ['ref'] },
  { key: 'milestone', fields: ['date', 'note'], requires: ['ref', 'date'] },
  { key: 'first', fields: ['title', 'date', 'note'], requires: ['title', 'date'] },
];

export const SORTS = Object.fromEntries(ROWS.map((row) => [row.key, { private: false, ...row }]));
