import { useEffect, useState } from 'react';
import { useServices } from '../context/ServicesContext.js';

/** Whether notifications are allowed, read again when the parent is back from the settings. */
export const useReminderPermission = () => {
  const { reminders, foreground } = useServices();
  const [permission, setPermission] = useState(null);

  useEffect(() => {
    const read = () => reminders.permission().then(setPermission);
    read();
    return foreground.subscribe(read);
  }, [reminders, foreground]);

  return { permission, ask: () => reminders.requestPermission().then(setPermission) };
};
