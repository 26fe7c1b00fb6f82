// The doctor's summary as plain data. A section has a `title`, and any of `lines`, `chart`, `head`
// and `rows`. Its figures come from the same code as the graphs'.
import { growthChart } from '../charts/growthChart.js';
import { dateOf } from '../days.js';
import { describeEntry, formatDose } from '../describeEntry.js';
import { FEVER_C, isFever } from '../entryFields.js';
import { formatAge, formatFullDate } from '../format.js';
import { latestOf } from '../growth/measurements.js';
import { GROWTH_MEASURES } from '../growth/measures.js';
import { describeStandard, formatChange, formatGrowthAge, formatRank } from '../growth/wording.js';
import { upcomingAppointments } from '../notebook/appointments.js';
import {
  describeBirthSize,
  describeRecord,
  newestFirst,
  questionsOf,
} from '../notebook/describeRecord.js';
import { ILLNESS_TYPES } from '../notebook/sickDays.js';
import { ofSorts } from '../notebook/sorts.js';
import { SEXES } from '../validation/baby.js';
import { summariseDays } from '../weekly/days.js';
import { FIGURES, dailyAverage, formatFigure } from '../weekly/figures.js';

const AVERAGED = ['feeds', 'nursing', 'milk', 'meals', 'sleep', 'longestSleep', 'poop', 'pee'];
const CHART_SIZE = { width: 330, height: 230 };
const MEASUREMENTS_LISTED = 5;

const recordSection = (title, records, format) => ({
  title,
  head: ['Date', 'What', 'Details'],
  rows: newestFirst(records).map((record) => {
    const { label, title: name, date, detail } = describeRecord(record, format);
    const what = record.sort === 'allergy' ? `${label}: ${name}` : name;
    return [
      date ? formatFullDate(date) : '',
      what,
      [detail, record.note].filter(Boolean).join('\n'),
    ];
  }),
});

const childSection = ({ baby, notebook, format, now }) => {
  const [birth] = ofSorts(notebook, 'birth');
  const born = [
    formatFullDate(baby.birthDate),
    describeBirthSize(baby, format),
    birth && describeRecord(birth, format).detail,
  ];
  return {
    title: 'Child',
    lines: [
      `Age: ${formatAge(baby.birthDate, dateOf(now))}. Sex: ${SEXES[baby.sex].toLowerCase()}.`,
      `Born ${born.filter(Boolean).join(', ')}.${baby.dueDate ? ` Due ${formatFullDate(baby.dueDate)}.` : ''}`,
    ],
  };
};

// An average of 0 means that the family does not log that type, except for poop: a period with wet
// nappies and no poop is a finding.
const isReportable = (figure, average) => average > 0 || (average === 0 && figure === FIGURES.poop);

const averagesSection = (days, { units }) => ({
  title: 'Daily averages',
  head: ['What', 'A day', 'Days counted'],
  rows: AVERAGED.map((name) => [FIGURES[name], dailyAverage(FIGURES[name], days)])
    .filter(([figure, { value }]) => isReportable(figure, value))
    .map(([figure, { value, dayCount }]) => [
      figure.label,
      formatFigure(figure, value, units),
      dayCount,
    ]),
  footnote: 'A day counts if it is over, and something of that kind was logged on it.',
});

const growthSection = (measure, { baby, growth, period, format }) => {
  const { label, quantity } = GROWTH_MEASURES[measure];
  const measurements = growth[measure].filter(({ date }) => date <= period.last);
  if (measurements.length === 0) return { title: label, rows: [] };
  return {
    title: label,
    chart: growthChart({
      measure,
      baby,
      measurements,
      today: period.last,
      units: format.units,
      ...CHART_SIZE,
    }),
    head: ['Date', label, 'Percentile'],
    rows: latestOf(measurements)
      .slice(0, MEASUREMENTS_LISTED)
      .map((one) => [
        `${formatFullDate(one.date)}\n${formatGrowthAge(baby, one)}`,
        `${format.amount(quantity, one.value)}\n${formatChange(measure, one, format)}`,
        one.percentile === null ? '–' : formatRank(one.percentile),
      ]),
    footnote: describeStandard(baby).join(' '),
  };
};

const illnessSections = (days, format) => {
  const entries = days
    .flatMap((day) => day.entries)
    .filter(({ type }) => ILLNESS_TYPES.includes(type));
  const section = (title, isListed, toText) => ({
    title,
    head: ['When', 'What', 'Note'],
    rows: entries
      .filter(isListed)
      .map((entry) => [
        `${formatFullDate(dateOf(entry.startAt))}, ${format.time(entry.startAt)}`,
        toText(entry),
        entry.note ?? '',
      ]),
  });
  const temperature = (tempC) => format.amount('temperature', tempC);
  return [
    section(
      `Fevers, from ${temperature(FEVER_C)}`,
      ({ type, tempC }) => type === 'temperature' && isFever(tempC),
      ({ tempC }) => temperature(tempC),
    ),
    section(
      'Medicines',
      ({ type }) => type === 'medicine',
      (dose) => [dose.medicineName ?? 'Medicine', formatDose(dose)].filter(Boolean).join(', '),
    ),
    section(
      'Symptoms and hospital visits',
      ({ type }) => !['temperature', 'medicine'].includes(type),
      (entry) => describeEntry(entry, format).title,
    ),
  ];
};

/** Takes `{ baby, period, entries, growth, notebook, privatePages, format, now }`. */
export const summarySections = (log) => {
  const { baby, period, entries, notebook, privatePages, format, now } = log;
  const days = summariseDays(entries, { ...period, birthDate: baby.birthDate }, now);
  return [
    childSection(log),
    recordSection('Allergies and conditions', ofSorts(notebook, 'allergy', 'condition'), format),
    {
      title: "The parents' questions",
      lines: upcomingAppointments(notebook, dateOf(now)).flatMap(questionsOf),
    },
    averagesSection(days, format),
    ...Object.keys(GROWTH_MEASURES).map((measure) => growthSection(measure, log)),
    ...illnessSections(days, format),
    recordSection('Vaccines given', ofSorts(notebook, 'vaccine'), format),
    ...(privatePages ? [recordSection("Mother's check-ups", privatePages, format)] : []),
  ];
};
