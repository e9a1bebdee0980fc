/* global jest, afterEach, beforeEach */
jest.mock('@gorhom/bottom-sheet', () => ({
  ...require('@gorhom/bottom-sheet/mock'),
  useBottomSheetInternal: () => null
}));
jest.mock('expo-audio', () => require('./fake-device').audio);
jest.mock('expo-crypto', () => require('./fake-device').crypto);
jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn() }));
jest.mock('expo-localization', () => require('./fake-device').localization);
jest.mock('expo-network', () => require('./fake-device').network);
jest.mock('expo-notifications', () => require('./fake-device').notifications);
jest.mock('expo-secure-store', () => require('./fake-device').secureStore);
jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  useFonts: () => [true, null]
}));
// Without Nitro, MMKV uses its own in-memory store.
jest.mock('react-native-nitro-modules', () => ({ NitroModules: {} }));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default
);
// FlashList draws only the rows that fit in what it measures.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const sized = height => () => ({ x: 0, y: 0, width: 390, height });

  return {
    ...jest.requireActual(
      '@shopify/flash-list/dist/recyclerview/utils/measureLayout'
    ),
    measureParentSize: sized(844),
    measureFirstChildLayout: sized(844),
    measureItemLayout: sized(64)
  };
});

// Before the library's own hook, which lets overdue timers fire on the mounted app.
afterEach(() => require('@testing-library/react-native').cleanupAsync());

require('react-native-reanimated').setUpTests();
require('@testing-library/react-native').configure({
  asyncUtilTimeout: 15_000
});
// React Query cannot cancel the wait before a retry, which would outlive a file's last test.
require('@tanstack/react-query').timeoutManager.setTimeoutProvider({
  setTimeout: (callback, ms) => setTimeout(callback, ms).unref(),
  clearTimeout: timer => clearTimeout(timer),
  setInterval: (callback, ms) => setInterval(callback, ms),
  clearInterval: timer => clearInterval(timer)
});
require('react-native-css/native').StyleCollection.inject(
  JSON.parse(process.env.NATIVE_STYLES)
);

beforeEach(() => require('./fake-device').resetDevice());
