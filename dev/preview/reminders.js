import { SECOND, toMs } from '@cradlenote/core/time.js';
import { permission, requestPermission } from './permissions.js';
import { stored } from './storage.js';
import { showSystemDialog } from './systemDialog.js';

const scheduled = stored('reminders', []);

const allBut = (id) => scheduled.get().filter((reminder) => reminder.id !== id);

/** A reminder comes down from the top of the page when it is due, and Open follows its link. */
export const createReminders = ({ links }) => {
  const deliver = async ({ id, title, body, url }) => {
    scheduled.set(allBut(id));
    if (permission('notifications') !== 'granted') return;
    const choice = await showSystemDialog({ title, content: [body], buttons: ['Dismiss', 'Open'] });
    if (choice === 'Open' && url) links.open(url);
  };

  setInterval(() => {
    const due = scheduled.get().filter(({ at }) => toMs(at) <= Date.now());
    due.forEach(deliver);
  }, SECOND);

  return {
    schedule: async (at, { id = 'feed', title = 'Cradlenote', body = '', url } = {}) =>
      scheduled.set([...allBut(id), { id, at, title, body, url }]),
    cancel: async ({ id = 'feed' } = {}) => scheduled.set(allBut(id)),
    scheduledIds: async () => scheduled.get().map(({ id }) => id),
    permission: async () => permission('notifications'),
    requestPermission: () => requestPermission('notifications'),
  };
};
