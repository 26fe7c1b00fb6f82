// Each chart takes `{ days, card, format, now, width }`, where `card` is a row of WEEK_CARDS.
import { FEVER_C, isFever } from '../entryFields.js';
import { formatDay } from '../format.js';
import { RECORD_TYPES } from '../recordTypes.js';
import { toMs } from '../time.js';
import { convert } from '../units.js';
import { temperaturesOf } from '../weekly/figures.js';
import { linear, roundTicks } from './scales.js';
import { STRONG, boxes, dots, drawing, label, line, paint, rule, valueAxis } from './shapes.js';
import { LANES, hourMarks, placeInDay } from './timeBar.js';

const LOWEST_SHOWN_C = 36;

/** A column for each day, named underneath. `draw` adds `dayAt`, which finds a tap's day. */
const createFrame = ({ days, width }, { height = 170, left = 34 } = {}) => {
  const plot = { left, right: width, top: 18, bottom: height - 34 };
  const column = (plot.right - plot.left) / days.length;
  const centre = (index) => plot.left + (index + 0.5) * column;
  const names = days.map(({ date }, index) =>
    ['EEE', 'd'].map((pattern, row) =>
      label(formatDay(date, pattern), [centre(index), plot.bottom + 12 + row * 14]),
    ),
  );
  const draw = (layers) => ({
    ...drawing({ width, height }, [layers, names]),
    dayAt: ({ x }) => days[Math.floor((x - plot.left) / column)],
  });
  return { plot, column, centre, draw };
};

export const barChart = ({ days, card: { series, total }, format: { units }, width }) => {
  const { plot, column, centre, draw } = createFrame({ days, width });
  const shown = (stored) => total.number(stored, units);
  const totals = days.map((day) => shown(total.on(day) ?? 0));
  const { y, grid } = valueAxis(plot, roundTicks(0, Math.max(...totals), 4));
  const upTo = (count, day) =>
    y(shown(series.slice(0, count).reduce((sum, { on }) => sum + on(day), 0)));
  const barWidth = Math.min(36, column * 0.62);

  const bars = series.map((figure, level) => {
    const frames = days.map((day, index) => ({
      x: centre(index) - barWidth / 2,
      y: upTo(level + 1, day),
      width: barWidth,
      height: upTo(level, day) - upTo(level + 1, day),
    }));
    return boxes(
      frames.filter(({ height }) => height > 0),
      3,
      paint(figure),
    );
  });
  const figures = days.map(
    (day, index) =>
      total.on(day) !== null && label(totals[index], [centre(index), y(totals[index]) - 9], STRONG),
  );
  return draw([grid, bars, figures]);
};

/** One dot for each event, piled up. */
export const dotChart = ({ days, card: { series }, width }) => {
  const { plot, column, centre, draw } = createFrame({ days, width });
  const most = Math.max(4, ...series.flatMap(({ on }) => days.map(on)));
  const { y, grid } = valueAxis(plot, roundTicks(0, most, 5));
  const radius = Math.max(1, Math.min(5, (y(0) - y(1)) / 2 - 0.5));
  const piles = series.map((figure, place) => {
    const offset = (place - (series.length - 1) / 2) * Math.min(14, column * 0.36);
    const centres = days.flatMap((day, index) =>
      Array.from({ length: figure.on(day) }, (_, count) => [centre(index) + offset, y(count + 1)]),
    );
    return dots(centres, radius, paint(figure));
  });
  return draw([grid, piles]);
};

export const temperatureChart = ({ days, format, width }) => {
  const { plot, column, centre, draw } = createFrame({ days, width });
  const shown = (tempC) => convert('temperature', tempC, format.units);
  const readings = days.flatMap((day, index) => {
    const x = linear(
      [day.range.from, day.range.to],
      [-0.5, 0.5].map((side) => centre(index) + side * column),
    );
    return temperaturesOf(day).map(({ startAt, tempC }) => ({
      x: Math.min(x(toMs(startAt)), width - 5),
      tempC,
    }));
  });
  const values = [LOWEST_SHOWN_C, FEVER_C + 0.5, ...readings.map(({ tempC }) => tempC)].map(shown);
  const { y, grid } = valueAxis(plot, roundTicks(Math.min(...values), Math.max(...values), 5));
  const points = (some) => some.map(({ x, tempC }) => [x, y(shown(tempC))]);
  const fever = y(shown(FEVER_C));
  return draw([
    grid,
    rule(plot, fever, { stroke: 'health', strokeDasharray: '4 4' }),
    label(`Fever ${format.amount('temperature', FEVER_C)}`, [plot.left + 2, fever - 9], {
      fill: 'health',
      textAnchor: 'start',
    }),
    readings.length > 1 && line(points(readings), { stroke: 'primary', strokeWidth: 2 }),
    dots(points(readings), 3.5, { fill: 'primary' }),
    dots(points(readings.filter(({ tempC }) => isFever(tempC))), 4.5, { fill: 'health' }),
  ]);
};

// Where each lane begins and ends across a day's column.
const LANE_EDGES = [0, 0.5, 0.78, 1];

/** The days' time bars, standing side by side from midnight at the top. */
export const rhythmChart = ({ days, format, now, width }) => {
  const { plot, column, centre, draw } = createFrame({ days, width }, { height: 290, left: 38 });
  const [length, across] = [plot.bottom - plot.top, column - 5];
  const leftOf = (index) => centre(index) - across / 2;
  const blocks = days.flatMap(({ entries, range }, index) =>
    entries.map((entry) => {
      const { lane, colour } = RECORD_TYPES[entry.type];
      const [from, to] = LANE_EDGES.slice(LANES.indexOf(lane));
      const [start, height] = placeInDay(entry, { range, now, length, least: 3 });
      return {
        colour,
        x: leftOf(index) + from * across,
        y: plot.top + start,
        width: (to - from) * across - 1,
        height,
      };
    }),
  );
  return draw([
    boxes(
      days.map((day, index) => ({ x: leftOf(index), y: plot.top, width: across, height: length })),
      4,
      { fill: 'track' },
    ),
    hourMarks(days[0].range, format.hour12).map(({ text }, quarter) =>
      label(text, [plot.left - 3, plot.top + (quarter * length) / 4], { textAnchor: 'end' }),
    ),
    [...new Set(blocks.map(({ colour }) => colour))].map((fill) =>
      boxes(
        blocks.filter(({ colour }) => colour === fill),
        2,
        { fill },
      ),
    ),
  ]);
};
