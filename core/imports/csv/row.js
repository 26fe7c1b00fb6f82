import { MINUTE } from '../../time.js';
import { LeftOut } from '../values.js';
import { createNumberReader } from './numbers.js';
import { createTimeReader } from './times.js';

/** One line of a file. A column is named by its simplified header, or by how that begins. */
class Row {
  constructor({ line, cells }, file) {
    Object.assign(this, { line, cells, file });
  }

  text(column) {
    return this.cells[this.file.indexOf(column)] ?? '';
  }

  /** The rest of a column's header, such as the `ml` of `amountml`. */
  unitOf(column) {
    return this.file.names[this.file.indexOf(column)]?.slice(column.length) ?? '';
  }

  /** A cell such as `135ml` as `[135, 'ml']`. An empty one gives `[null, '']`. */
  quantity(column) {
    return this.file.readQuantity(this.text(column));
  }

  number(column) {
    return this.file.readQuantity(this.text(column), { bare: true })[0];
  }

  /** The moments that a cell can mean: none if it is empty, and two in a repeated hour. */
  moments(column) {
    if (!this.text(column)) return [];
    const { wall, offset } = this.file.readTime(this.text(column));
    this.wall ??= wall;
    return offset === null ? this.file.zone.momentsAt(wall) : [wall - offset];
  }

  time(column) {
    const [moment] = this.moments(column);
    if (!moment) throw new LeftOut('It has no time');
    return moment;
  }

  /** In a repeated hour, the reading that runs forwards, or that comes nearest to `length`. */
  span(startColumn, endColumn, length) {
    const first = { start: this.time(startColumn), end: this.moments(endColumn)[0] };
    const fits = ({ start, end }) =>
      length ? Math.abs(end - start - length) <= MINUTE : end >= start;
    if (!first.end || fits(first)) return first;
    const ends = this.moments(endColumn);
    const readings = this.moments(startColumn).flatMap((start) =>
      ends.map((end) => ({ start, end })),
    );
    return readings.find(fits) ?? first;
  }
}

export const createRowReader = (context) => {
  const { names, zone } = context;
  const indexes = new Map(names.map((name) => [name, names.indexOf(name)]));
  const indexOf = (column) => {
    if (!indexes.has(column))
      indexes.set(
        column,
        names.findIndex((name) => name.startsWith(column)),
      );
    return indexes.get(column);
  };
  const file = {
    names,
    zone,
    indexOf,
    readQuantity: createNumberReader(context),
    readTime: createTimeReader(context),
  };
  return (line) => new Row(line, file);
};
