// A timer holds moments and not a count, so it runs on while the app is closed. Idle, it is null.
import { LONGEST_ENTRY_MS } from './spans.js';
import { HOUR, SECOND, toInstant, toMs } from './time.js';

export const SHORTEST_NURSING_SEC = 10;
const FORGOTTEN_AFTER_MS = 3 * HOUR;

export const otherSide = (side) => (side === 'left' ? 'right' : 'left');

export const isRunning = (timer) => Boolean(timer?.runningSince);

/** Adds the running side's time to its total, and freezes it. */
export const pauseTimer = (timer, now) => {
  if (!isRunning(timer)) return timer;
  const { side, runningSince, accumulatedMs } = timer;
  const total = accumulatedMs[side] + Math.max(0, now - runningSince);
  return { ...timer, runningSince: null, accumulatedMs: { ...accumulatedMs, [side]: total } };
};

/**
 * Starts, resumes or switches to `side`. A new timer takes its initial values from the entry fields
 * in `draft`, and fixes `entryId`, which makes Finish idempotent.
 */
export const runSide = (timer, side, { now, entryId, draft = {} }) => ({
  entryId,
  startAt: draft.startAt ?? toInstant(now),
  note: draft.note ?? null,
  accumulatedMs: {
    left: (draft.sideLeftSec ?? 0) * SECOND,
    right: (draft.sideRightSec ?? 0) * SECOND,
  },
  askAt: now + FORGOTTEN_AFTER_MS,
  ...pauseTimer(timer, now),
  side,
  runningSince: now,
});

/** Whole seconds, as `{ left, right, total }`. */
export const elapsedSeconds = (timer, now) => {
  const on = (side) => Math.floor((pauseTimer(timer, now)?.accumulatedMs[side] ?? 0) / SECOND);
  return { left: on('left'), right: on('right'), total: on('left') + on('right') };
};

export const seemsForgotten = (timer, now) => Boolean(timer) && now >= timer.askAt;

export const keepTiming = (timer, now) => timer && { ...timer, askAt: now + FORGOTTEN_AFTER_MS };

/** The entry that Finish makes, or null if the session is too short to keep. */
export const timedEntry = (timer, now) => {
  const { left, right, total } = elapsedSeconds(timer, now);
  if (total < SHORTEST_NURSING_SEC) return null;
  const capped = (seconds) => Math.min(seconds, LONGEST_ENTRY_MS / SECOND);
  return {
    id: timer.entryId,
    type: 'nursing',
    startAt: toInstant(Math.min(now, toMs(timer.startAt))),
    sideLeftSec: capped(left),
    sideRightSec: capped(right),
    lastSide: timer.side,
    note: timer.note,
  };
};

/** `08:12`, or `1:08:12` from an hour on. */
export const formatStopwatch = (seconds) => {
  const pad = (count) => String(Math.floor(count) % 60).padStart(2, '0');
  const hours = Math.floor(seconds / 3600);
  return `${hours > 0 ? `${hours}:` : ''}${pad(seconds / 60)}:${pad(seconds)}`;
};

export const describeTimer = (timer, now) => {
  const state = isRunning(timer) ? `on the ${timer.side}` : 'paused';
  return `Nursing ${state}, ${formatStopwatch(elapsedSeconds(timer, now).total)}`;
};
