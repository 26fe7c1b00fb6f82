import { CHOICES } from '../../entryFields.js';
import { CSV_NUMBERS, CSV_TEXTS, asWritten } from '../../exports/csv.js';
import { copiedId } from '../../ids.js';
import { RECORD_TYPES } from '../../recordTypes.js';
import { LONGEST_ENTRY_MS } from '../../spans.js';
import * as shape from '../../validation/shapes.js';
import { addSleep, lookUp, simplify } from '../values.js';

const TYPES_BY_NAME = Object.fromEntries(
  Object.values(RECORD_TYPES).flatMap(({ key, label }) =>
    [key, label].map((name) => [simplify(name), key]),
  ),
);

const timeOf = (row, column) => {
  if (!row.text(column)) return null;
  const inChosenZone = row.time(column);
  const { wall, offset } = row.file.readTime(
    `${row.text(column)} ${row.text(`${column}zone`)}`.trim(),
  );
  return offset === null ? inChosenZone : wall - offset;
};

const valuesOf = (row) => {
  const numbers = Object.entries(CSV_NUMBERS).map(([field, header]) => [
    field,
    row.number(simplify(header)),
  ]);
  const texts = Object.entries(CSV_TEXTS).map(([field, header]) => {
    const text = asWritten(row.text(simplify(header)));
    const choice = Object.keys(CHOICES[field] ?? {}).find(
      (key) => simplify(key) === simplify(text),
    );
    return [field, choice ?? (text || null)];
  });
  return Object.fromEntries([...numbers, ...texts].filter(([, value]) => value !== null));
};

const read = (row, { log }) => {
  const type = lookUp(TYPES_BY_NAME, row.text('type'));
  const [start, end] = [timeOf(row, 'start') ?? row.time('start'), timeOf(row, 'end')];
  const { note, ...values } = valuesOf(row);
  const said = [...Object.values(values), end && `until ${row.text('end')}`]
    .filter((value) => value !== null)
    .join(', ');
  const [id, babyId] = ['id', 'babyid'].map((column) => shape.id.safeParse(row.text(column)).data);
  const isOwn = babyId === log.babyId;

  if (!type) log.other(start, row.text('type'), said, note);
  else if (type === 'sleep' && !end && !isOwn && log.now - start > LONGEST_ENTRY_MS)
    addSleep(log, { start, note });
  else
    log.entry({
      ...values,
      type,
      start,
      end,
      note,
      said,
      id: id && copiedId({ id, babyId }, log.babyId),
    });
};

export const CRADLENOTE = {
  source: 'Cradlenote',
  child: (row) => asWritten(row.text('baby')),
  kinds: { all: { columns: ['start', 'type', 'amountml', 'leftsec', 'rightsec'], read } },
};
