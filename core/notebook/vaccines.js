// A dose in a schedule is usual `from` one age and `before` another, and is not given from the
// age of its `limit`. `gaps` holds the least time after earlier doses, by their numbers, and
// `onlySome` says why a child may not have it at that age.
import { add } from 'date-fns/add';
import { dateOf, startOfDate } from '../days.js';
import { plural } from '../format.js';
import { UK_SCHEDULE } from './schedules/uk.js';
import { US_SCHEDULE } from './schedules/us.js';
import { byRef, ofSorts } from './sorts.js';

export const SCHEDULES = { uk: UK_SCHEDULE, us: US_SCHEDULE };
export const NO_SCHEDULE = 'none';

// The least time that a dose stays in the list of those due. It is ours, and no medical range.
const LISTED_FOR = { weeks: 4 };

const after = (date, duration) => dateOf(add(startOfDate(date), duration));

const latest = (dates) => dates.filter(Boolean).sort().pop();

const ageInWords = (age) =>
  Object.entries(age)
    .filter(([, count]) => count > 0)
    .map(([units, count]) => plural(count, units.slice(0, -1)))
    .join(' ') || 'birth';

/** The key of the schedule that the family picked, NO_SCHEDULE, or null before they have. */
export const scheduleChoice = (records) => ofSorts(records, 'vaccineSchedule')[0]?.ref ?? null;

export const covers = (schedule, birthDate) => !schedule.bornFrom || birthDate >= schedule.bornFrom;

/** Every dose of a schedule, with the `ref` and `title` that its record takes. */
export const dosesOf = (schedule) =>
  schedule.vaccines.flatMap(({ key, name, against, limit, doses }) =>
    doses.map((dose, index) => ({
      against,
      limit,
      ...dose,
      name,
      course: `${schedule.key}:${key}`,
      ref: `${schedule.key}:${key}:${index + 1}`,
      title: doses.length > 1 ? `${name}, ${dose.called ?? `dose ${index + 1}`}` : name,
    })),
  );

/** Adds the dates that one child's birth and earlier doses give to a dose, and its `state`. */
const placed = (dose, { birthDate, today, given }) => {
  const atAge = (age) => age && after(birthDate, age);
  const date = atAge(dose.from);
  const afterGaps = Object.entries(dose.gaps ?? {}).map(([number, gap]) => {
    const earlier = given.get(`${dose.course}:${number}`);
    return earlier && after(earlier.date, gap);
  });
  const opens = latest([date, ...afterGaps]);
  const closes = latest([atAge(dose.before ?? dose.limit), after(opens, LISTED_FOR)]);
  const outgrown = Boolean(dose.limit) && latest([today, opens]) >= atAge(dose.limit);
  const stateWhileOpen = today < opens ? 'ahead' : 'due';
  return {
    ...dose,
    age: ageInWords(dose.from),
    date,
    opens,
    outgrown,
    state: outgrown || today >= closes ? 'earlier' : stateWhileOpen,
  };
};

const byAge = (doses) => [...doses].sort((a, b) => a.date.localeCompare(b.date));

/** Doses of one age are mostly given together, so a new record starts from one of the others. */
const withStart = (dose, doses, { today, given }) => {
  const sameVisit = doses
    .filter(({ date }) => date === dose.date)
    .map(({ ref }) => given.get(ref))
    .filter((record) => record?.date >= dose.opens)
    .sort((a, b) => b.date.localeCompare(a.date))[0];
  const date = dose.state === 'earlier' ? (sameVisit?.date ?? null) : today;
  const { ref, title } = dose;
  return { ...dose, start: { ref, title, date, place: sameVisit?.place ?? null } };
};

/**
 * The doses of the family's schedule that have no record, in order of age: `comingUp`, and
 * `earlier` ones whose usual age has passed. `next` holds the soonest that every child has.
 */
export const vaccinePlan = (records, { birthDate, today }) => {
  const schedule = Object.values(SCHEDULES).find(({ key }) => key === scheduleChoice(records));
  const child = { birthDate, today, given: byRef(ofSorts(records, 'vaccine')) };
  const skipped = byRef(ofSorts(records, 'skippedDose'));
  const doses = (schedule && covers(schedule, birthDate) ? dosesOf(schedule) : []).map((dose) =>
    placed(dose, child),
  );
  const open = doses
    .filter(({ ref }) => !child.given.has(ref) && !skipped.has(ref))
    .map((dose) => withStart(dose, doses, child));
  const comingUp = open.filter(({ state }) => state !== 'earlier');
  const forAll = comingUp.filter(({ onlySome }) => !onlySome);
  const soonest = forAll.map(({ opens }) => opens).sort()[0];
  return {
    schedule,
    comingUp: byAge(comingUp),
    earlier: byAge(open.filter(({ state }) => state === 'earlier')),
    next: forAll.filter(({ state, opens }) => state === 'due' || opens === soonest),
  };
};
