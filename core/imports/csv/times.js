import { Explained } from '../../explained.js';
import { normaliseText } from '../../text.js';
import { DAY, MINUTE, SECOND } from '../../time.js';
import { hourOf, monthOf, wallTime } from '../dates.js';
import { LeftOut, quoted } from '../values.js';

const PART = '(\\d{1,4}|[a-z]{3,9})';
const DATE = `(?:(?:mon|tue|wed|thu|fri|sat|sun)[a-z]{0,6},? )?${PART}([-/. ]{1,2})${PART}[-/., ]{1,2}(\\d{1,4})`;
const CLOCK = '(\\d\\d?)[:.](\\d\\d)(?::(\\d\\d)(?:\\.\\d{1,9})?)? ?(?:([ap])\\.?m\\.?)?';
const OFFSET = ' ?(?:(z|utc)|(?:utc)?([+-])(\\d\\d):?(\\d\\d))';
const TIME = new RegExp(`^${DATE}(?:(?:,? |t)${CLOCK}(?:${OFFSET})?)?$`);

const matchTime = (cell) =>
  cell.length < 60 && normaliseText(cell).replace(/\s+/g, ' ').match(TIME);

// A spreadsheet cell without a date format holds days since SERIAL_EPOCH. This covers 2009 to 2064.
const SERIAL_DATE = /^[45]\d{4}([.,]\d{1,15})?$/;
const SERIAL_EPOCH = Date.UTC(1899, 11, 30);

const parseSerialDate = (cell, isDateColumn) => {
  const dayCount = Number(cell.replace(',', '.'));
  // A whole number is noon in a "date" column, like any date alone, and midnight in a time column.
  if (/^\d+$/.test(cell) && isDateColumn) return SERIAL_EPOCH + (dayCount + 0.5) * DAY;
  return SERIAL_EPOCH + Math.round((dayCount * DAY) / SECOND) * SECOND;
};

const NUMBERED_DAY = /^(\d\d?)[-/.](\d\d?)[-/.]\d/;

/** Gives `read(cell)`, which gives `{ wall, offset }`. Day or month first is settled for the file. */
export const createTimeReader = ({ lines, log, format, names }) => {
  const isDateColumn = names.includes('date');
  let order = null;

  const settleOrder = (example, separator) => {
    const days = lines.map(({ cells }) =>
      cells.find((cell) => NUMBERED_DAY.test(cell))?.match(NUMBERED_DAY),
    );
    const [dayFirst, monthFirst] = [1, 2].map(
      (part) => days.find((day) => day?.[part] > 12)?.input,
    );
    if (dayFirst && monthFirst) {
      throw new Explained(
        `The dates are in two orders: ${quoted(dayFirst)} and ${quoted(monthFirst)}. Export the file again`,
      );
    }
    if (dayFirst || monthFirst) return dayFirst ? 'day' : 'month';
    if (separator === '.') return 'day';
    if (format.monthFirst?.test(example)) return 'month';
    return log.ask('dateOrder', `Which comes first in ${quoted(example)}?`, {
      day: 'The day',
      month: 'The month',
    });
  };

  const dateOf = (cell, [first, separator, second, third]) => {
    if (/^\d{4}$/.test(first)) return [first, second, third];
    const isNumbered = /^\d+$/.test(first + second) && Number(first) !== Number(second);
    const isDayFirst = isNumbered
      ? (order ??= settleOrder(cell, separator)) === 'day'
      : /\d/.test(first);
    const year = third.length === 2 ? `20${third}` : third;
    return isDayFirst ? [year, second, first] : [year, first, second];
  };

  return (cell) => {
    if (SERIAL_DATE.test(cell)) return { wall: parseSerialDate(cell, isDateColumn), offset: null };
    const parts = matchTime(cell);
    const unreadable = () => new LeftOut(`${quoted(cell)} is not a date and time that can be read`);
    if (!parts) throw unreadable();
    const [year, month, day] = dateOf(cell, parts.slice(1, 5));
    // A date alone means noon, which stays on its day in any nearby zone.
    const [hour = 12, minute = 0, second = 0, half, utc, sign, hours, minutes] = parts.slice(5);
    const wall = wallTime([year, monthOf(month), day, hourOf(hour, half), minute, second]);
    if (wall === null) throw unreadable();
    const offset = sign ? Number(`${sign}1`) * (hours * 60 + Number(minutes)) * MINUTE : null;
    return { wall, offset: utc ? 0 : offset };
  };
};
