import { CHOICES, MEASURES, isFever } from './entryFields.js';
import { formatDuration } from './format.js';
import { RECORD_TYPES } from './recordTypes.js';
import { isOpenSleep, nursingSeconds } from './spans.js';
import { SECOND, toMs } from './time.js';

const list = (parts) => parts.filter(Boolean).join(', ');

const formatSeconds = (seconds) =>
  seconds < 60 ? `${seconds} s` : formatDuration(seconds * SECOND);

/** `2.5 ml`, `1 drop`, or nothing when no dose was noted. */
export const formatDose = ({ doseAmount, doseUnit }) => {
  if (!doseAmount) return '';
  const unit = CHOICES.doseUnit[doseUnit] ?? '';
  return `${doseAmount} ${doseAmount === 1 ? unit.replace(/s$/, '') : unit}`.trim();
};

const measured = (entry, format) => {
  const field = RECORD_TYPES[entry.type].fields.find((name) => MEASURES[name] && entry[name]);
  return field && format.amount(MEASURES[field].quantity, entry[field]);
};

/** An entry in words, such as `Sleep`, `1 h 36 min` and `until 13:24`. Its note is left out. */
export const describeEntry = (entry, format) => {
  const { label } = RECORD_TYPES[entry.type];
  const nursed = nursingSeconds(entry);
  const value = list([
    measured(entry, format),
    nursed > 0 && formatSeconds(nursed),
    !nursed && entry.endAt && formatDuration(toMs(entry.endAt) - toMs(entry.startAt)),
    entry.medicineName,
    formatDose(entry),
  ]);
  const detail = list([
    entry.sideLeftSec && `left ${formatSeconds(entry.sideLeftSec)}`,
    entry.sideRightSec && `right ${formatSeconds(entry.sideRightSec)}`,
    !nursed && entry.lastSide && `${entry.lastSide} side`,
    !nursed && entry.endAt && `until ${format.time(entry.endAt)}`,
    isOpenSleep(entry) && 'still asleep',
    entry.stoolAmount,
    entry.stoolTexture,
    entry.stoolColour,
  ]);
  const fever = entry.type === 'temperature' && isFever(entry.tempC);
  return { label, value, title: list([label, value]), detail, fever };
};
