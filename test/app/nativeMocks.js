import { requireNativeModule } from 'expo';
import { NativeModules } from 'react-native';
import { createKeyStore, createSqlite } from '../support/device.js';

/** The values that the app has passed to the mocked native modules. */
export const nativeState = { notifications: new Map(), keychain: new Map(), widget: {} };

const sqlite = createSqlite();
export const sqliteMock = { openDatabaseAsync: sqlite.open, deleteDatabaseAsync: sqlite.remove };

export const preferences = createKeyStore();
export const keyValueStoreMock = {
  Storage: { getItemAsync: preferences.get, setItemAsync: preferences.set },
};

export const iosWidgetsMock = {
  Widget: class {
    constructor(name) {
      nativeState.widget.name = name;
    }

    updateTimeline([{ props }]) {
      nativeState.widget.content = props;
    }
  },
};

export const mockNativeModule = (name, members) =>
  Object.assign(requireNativeModule(name), members);

const mockNotifications = ({ notifications }) => {
  mockNativeModule('ExpoNotificationScheduler', {
    scheduleNotificationAsync: async (identifier, content, trigger) => {
      notifications.set(identifier, { identifier, content, trigger });
      return identifier;
    },
    cancelScheduledNotificationAsync: async (identifier) => notifications.delete(identifier),
    getAllScheduledNotificationsAsync: async () => [...notifications.values()],
  });
  mockNativeModule('ExpoNotificationPresenter', { getPresentedNotificationsAsync: async () => [] });
  mockNativeModule('ExpoNotificationPermissionsModule', {
    getPermissionsAsync: async () => ({ granted: true }),
  });
  mockNativeModule('ExpoNotificationsEmitter', {
    getLastNotificationResponse: jest.fn(() => null),
    clearLastNotificationResponse: jest.fn(),
  });
};

const mockSecureStore = ({ keychain }) =>
  mockNativeModule('ExpoSecureStore', {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlock',
    getValueWithKeyAsync: async (key) => keychain.get(key)?.value ?? null,
    setValueWithKeyAsync: async (value, key, options) => keychain.set(key, { value, options }),
    deleteValueWithKeyAsync: async (key) => keychain.delete(key),
  });

export const installNativeMocks = () => {
  mockNotifications(nativeState);
  mockSecureStore(nativeState);
  NativeModules.AndroidWidget = {
    getWidgetInfo: async () => [{ widgetId: 1 }],
    drawWidgetById: (content, name) => Object.assign(nativeState.widget, { content, name }),
  };
  for (const pickerName of ['Date', 'Time', 'MaterialDate', 'MaterialTime']) {
    NativeModules[`RNC${pickerName}Picker`] = { open: jest.fn() };
  }
};
