import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';
import {
  addNotificationResponseReceivedListener,
  clearLastNotificationResponse,
  getLastNotificationResponse,
} from 'expo-notifications';

// The native modules cache the latest URL. Each is cleared once read, so a reload does not reopen it.
const consumeLinkingUrl = (url) => {
  clearInitialURL();
  return url;
};

const consumeNotificationUrl = (response) => {
  clearLastNotificationResponse();
  return response?.notification.request.content.data?.url;
};

/** Deep links from widgets and from tapped notifications. */
export const links = {
  // Not getInitialURL, which returns a stale intent when Android recreates a killed activity.
  initialUrl: async () =>
    consumeNotificationUrl(getLastNotificationResponse()) ?? consumeLinkingUrl(getLinkingURL()),

  subscribe: (listener) => {
    const subscriptions = [
      addEventListener('url', ({ url }) => listener(consumeLinkingUrl(url))),
      addNotificationResponseReceivedListener((response) =>
        listener(consumeNotificationUrl(response)),
      ),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
