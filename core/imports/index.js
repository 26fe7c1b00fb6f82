import { Explained } from '../explained.js';
import { createCollector } from './collector.js';
import { findCsv } from './csv/index.js';
import { findPiyoLog } from './piyoLog/index.js';
import { createZone } from './zone.js';

export const MOST_BYTES = 50_000_000;

export const tooLarge = () =>
  new Explained('This file is over 50 MB, which is more than can be imported');

const UNKNOWN =
  'This is not an export that Cradlenote knows. It reads PiyoLog, Huckleberry, Baby Tracker, Glow, Nara, Baby Buddy and its own files, with their column names unchanged';

const notUtf8 = () =>
  new Explained('This file is not UTF-8 text. In a spreadsheet, save it as "CSV UTF-8"');

export const decodeExport = (bytes) => {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw notUtf8();
  }
};

/**
 * Reads another app's export, and writes nothing. Gives:
 *
 * - `source`, and the `child` that the file names, if it does;
 * - `entries`, `diaryDays` and `notebook`, whose ids follow from `babyId` and their content;
 * - `skipped` lines with their reasons, `others` that had no type of ours, and `notices`;
 * - `questions` that the file cannot settle. Until each has its key in `answers`, nothing is read.
 */
export const readExport = (text, options = {}) => {
  const {
    fileName = '',
    timeZone = 'UTC',
    babyId = null,
    answers = {},
    now = Date.now(),
  } = options;
  if (text.length > MOST_BYTES) throw tooLarge();
  if (text.slice(0, 4).includes('\0')) throw notUtf8();
  const tidy = text
    .replace(/^\ufeff/, '')
    .replace(/\r\r?\n?/g, (end) => (end === '\r\r' ? '\n\n' : '\n'));
  const format = findCsv(tidy) ?? findPiyoLog(tidy);
  if (!format) throw new Explained(UNKNOWN);

  const log = createCollector({ format, babyId, answers, now });
  format.read({ log, fileName, zone: createZone(timeZone) });
  return { source: format.source, ...log.finish() };
};
