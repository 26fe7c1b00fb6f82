// A chart is a drawing: `{ width, height, shapes }`. A shape is an SVG element as plain data, whose
// `fill` and `stroke` name roles of the palette, so that a screen and a page draw the same chart.
import { endsOf, linear } from './scales.js';

const LABEL_SIZE = 12;

const tidy = (number) => Math.round(number * 10) / 10;

const through = (points) => `M${points.map(([x, y]) => `${tidy(x)} ${tidy(y)}`).join('L')}`;

/** A second series is drawn hollow, so that colour is not the only thing that tells it apart. */
export const paint = ({ colour, hollow }) =>
  hollow ? { fill: colour, fillOpacity: 0.25, stroke: colour, strokeWidth: 1 } : { fill: colour };

export const line = (points, style) => ({
  tag: 'path',
  d: through(points),
  strokeLinejoin: 'round',
  strokeLinecap: 'round',
  ...style,
});

export const area = (points, style) => ({ tag: 'path', d: `${through(points)}Z`, ...style });

/** Many marks of one style make one path, which is far cheaper to draw than an element each. */
const marks = (items, toPath, style) =>
  items.length > 0 && { tag: 'path', d: items.map(toPath).join(''), ...style };

export const dots = (centres, radius, style) => {
  const half = (across) => `a${radius} ${radius} 0 0 1 0 ${across}`;
  const ring = `m0 ${-radius}${half(2 * radius)}${half(-2 * radius)}`;
  return marks(centres, (centre) => `${through([centre])}${ring}`, style);
};

const roundedBox = ({ x, y, width, height }, radius) => {
  const r = tidy(Math.min(radius, width / 2, height / 2));
  const [across, down] = [tidy(width - 2 * r), tidy(height - 2 * r)];
  const corner = (dx, dy) => `a${r} ${r} 0 0 1 ${dx} ${dy}`;
  const sides = [`h${across}`, `v${down}`, `h${-across}`, `v${-down}`];
  const corners = [corner(r, r), corner(-r, r), corner(-r, -r), corner(r, -r)];
  return `${through([[x + r, y]])}${sides.map((side, index) => side + corners[index]).join('')}Z`;
};

export const boxes = (frames, radius, style) =>
  marks(frames, (frame) => roundedBox(frame, radius), style);

/** Text whose middle is at the height `y`. */
export const label = (text, [x, y], style) => ({
  tag: 'text',
  text: String(text),
  x: tidy(x),
  y: tidy(y + LABEL_SIZE / 3),
  fontSize: LABEL_SIZE,
  textAnchor: 'middle',
  fill: 'muted',
  ...style,
});

export const STRONG = { fill: 'text', fontWeight: 'bold' };

/** A line across the plot at the height `y`. */
export const rule = ({ left, right }, y, style) =>
  line(
    [left, right].map((x) => [x, y]),
    { stroke: 'divider', ...style },
  );

/** A labelled rule at each tick, the first at the foot, and the scale `y` that they set. */
export const valueAxis = (plot, ticks, toText = String) => {
  const y = linear(endsOf(ticks), [plot.bottom, plot.top]);
  const grid = ticks.map((tick) => [
    rule(plot, y(tick)),
    label(toText(tick), [plot.left - 6, y(tick)], { textAnchor: 'end' }),
  ]);
  return { y, grid };
};

/** `layers` are shapes from back to front, nested at will. A false one is left out. */
export const drawing = ({ width, height }, layers) => ({
  width,
  height,
  shapes: layers.flat(Infinity).filter(Boolean),
});

/** A shape's SVG attributes in the colours of `palette`. */
export const attributesOf = ({ tag, text, fill, stroke, ...rest }, palette) => ({
  ...rest,
  fill: fill ? palette[fill] : 'none',
  stroke: stroke ? palette[stroke] : 'none',
});
