import { addEventListener, getInitialURL } from 'expo-linking';
import {
  addNotificationResponseReceivedListener,
  clearLastNotificationResponse,
  getLastNotificationResponse,
} from 'expo-notifications';

/** Returns the URL in `response`, and clears it so that the next launch does not reopen it. */
const consumeNotificationUrl = (response) => {
  clearLastNotificationResponse();
  return response?.notification.request.content.data?.url;
};

/** Deep links from widgets and from tapped notifications. */
export const links = {
  initialUrl: async () => consumeNotificationUrl(getLastNotificationResponse()) ?? getInitialURL(),
  subscribe: (listener) => {
    const subscriptions = [
      addEventListener('url', ({ url }) => listener(url)),
      addNotificationResponseReceivedListener((response) =>
        listener(consumeNotificationUrl(response)),
      ),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
