import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

const CHANNEL_ID = 'reminders';

const FOREGROUND_BEHAVIOUR = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: true,
  shouldSetBadge: false,
};

// Android 13 and later show the permission prompt only after a channel exists.
const ensureChannel = async () => {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Reminders',
    importance: Notifications.AndroidImportance.HIGH,
  });
};

/** Implements the Reminders interface. Scheduling an existing `id` replaces that notification. */
export const createReminders = () => {
  Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOUR });
  return {
    schedule: async (at, { id = 'feed', title = 'Time for a feed?', body, url } = {}) => {
      await ensureChannel();
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, data: { url }, sound: true },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: at,
          channelId: CHANNEL_ID,
        },
      });
    },

    /** Also dismisses the notification `id` if it has already been presented. */
    cancel: async ({ id = 'feed' } = {}) => {
      await Notifications.cancelScheduledNotificationAsync(id);
      await Notifications.dismissNotificationAsync(id);
    },

    scheduledIds: async () => {
      const scheduled = await Notifications.getAllScheduledNotificationsAsync();
      const presented = await Notifications.getPresentedNotificationsAsync();
      const requests = [...scheduled, ...presented.map(({ request }) => request)];
      return requests.map(({ identifier }) => identifier);
    },

    // Android reports the status "denied" before the first prompt, so `canAskAgain` is used instead.
    permission: async () => {
      const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
      if (granted) return 'granted';
      return canAskAgain ? 'undetermined' : 'denied';
    },

    requestPermission: async () => {
      await ensureChannel();
      const { granted } = await Notifications.requestPermissionsAsync({
        ios: { allowAlert: true, allowSound: true },
      });
      return granted ? 'granted' : 'denied';
    },
  };
};
