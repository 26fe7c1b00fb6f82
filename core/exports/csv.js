import { formatISO } from 'date-fns/formatISO';
import Papa from 'papaparse';
import { RECORD_TYPES } from '../recordTypes.js';

/** The header of each field's column. Values are in the stored units, so that they read back whole. */
export const CSV_NUMBERS = {
  amountMl: 'Amount (ml)',
  sideLeftSec: 'Left (sec)',
  sideRightSec: 'Right (sec)',
  tempC: 'Temperature (°C)',
  weightKg: 'Weight (kg)',
  heightCm: 'Height (cm)',
  headCm: 'Head (cm)',
  minGapMin: 'Minimum gap (min)',
  doseAmount: 'Dose',
};

export const CSV_TEXTS = {
  doseUnit: 'Dose unit',
  medicineName: 'Medicine',
  medicineCode: 'RxNorm code',
  lastSide: 'Last side',
  stoolColour: 'Poop colour',
  stoolTexture: 'Poop texture',
  stoolAmount: 'Poop amount',
  note: 'Note',
};

const HEADERS = { ...CSV_NUMBERS, ...CSV_TEXTS };

// A spreadsheet would run such a cell, so it gets an apostrophe, which reading takes off again.
const FORMULA = /^'*[=+\-@\t\r]/;

export const asWritten = (cell) =>
  cell.startsWith("'") && FORMULA.test(cell) ? cell.slice(1) : cell;

const toLines = (rows) => `${Papa.unparse(rows, { escapeFormulae: FORMULA })}\r\n`;

/** The byte order mark tells a spreadsheet that the file is UTF-8. */
export const csvHeader = () =>
  `\ufeff${toLines([['Start', 'End', 'Type', ...Object.values(HEADERS), 'Logged by', 'Baby', 'Start zone', 'End zone', 'Id', 'Baby id']])}`;

/** A spreadsheet reads a time only without its zone, so that has a column of its own. */
const localTime = (instant) => {
  if (!instant) return [];
  const iso = formatISO(instant);
  return [iso.slice(0, 19).replace('T', ' '), `UTC${iso.slice(19).replace('Z', '')}`];
};

export const csvLines = (entries, { baby, nameOf }) =>
  toLines(
    entries.map((entry) => {
      const [[start, startZone], [end, endZone]] = [entry.startAt, entry.endAt].map(localTime);
      const values = Object.keys(HEADERS).map((field) => entry[field]);
      return [
        start,
        end,
        RECORD_TYPES[entry.type].label,
        ...values,
        nameOf(entry.createdBy),
        baby.name,
        startZone,
        endZone,
        entry.id,
        baby.id,
      ];
    }),
  );
