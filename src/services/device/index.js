import Constants from 'expo-constants';
import { requestCameraPermissionsAsync } from 'expo-image-picker';
import { openSettings, sendIntent } from 'expo-linking';
import * as SecureStore from 'expo-secure-store';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { Storage } from 'expo-sqlite/kv-store';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance, Platform } from 'react-native';
import { createServerLink } from '../../api/server.js';
import { createPortableServices } from '../portable.js';
import DateTimePicker from './DateTimePicker.js';
import { files } from './files.js';
import { links } from './links.js';
import { createReminders } from './reminders.js';
import { printing, sharing } from './sharing.js';
import { createHomeWidget } from './widget.js';

// The default keychain class is unreadable while iOS is locked, which is when background sync runs.
const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

const secrets = {
  get: (key) => SecureStore.getItemAsync(key, KEYCHAIN_OPTIONS),
  set: (key, value) => SecureStore.setItemAsync(key, value, KEYCHAIN_OPTIONS),
  remove: (key) => SecureStore.deleteItemAsync(key, KEYCHAIN_OPTIONS),
};

const preferences = {
  get: (key) => Storage.getItemAsync(key),
  set: (key, value) => Storage.setItemAsync(key, value),
};

const appearance = {
  /** Applies `theme` to native UI such as the keyboard and the date picker. */
  apply: (theme, backgroundColor) => {
    Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
    return setBackgroundColorAsync(backgroundColor);
  },
};

// The source "gallery" uses the system photo picker, which requires no permission.
const photoPermission = {
  request: async (source) =>
    source === 'gallery' || (await requestCameraPermissionsAsync()).granted,
};

const systemSettings = {
  open: () => openSettings(),
  openAlarms: Platform.select({
    android: () =>
      sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM').catch(() => openSettings()),
  }),
};

/** Creates the native implementation of every service, with the server at `apiUrl`. */
export const createDeviceServices = (apiUrl) => {
  if (!apiUrl) throw new Error('apiUrl is empty: set EXPO_PUBLIC_API_URL at build time');
  preventAutoHideAsync();
  return {
    ...createPortableServices(),
    server: createServerLink(apiUrl),
    version: Constants.expoConfig.version,
    reminders: createReminders(),
    widget: createHomeWidget(),
    splash: { hide },
    secrets,
    preferences,
    appearance,
    photoPermission,
    systemSettings,
    files,
    links,
    sharing,
    printing,
    DateTimePicker,
  };
};
