import { MEASURES } from '../entryFields.js';
import { NOTE_LENGTH } from '../validation/entry.js';

const DAY_MIN = 24 * 60;

/** How long before an appointment its reminder can come, in minutes. */
export const REMINDER_LEADS = [
  { minutes: 60, label: '1 hour' },
  { minutes: 180, label: '3 hours' },
  { minutes: DAY_MIN, label: '1 day' },
  { minutes: 7 * DAY_MIN, label: '1 week' },
];

/**
 * One row a field of a notebook record. `holds` picks its validation and its control in the form.
 * The limits catch slips of the thumb. They say nothing about what is healthy.
 */
// prettier-ignore
export const FIELDS = {
  date: { holds: 'date', label: 'Date', missing: 'Choose the date' },
  time: { holds: 'time', label: 'Time' },
  at: { holds: 'instant', label: 'Date', missing: 'Choose the date and time' },
  title: { holds: 'name', label: 'Name', max: 100, missing: 'Enter a name' },
  place: { holds: 'line', label: 'Place', max: 100 },
  note: { holds: 'prose', label: 'Notes', max: NOTE_LENGTH },
  questions: { holds: 'prose', label: 'Questions to ask', max: NOTE_LENGTH, example: 'One on each line' },
  week: { holds: 'count', label: 'Week', min: 0, max: 52, unit: 'weeks' },
  weightKg: { holds: 'measure', label: 'Weight', quantity: 'weight', min: 25, max: 300 },
  headCm: { holds: 'measure', ...MEASURES.headCm },
  systolic: { holds: 'count', label: 'Blood pressure, upper', min: 40, max: 300, unit: 'mmHg' },
  diastolic: { holds: 'count', label: 'Blood pressure, lower', min: 20, max: 200, unit: 'mmHg' },
  product: { holds: 'line', label: 'Product', max: 100 },
  lot: { holds: 'line', label: 'Lot number', max: 40 },
  reaction: { holds: 'prose', label: 'Reaction', max: 500 },
  remindMin: { holds: 'lead', label: 'Reminder', min: 0, max: 14 * DAY_MIN, unit: 'minutes' },
  // The key of a row in a bundled table: a schedule, one of its doses, or a milestone.
  ref: { holds: 'line', max: 60, missing: 'Name the row of the table' },
};
