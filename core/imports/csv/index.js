import Papa from 'papaparse';
import { Explained } from '../../explained.js';
import { normaliseText } from '../../text.js';
import { BABY_BUDDY } from '../formats/babyBuddy.js';
import { BABY_TRACKER } from '../formats/babyTracker.js';
import { CRADLENOTE } from '../formats/cradlenote.js';
import { GLOW } from '../formats/glow.js';
import { HUCKLEBERRY } from '../formats/huckleberry.js';
import { NARA } from '../formats/nara.js';
import { LeftOut, simplify } from '../values.js';
import { createRowReader } from './row.js';

/**
 * An app has a `source`, perhaps the columns that name a row's `child`, and its kinds of file by
 * name. A kind has the `columns` by whose beginnings it is known, and `read(row, context)`.
 */
const FORMATS = [CRADLENOTE, NARA, HUCKLEBERRY, GLOW, BABY_BUDDY, BABY_TRACKER].flatMap(
  ({ kinds, ...app }) => Object.entries(kinds).map(([name, kind]) => ({ ...app, ...kind, name })),
);

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_WITHIN = { lines: 30, characters: 50_000 };

const parse = (text, delimiter) => Papa.parse(text, { delimiter, newline: '\n' });

const findHeader = (text) => {
  const lines = text.slice(0, HEADER_WITHIN.characters).split('\n', HEADER_WITHIN.lines);
  for (const [index, line] of lines.entries()) {
    for (const delimiter of DELIMITERS) {
      const names = (parse(line, delimiter).data[0] ?? []).map(simplify);
      const has = (column) => names.some((name) => name.startsWith(column));
      const format = FORMATS.find(({ columns }) => columns.every(has));
      if (format) return { format, delimiter, names, above: lines.slice(0, index + 1) };
    }
  }
  return null;
};

/** The rows under the header, each with its line number, without empty ones or repeated headers. */
const readLines = (text, { delimiter, names, above }) => {
  const { data, errors } = parse(text.slice(above.join('\n').length + 1), delimiter);
  let next = above.length + 1;
  const lines = data.map((cells) => {
    const line = next;
    next += cells.join('').split('\n').length;
    return { line, cells: cells.map((cell) => cell.trim()) };
  });
  // An open quote swallows the rows after it, which would go missing without a word.
  if (errors.length > 0) {
    throw new Explained(
      `Line ${lines[errors[0].row]?.line ?? next} has a quotation mark that is out of place or not closed`,
    );
  }
  const isHeader = (cells) => names.every((name, index) => simplify(cells[index] ?? '') === name);
  return lines.filter(({ cells }) => cells.some(Boolean) && !isHeader(cells));
};

const chooseChild = (log, names) => {
  const children = [
    ...new Map(names.filter(Boolean).map((name) => [normaliseText(name), name])).values(),
  ];
  const options = Object.fromEntries(children.map((child) => [child, child]));
  return children.length > 1 ? log.ask('child', 'Which child is this?', options) : children[0];
};

/** The reader of a CSV file, if it has a header that we know. */
export const findCsv = (text) => {
  const header = findHeader(text);
  if (!header) return null;
  const { format, names } = header;

  const read = (context) => {
    const { log } = context;
    const lines = readLines(text, header);
    const rows = lines.map(createRowReader({ ...context, ...header, lines }));
    const childOf = format.child ?? (() => '');
    const child = chooseChild(log, rows.map(childOf));
    log.nameChild(child);
    const file = { ...context, rows, settled: new Map() };

    for (const row of rows) {
      log.at(row, () => {
        if (row.cells.slice(names.length).some(Boolean))
          throw new LeftOut('It has more cells than the header');
        const own = childOf(row);
        if (own && normaliseText(own) !== normaliseText(child))
          throw new LeftOut(`It is about ${own}`);
        const before = log.count();
        format.read(row, file);
        if (log.count() === before) throw new LeftOut('It holds no value');
      });
    }
  };
  return { ...format, read };
};
