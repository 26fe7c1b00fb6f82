import { growthAge } from '../growth/age.js';
import { DAYS_PER_MONTH, LAST_STANDARD_DAY, growthValue } from '../growth/index.js';
import { GROWTH_MEASURES } from '../growth/measures.js';
import { convert, unitOf } from '../units.js';
import { endsOf, linear, multiplesAround, roundTicks } from './scales.js';
import { area, dots, drawing, label, line, valueAxis } from './shapes.js';

/** The percentiles of WHO's own charts, as standard deviations from the median. */
const Z_OF = { 3: -1.8808, 15: -1.0364, 50: 0, 85: 1.0364, 97: 1.8808 };

const MARGIN = { left: 32, right: 24, top: 26, bottom: 40 };
const MONTH_STEPS = [1, 2, 3, 6];
const MOST_MONTH_TICKS = 8;
const FEWEST_MONTHS = 3;
const CURVE_STEPS = 48;
const LABEL_GAP = 12;
const MOST_LARGE_DOTS = 24;

/** From birth, or the earliest measurement, to a little beyond the oldest age. */
const monthTicks = (ages) => {
  const low = Math.min(0, ...ages) / DAYS_PER_MONTH;
  const high = Math.max(FEWEST_MONTHS, (Math.max(...ages) / DAYS_PER_MONTH) * 1.1);
  const rough = (high - low) / MOST_MONTH_TICKS;
  const step = MONTH_STEPS.find((months) => months >= rough) ?? 12 * Math.ceil(rough / 12);
  return multiplesAround(low, high, step);
};

/** Each percentile's `[ageDays, value]` pairs, closer together early on, where it bends most. */
const percentileCurves = (standard, lastDay) => {
  const end = Math.min(lastDay, LAST_STANDARD_DAY);
  const ages = Array.from({ length: CURVE_STEPS + 1 }, (_, i) => end * (i / CURVE_STEPS) ** 2);
  const curve = (z) => ages.map((ageDays) => [ageDays, growthValue({ ...standard, ageDays, z })]);
  return Object.fromEntries(Object.entries(Z_OF).map(([rank, z]) => [rank, curve(z)]));
};

const drawBands = (curves, place) => {
  const placed = (rank) => curves[rank].map(place);
  const band = (low, high) =>
    area([...placed(low), ...placed(high).reverse()], {
      id: `percentiles-${low}-${high}`,
      fill: 'primary',
      fillOpacity: 0.16,
    });
  const end = (rank) => place(curves[rank].at(-1));
  const hasRoom = (rank) => end(3)[1] - end(rank)[1] >= LABEL_GAP;
  const named = [3, 97, ...(hasRoom(50) ? [50] : []), ...(hasRoom(15) ? [15, 85] : [])];
  return [
    band(3, 97),
    band(15, 85),
    line(placed(50), { stroke: 'primary', strokeDasharray: '2 4' }),
    named.map((rank) => label(rank, [end(rank)[0] + 5, end(rank)[1]], { textAnchor: 'start' })),
  ];
};

const drawMeasurements = (points) => [
  points.length > 1 && line(points, { stroke: 'accent', strokeWidth: 2 }),
  dots(points.slice(-1), 9, { fill: 'accent', fillOpacity: 0.22 }),
  dots(points, points.length > MOST_LARGE_DOTS ? 2 : 4, { id: 'measurements', fill: 'accent' }),
];

/** Measurements over the percentile bands, on an age axis that reaches the child's age `today`. */
export const growthChart = ({ measure, baby, measurements, today, units, width, height }) => {
  const { quantity } = GROWTH_MEASURES[measure];
  const shown = (stored) => convert(quantity, stored, units);
  const plot = { ...MARGIN, right: width - MARGIN.right, bottom: height - MARGIN.bottom };
  const measured = measurements.map(({ ageDays, value }) => [ageDays, value]);

  const months = monthTicks([growthAge(baby, today).ageDays, ...measured.map(([age]) => age)]);
  const x = linear(endsOf(months), [plot.left + 6, plot.right]);
  const curves = percentileCurves({ measure, sex: baby.sex }, months.at(-1) * DAYS_PER_MONTH);

  const values = [...curves[3], ...curves[97], ...measured].map(([, value]) => shown(value));
  const { y, grid } = valueAxis(plot, roundTicks(Math.min(...values), Math.max(...values), 8));
  const place = ([ageDays, value]) => [x(ageDays / DAYS_PER_MONTH), y(shown(value))];

  const age = measurements.every(({ corrected }) => corrected) ? 'Corrected age' : 'Age';
  return drawing({ width, height }, [
    grid,
    label(unitOf(quantity, units).symbol, [plot.left - 6, 7], { textAnchor: 'end' }),
    months.map((month) => label(String(month).replace('-', '−'), [x(month), plot.bottom + 13])),
    label(`${age} in months`, [(plot.left + plot.right) / 2, height - 9]),
    drawBands(curves, place),
    drawMeasurements(measured.map(place)),
  ]);
};
