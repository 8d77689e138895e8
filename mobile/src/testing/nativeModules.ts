/* Stand-ins for the native side of the libraries that every screen test meets. */

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
  // The library's own stand-in leaves out the handle, which holds a sheet's header.
  default: ({ handleComponent, children }: import('@gorhom/bottom-sheet').BottomSheetProps) => {
    const { createElement, Fragment } = require('react');
    return createElement(Fragment, null, createElement(handleComponent), children);
  },
}));
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height: number) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(844),
    measureFirstChildLayout: box(844),
    measureItemLayout: box(100),
  };
});
// The real one draws nothing until its font has loaded, a moment after the test has moved on.
jest.mock('@expo/vector-icons/Ionicons', () => 'Ionicons');
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('expo-sqlite', () => require('../device/runStorage/testing/expoSqlite'));
jest.mock('react-native-maps', () => require('../components/map/testing/reactNativeMaps'));
jest.mock('expo-location', () => require('../device/testing/expoLocation'));
jest.mock('expo-secure-store', () => {
  const { keychain } = require('./keychain');
  return {
    getItemAsync: async (key: string) => keychain.get(key) ?? null,
    setItemAsync: async (key: string, value: string) => void keychain.set(key, value),
    deleteItemAsync: async (key: string) => void keychain.delete(key),
  };
});
jest.mock('expo-crypto', () => {
  const { randomUUID, webcrypto } = require('node:crypto');
  return { randomUUID, getRandomValues: (array: Uint32Array) => webcrypto.getRandomValues(array) };
});
jest.mock('expo-localization', () => ({ getLocales: jest.fn(() => [{ languageCode: 'en' }]) }));
jest.mock('expo-constants', () => ({
  __esModule: true,
  default: {
    expoConfig: {
      scheme: 'runningroutes',
      extra: {
        localMode: true,
        hasAndroidMapKey: true,
        supportEmail: 'help@example.org',
        privacyPolicyUrl: 'https://example.org/privacy',
      },
    },
  },
}));
