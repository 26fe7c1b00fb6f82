// Runs the production index.js. Each test starts signed in, with the UI unmounted.
import { HOUR, MINUTE, toInstant } from '@cradlenote/core/time.js';
import { METRIC } from '@cradlenote/core/units.js';
import {
  cleanupAsync,
  configure,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { defineTask } from 'expo-task-manager';
import { AccessibilityInfo, AppRegistry, Platform } from 'react-native';
import appConfig from '../../app.json';
import {
  BABY_ROUTES,
  OPEN_ROUTES,
  SHEET_ROUTES,
  USER_ROUTES,
} from '../../src/navigation/routes.js';
import { expoModuleMocks, nativeState, preferences } from './nativeMocks.js';
import { setServerResponses } from './serverMock.js';

jest.mock('expo-task-manager', () => {
  const actual = jest.requireActual('expo-task-manager');
  return { ...actual, defineTask: jest.fn(actual.defineTask) };
});

configure({ asyncUtilTimeout: 30_000 });

const user = { id: crypto.randomUUID(), email: 'alex@example.com', displayName: 'Alex' };

const buildRecord = (fields) => ({
  id: crypto.randomUUID(),
  fieldStamps: {},
  updatedAt: toInstant(Date.now()),
  createdBy: user.id,
  deleted: false,
  ...fields,
});

const baby = buildRecord({ name: 'Mia', birthDate: '2026-11-01' });
const feedTime = Date.now() - 20 * MINUTE;
const partnerFeed = buildRecord({
  babyId: baby.id,
  type: 'formula',
  amountMl: 90,
  startAt: toInstant(feedTime),
});

let RootComponent, runSyncTask, runWidgetTask;

const setServerEntries = (entries) => {
  const now = toInstant(Date.now());
  const page = { epoch: 'first', next: now, serverTime: now };
  const members = [{ userId: user.id, displayName: user.displayName, role: 'owner' }];
  setServerResponses({
    '/auth/login': { user, accessToken: 'access', refreshToken: 'refresh' },
    '/me/changes': { ...page, user, babies: [baby] },
    '/changes': { ...page, baby, members, entries },
  });
};

const findByRole = async (role, name) => (await screen.findAllByRole(role, { name })).at(-1);
const getWidgetJson = () => JSON.stringify(nativeState.widget.content);

const pressButton = async (name) => {
  fireEvent.press(await findByRole('button', name));
};

const syncPartnerFeed = async () => {
  setServerEntries([partnerFeed]);
  await runSyncTask();
};

const signIn = async () => {
  setServerEntries([]);
  render(<RootComponent />);
  fireEvent.changeText(await screen.findByLabelText('E-mail'), user.email);
  fireEvent.changeText(screen.getByLabelText('Password'), 'lantern-otter-meadow');
  await pressButton('Sign in');
  await findByRole('button', 'Log Formula');
  await cleanupAsync();
};

const signOut = async () => {
  await cleanupAsync();
  render(<RootComponent />);
  fireEvent.press(await findByRole('tab', 'Settings'));
  await pressButton('Sign out');
  await screen.findByText('Sign out?');
  await pressButton('Sign out');
  await findByRole('heading', 'Sign in');
  await waitFor(() => expect(nativeState.keychain.size).toBe(0));
};

beforeAll(async () => {
  process.env.EXPO_PUBLIC_API_URL = 'https://api.example.com';
  await preferences.set('settings', JSON.stringify({ reminderOn: true, units: METRIC }));
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');

  jest.requireActual('../../index.js');

  RootComponent = new Map(registerComponent.mock.calls).get('main')();
  runWidgetTask = new Map(registerHeadlessTask.mock.calls).get('RNWidgetBackgroundTask')();
  runSyncTask = new Map(defineTask.mock.calls).get('sync');
});

beforeEach(async () => {
  // SQLite reads and animations update state asynchronously, outside any act() scope.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  await signIn();
});

afterEach(async () => {
  if (nativeState.keychain.has('tokens')) await signOut();
});

test('tokens are stored with a keychain class that is readable while the phone is locked', () => {
  const { options } = nativeState.keychain.get('tokens');
  expect(options).toEqual({ keychainAccessible: 'afterFirstUnlock' });
});

test('the sync task is registered with the OS', () => {
  const { registerTaskAsync } = expoModuleMocks.ExpoBackgroundTask;
  expect(registerTaskAsync).toHaveBeenCalledWith('sync', { minimumInterval: 15 });
});

test("background sync schedules a reminder from the partner's feed", async () => {
  await syncPartnerFeed();
  expect([...nativeState.notifications.values()]).toMatchObject([
    {
      trigger: { type: 'date', timestamp: feedTime + 3 * HOUR },
      content: { title: 'Time to feed Mia?', body: expect.stringMatching(/^Last feed seen: /) },
    },
  ]);
});

test("background sync updates the widget with the partner's feed", async () => {
  await syncPartnerFeed();
  expect(getWidgetJson()).toContain('90 ml');
});

test('the updated widget is the one that app.json declares', async () => {
  await syncPartnerFeed();
  const pluginName = Platform.OS === 'ios' ? 'expo-widgets' : 'react-native-android-widget';
  const [, { widgets }] = appConfig.expo.plugins.find(([name]) => name === pluginName);
  expect(nativeState.widget.name).toBe(widgets[0].name);
});

if (Platform.OS === 'ios') {
  test('widget props contain no null, which a property list cannot store', async () => {
    await syncPartnerFeed();
    const json = JSON.stringify(nativeState.widget.content, (key, value) => value ?? null);
    expect(json).not.toContain('null');
  });
} else {
  test('the widget task renders the widget with an "as of" time', async () => {
    nativeState.widget.content = null;
    await runWidgetTask({ widgetAction: 'WIDGET_UPDATE' });
    expect(getWidgetJson()).toContain('as of');
  });
}

test('a widget link opens Quick Entry on a cold start', async () => {
  const { getLinkingURL } = expoModuleMocks.ExpoLinking;
  getLinkingURL.mockReturnValueOnce(`cradlenote://log/sleep?babyId=${baby.id}`);
  render(<RootComponent />);
  expect(await findByRole('heading', 'Sleep')).toBeOnTheScreen();
});

test('a tapped reminder opens a feed entry on a cold start', async () => {
  await syncPartnerFeed();
  const [request] = nativeState.notifications.values();
  const { getLastNotificationResponse } = expoModuleMocks.ExpoNotificationsEmitter;
  getLastNotificationResponse.mockReturnValueOnce({ notification: { request } });
  render(<RootComponent />);
  expect(await findByRole('heading', 'Formula')).toBeOnTheScreen();
});

test.each(['Graphs', 'Notebook', 'Diary', 'Settings'])('the %s tab renders', async (tabName) => {
  await syncPartnerFeed();
  render(<RootComponent />);
  fireEvent.press(await findByRole('tab', tabName));
  expect(await findByRole('heading', tabName)).toBeOnTheScreen();
});

test('every screen that can be pushed loads with the native modules', () => {
  const routes = { ...OPEN_ROUTES, ...USER_ROUTES, ...BABY_ROUTES, ...SHEET_ROUTES };
  for (const getComponent of Object.values(routes)) {
    expect(getComponent()).toEqual(expect.any(Function));
  }
});

test('a validation error is announced to screen readers', async () => {
  render(<RootComponent />);
  await pressButton('Log Temperature');
  fireEvent.changeText(await screen.findByLabelText('Temperature in °C'), '45');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Enter 34.0 °C to 43.0 °C',
  );
});

test('a time zone change reloads the app', async () => {
  globalThis.expo.reloadAppAsync = jest.fn();
  const { getCalendars } = expoModuleMocks.ExpoLocalization;
  await getCalendars.withImplementation(
    () => [{ timeZone: 'Asia/Tokyo' }],
    async () => {
      render(<RootComponent />);
      await findByRole('button', 'Log Formula');
    },
  );
  expect(globalThis.expo.reloadAppAsync).toHaveBeenCalledTimes(1);
});

test('sign-out clears the widget', async () => {
  await syncPartnerFeed();
  await signOut();
  await waitFor(() => expect(getWidgetJson()).not.toContain('Mia'));
});

test('sign-out cancels the reminders', async () => {
  await syncPartnerFeed();
  await signOut();
  await waitFor(() => expect(nativeState.notifications.size).toBe(0));
});
