import NetInfo from '@react-native-community/netinfo';
import { getCalendars, getLocales } from 'expo-localization';
import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { AppState } from 'react-native';

/** The device services whose libraries run wherever the app does. */
export const createPortableServices = () => {
  // NetInfo would otherwise call a third party to learn whether the internet answers.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    clock: { now: () => Date.now() },
    sqlite: { open: openDatabaseAsync, remove: deleteDatabaseAsync },
    network: {
      subscribe: (listener) =>
        NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
    },
    foreground: {
      subscribe: (listener) => {
        const subscription = AppState.addEventListener('change', (state) =>
          listener(state === 'active'),
        );
        return () => subscription.remove();
      },
    },
    locale: {
      region: () => getLocales()[0].regionCode,
      launchTimeZone: getCalendars()[0].timeZone,
      timeZone: () => getCalendars()[0].timeZone,
      hour12: () => getCalendars()[0].uses24hourClock === false,
    },
  };
};
