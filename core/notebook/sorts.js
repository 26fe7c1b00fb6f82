import { derivedId } from '../ids.js';
import { FIELDS } from './fields.js';

const MOTHERS_CHECK = {
  private: true,
  colour: 'accent',
  fields: ['date', 'week', 'weightKg', 'systolic', 'diastolic', 'note'],
  requires: ['date'],
};

/**
 * One row a sort of notebook record.
 *
 * - `fields` are what its form offers, and `requires` what it cannot be saved without.
 * - `own` holds its own wording or narrower limits for a field.
 * - A `private` sort belongs to an account and has no baby.
 * - A baby has one record of a `single` sort, and one for each `ref` of a `perRef` sort.
 */
// prettier-ignore
const ROWS = [
  { key: 'pregnancyCheck', label: 'Pregnancy check-up', icon: 'human-pregnant', ...MOTHERS_CHECK,
    own: { week: { label: 'Week of pregnancy', min: 1, max: 45, suffix: 'pregnant' } } },
  { key: 'postnatalCheck', label: 'Postnatal check-up', icon: 'mother-heart', ...MOTHERS_CHECK,
    own: { week: { label: 'Weeks since the birth', suffix: 'after the birth' } } },
  { key: 'allergy', label: 'Allergy', icon: 'alert-circle', colour: 'health',
    fields: ['title', 'reaction', 'date', 'note'], requires: ['title'],
    own: { title: { label: 'Allergic to', missing: 'Enter what causes it' }, date: { label: 'First noticed' } } },
  { key: 'condition', label: 'Condition', icon: 'heart-pulse', colour: 'health',
    fields: ['title', 'date', 'note'], requires: ['title'],
    own: { date: { label: 'First noticed' } } },
  { key: 'birth', label: 'Birth', icon: 'baby-face-outline', colour: 'accent', single: true,
    fields: ['time', 'place', 'week', 'headCm', 'note'], requires: [],
    own: { week: { label: 'Weeks of pregnancy', min: 20, max: 45, suffix: 'of pregnancy' } } },
  { key: 'checkup', label: 'Check-up', icon: 'stethoscope', colour: 'primary',
    fields: ['date', 'title', 'place', 'note'], requires: ['date'],
    own: { title: { label: 'What for', example: 'Such as the 6-week check' } } },
  { key: 'dental', label: 'Dental visit', icon: 'tooth-outline', colour: 'primary',
    fields: ['date', 'place', 'note'], requires: ['date'] },
  { key: 'appointment', label: 'Appointment', icon: 'calendar-clock', colour: 'milk',
    fields: ['title', 'at', 'place', 'questions', 'remindMin', 'note'], requires: ['title', 'at'],
    own: { title: { label: 'What for', missing: 'Enter what it is for' } } },
  { key: 'vaccine', label: 'Vaccine', icon: 'needle', colour: 'care', perRef: true,
    fields: ['title', 'date', 'product', 'lot', 'place', 'reaction'], requires: ['title', 'date'],
    own: { date: { label: 'Date given' } } },
  { key: 'skippedDose', label: 'Dose not needed', icon: 'needle-off', colour: 'muted', perRef: true,
    fields: ['note'], requires: ['ref'] },
  { key: 'vaccineSchedule', label: 'Vaccine schedule', icon: 'needle', colour: 'care', single: true,
    fields: [], requires: ['ref'] },
  { key: 'milestone', label: 'Milestone', icon: 'flag-variant', colour: 'sleep', perRef: true,
    fields: ['date', 'note'], requires: ['ref', 'date'],
    own: { date: { label: 'First seen' } } },
  { key: 'first', label: 'A first', icon: 'star-four-points', colour: 'sleep',
    fields: ['title', 'date', 'note'], requires: ['title', 'date'],
    own: { title: { label: 'What happened', example: 'Such as the first tooth', missing: 'Enter what happened' } } },
];

export const SORTS = Object.fromEntries(
  ROWS.map((row) => [row.key, { private: false, own: {}, ...row }]),
);

/** A field's row as one sort has it. */
export const fieldOf = (sort, field) => ({ ...FIELDS[field], ...SORTS[sort].own[field] });

/** The id of a record that both parents might make while apart; null if any new id will do. */
export const sharedIdOf = ({ sort, babyId, ref }) => {
  if (SORTS[sort].single) return derivedId('notebook', babyId, sort);
  return SORTS[sort].perRef && ref ? derivedId('notebook', babyId, sort, ref) : null;
};

export const ofSorts = (records, ...sorts) => records.filter(({ sort }) => sorts.includes(sort));

export const byRef = (records) => new Map(records.map((record) => [record.ref, record]));
