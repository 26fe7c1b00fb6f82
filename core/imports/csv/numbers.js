import { LeftOut, quoted } from '../values.js';

const QUANTITY = /^(\d[\d.,]{0,20}|[.,]\d{1,20})\s?(\D{0,20})$/;
// `1,250` and `1.250` can be either a thousand or a little over one.
const EITHER = /^[1-9]\d{0,2}([.,])\d{3}$/;

const matchQuantity = (cell) =>
  cell
    .normalize('NFKC')
    .replace(/(\d)[\s'’](?=\d{3})/g, '$1')
    .match(QUANTITY);

/** Gives `read(cell)`. Whether a comma is a decimal mark is settled once, from the whole file. */
export const createNumberReader = ({ lines, delimiter, log }) => {
  let decimalMark = null;

  const settleMark = (example) => {
    const marks = new Set();
    for (const cell of lines.flatMap(({ cells }) => cells)) {
      const digits = matchQuantity(cell)?.[1] ?? '';
      if (/^\d*[.,]\d+$/.test(digits) && !EITHER.test(digits)) marks.add(digits.match(/[.,]/)[0]);
    }
    if (marks.size === 1) return [...marks][0];
    if (marks.size === 0 && delimiter === ',') return '.';
    return log.ask('decimalMark', `What marks the decimals in ${quoted(example)}, if anything?`, {
      '.': 'A point: 1.5',
      ',': 'A comma: 1,5',
    });
  };

  const markOf = (digits, unit) => {
    if (!EITHER.test(digits)) return digits.lastIndexOf(',') > digits.lastIndexOf('.') ? ',' : '.';
    // A spreadsheet leaves a cell with a unit as the app wrote it.
    if (unit && digits.includes('.')) return '.';
    return (decimalMark ??= settleMark(digits));
  };

  return (cell, { bare = false } = {}) => {
    if (!cell) return [null, ''];
    const [, digits = 'none', unit = ''] = matchQuantity(cell) ?? [];
    const plain =
      markOf(digits, unit) === ','
        ? digits.replaceAll('.', '').replace(',', '.')
        : digits.replaceAll(',', '');
    if (Number.isNaN(Number(plain)) || (bare && unit))
      throw new LeftOut(`${quoted(cell)} is not a number`);
    return [Number(plain), unit];
  };
};
