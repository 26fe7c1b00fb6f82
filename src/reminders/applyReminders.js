import { SECOND } from '@cradlenote/core/time.js';

// iOS holds no more than this for one app. Later ones move up as the earlier ones pass.
const MOST_PENDING = 64;

// iOS rounds a time down to its second, and refuses one that has then passed.
const SHORTEST_NOTICE_MS = 2 * SECOND;

/**
 * Makes the device's reminders match `wanted`. One whose time has passed is neither scheduled nor
 * cancelled: Android may be about to deliver it late, or the parent may not have seen it yet.
 */
export const applyReminders = async ({ reminders, clock }, wanted) => {
  const allowed = (await reminders.permission()) === 'granted' ? wanted : [];
  const soonest = clock.now() + SHORTEST_NOTICE_MS;
  const passed = allowed.filter(({ at }) => at < soonest);
  const coming = allowed
    .filter(({ at }) => at >= soonest)
    .sort((a, b) => a.at - b.at)
    .slice(0, MOST_PENDING);

  const keptIds = new Set([...passed, ...coming].map(({ id }) => id));
  for (const id of await reminders.scheduledIds()) {
    if (!keptIds.has(id)) await reminders.cancel({ id });
  }
  for (const { at, ...notice } of coming) await reminders.schedule(new Date(at), notice);
};
