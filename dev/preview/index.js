import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { enableScreens } from 'react-native-screens';
import App from '../../App.js';
import { version } from '../../package.json';
import { createServerLink } from '../../src/api/server.js';
import { createPortableServices } from '../../src/services/portable.js';
import { createStore } from '../../src/store/index.js';
import { createLogbook } from '../../src/sync/logbook.js';
import DateTimePicker from './DateTimePicker.js';
import { createFiles } from './files.js';
import { createLinks } from './links.js';
import { openPhoneSettings, requestPermission } from './permissions.js';
import { createPrinting } from './printing.js';
import { createReminders } from './reminders.js';
import { createSharing } from './sharing.js';
import { createKeyStore, stored } from './storage.js';

// Detaches inactive screens, which is the default on iOS and Android.
enableScreens();

const links = createLinks();
const portableServices = createPortableServices();

// expo-localization reports no hour cycle in Chromium.
const { hour12 } = new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions();

// The browser's SQLite has no shared memory, so it supports WAL only with an exclusive lock.
const openDatabase = async (name) => {
  const connection = await portableServices.sqlite.open(name);
  await connection.execAsync('PRAGMA locking_mode = EXCLUSIVE');
  return connection;
};

const services = {
  ...portableServices,
  sqlite: { ...portableServices.sqlite, open: openDatabase },
  locale: { ...portableServices.locale, hour12: () => hour12 },
  // The server of this page sets it, so that one build serves any API.
  server: createServerLink(window.apiUrl),
  version,
  secrets: createKeyStore('secrets'),
  preferences: createKeyStore('preferences'),
  links,
  reminders: createReminders({ links }),
  files: createFiles(),
  sharing: createSharing(),
  printing: createPrinting(),
  photoPermission: {
    request: async (source) =>
      source === 'gallery' || (await requestPermission('camera')) === 'granted',
  },
  systemSettings: { open: openPhoneSettings },
  widget: { update: async (snapshot) => stored('widget').set(snapshot) },
  splash: { hide: async () => {} },
  appearance: {
    apply: async (theme, backgroundColor) => {
      const colorScheme = theme === 'system' ? 'light dark' : theme;
      Object.assign(document.documentElement.style, { colorScheme, backgroundColor });
    },
  },
  DateTimePicker,
};

const store = createStore({ services, logbook: createLogbook(services) });

const Preview = () => <App services={services} store={store} />;

registerRootComponent(Preview);
