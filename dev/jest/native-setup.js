/* global jest */
require('react-native-gesture-handler/jestSetup');

Object.assign(globalThis, globalThis.nodeFetchApi);
process.env.EXPO_ROUTER_IMPORT_MODE = 'sync';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('react-native/Libraries/Modal/Modal', () => require('./modal-mock'));
