// The libraries' JavaScript runs unmodified. Only their native modules and the network are mocked.
import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock.js'),
);
jest.mock('expo-sqlite', () => jest.requireActual('./nativeMocks.js').sqliteMock);
jest.mock('expo-sqlite/kv-store', () => jest.requireActual('./nativeMocks.js').keyValueStoreMock);
jest.mock('../../src/api/server.js', () => jest.requireActual('./serverMock.js'));
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { expoConfig: { version: '1.0.0' } },
}));

jest.requireActual('./nativeMocks.js').installNativeMocks();
