import { NativeModules } from 'react-native';
import { createKeyStore, createSqlite } from '../support/device.js';

/** The values that the app has passed to the mocked native modules. */
export const nativeState = { notifications: new Map(), keychain: new Map(), widget: {} };
const { notifications, keychain, widget } = nativeState;

const sqlite = createSqlite();
export const sqliteMock = { openDatabaseAsync: sqlite.open, deleteDatabaseAsync: sqlite.remove };

export const preferences = createKeyStore();
export const keyValueStoreMock = {
  Storage: { getItemAsync: preferences.get, setItemAsync: preferences.set },
};

class IosWidgetMock {
  constructor(name) {
    widget.name = name;
  }

  updateTimeline([{ props }]) {
    widget.content = props;
  }
}

/** Members that override jest-expo's default mocks, by native module name. */
export const expoModuleMocks = {
  ExpoWidgets: { Widget: IosWidgetMock },
  ExpoLinking: { getLinkingURL: jest.fn(() => null) },
  ExpoLocalization: { getCalendars: jest.fn(() => [{ timeZone: 'Europe/London' }]) },
  ExpoBackgroundTask: { getStatusAsync: async () => 2, registerTaskAsync: jest.fn() },
  ExpoNotificationChannelManager: { setNotificationChannelAsync: jest.fn() },
  ExpoNotificationChannelGroupManager: {},
  ExpoTopicSubscriptionModule: {},
  ExpoNotificationPresenter: { getPresentedNotificationsAsync: async () => [] },
  ExpoNotificationPermissionsModule: {
    getPermissionsAsync: jest.fn(async () => ({ granted: true })),
  },
  ExpoNotificationsEmitter: {
    getLastNotificationResponse: jest.fn(() => null),
    clearLastNotificationResponse: jest.fn(),
  },
  ExpoNotificationScheduler: {
    scheduleNotificationAsync: async (identifier, content, trigger) => {
      notifications.set(identifier, { identifier, content, trigger });
      return identifier;
    },
    cancelScheduledNotificationAsync: async (identifier) => notifications.delete(identifier),
    getAllScheduledNotificationsAsync: async () => [...notifications.values()],
  },
  ExpoSecureStore: {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlock',
    getValueWithKeyAsync: async (key) => keychain.get(key)?.value ?? null,
    setValueWithKeyAsync: async (value, key, options) => keychain.set(key, { value, options }),
    deleteValueWithKeyAsync: async (key) => keychain.delete(key),
  },
};

const installExpoModuleMocks = () => {
  const modulesCore = jest.requireMock('expo-modules-core');
  const { NativeModule, requireNativeModule, requireOptionalNativeModule } = modulesCore;
  modulesCore.requireNativeModule = (name) => {
    // Libraries disable features when this module exists, as it does only inside Expo Go.
    if (name === 'ExpoGo') return null;
    if (!expoModuleMocks[name]) return requireNativeModule(name);
    const defaultMock = requireOptionalNativeModule(name) ?? new NativeModule();
    return Object.assign(defaultMock, expoModuleMocks[name]);
  };
};

export const installNativeMocks = () => {
  installExpoModuleMocks();
  NativeModules.AndroidWidget = {
    getWidgetInfo: async () => [{ widgetId: 1 }],
    drawWidgetById: (content, name) => Object.assign(widget, { content, name }),
  };
  for (const pickerName of ['Date', 'Time', 'MaterialDate', 'MaterialTime']) {
    NativeModules[`RNC${pickerName}Picker`] = { open: jest.fn() };
  }
};
