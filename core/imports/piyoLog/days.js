import { hourOf, monthOf, wallTime } from '../dates.js';
import { readTotal } from './totals.js';

export const TITLE = /^[【[]?(?:ぴよログ|piyo日志|piyolog)[】\]-]\s?(.*)$/i;
const SEPARATOR = /^-{10}$/;
const RECORD = /^([01]\d|2[0-3]):([0-5]\d)(?:\s?([ap])m)?\s+(\S.*)$/i;

const DATES = [
  /^(?<year>\d{4})[/年-](?<month>\d\d?)[/月-](?<day>\d\d?)日?\s?(?:[(（].{1,3}[)）]|周.)?$/,
  /^[a-z]{3,9}, (?<month>[a-z]{3,9})\.? (?<day>\d\d?), (?<year>\d{4})$/i,
  /^[a-z]{3,9},? (?<day>\d\d?) (?<month>[a-z]{3,9})\.?,? (?<year>\d{4})$/i,
];

const midnightOf = (text) => {
  const { year, month, day } = DATES.map((date) => text.match(date)?.groups).find(Boolean) ?? {};
  return year && wallTime([year, monthOf(month), day]);
};

const addToDay = (day, text, line) => {
  const record = text.match(RECORD);
  const total = day.part !== 'diary' && !record && readTotal(text);
  if (total) {
    day.part = 'totals';
    Object.assign(day.totals, total);
  } else if (day.part !== 'records') {
    if (text || day.diary.length > 0) Object.assign(day, { part: 'diary' }).diary.push(text);
  } else if (record) {
    const [, hour, minute, half, words] = record;
    const wall = day.wall + (hourOf(hour, half) * 60 + Number(minute)) * 60_000;
    day.records.push({ line, wall, words, more: [] });
  } else if (day.records.length > 0) day.records.at(-1).more.push(text);
  else if (text) day.heading.push({ line, text });
};

/**
 * Splits an export into days, each with the `wall` time of its midnight, its `heading` lines, its
 * `records`, its printed `totals` and its `diary` lines. Text outside any day is `stray`.
 */
export const splitDays = (text) => {
  const days = [];
  const stray = [];
  let day = null;
  // A diary can start with a date, so only one that follows a title or a separator begins a day.
  let isAtBreak = true;

  for (const [index, raw] of text.split('\n').entries()) {
    const title = raw.trim().match(TITLE);
    const words = (title?.[1] ?? raw).trim();
    const wall = (isAtBreak || title) && midnightOf(words);
    if (wall) {
      day = {
        line: index + 1,
        wall,
        part: 'records',
        heading: [],
        records: [],
        totals: {},
        diary: [],
      };
      days.push(day);
      isAtBreak = false;
    } else if (title || SEPARATOR.test(words)) isAtBreak = true;
    else if (words || !isAtBreak) {
      // Unless a parent drew the line in a diary, a day begins here whose date cannot be read.
      if (isAtBreak && (day?.part !== 'diary' || /\d{4}/.test(words))) day = null;
      isAtBreak = false;
      if (day) addToDay(day, words, index + 1);
      else if (words) stray.push({ line: index + 1, text: words });
    }
  }
  return { days, stray };
};
