// Mocks of the libraries that need native code and are not behind `Services`.

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/lib/module/mock'));

// expo-router's testing library replaces Reanimated with this module, which lacks `useReducedMotion`.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => false,
}));

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

// The sources that Metro bundles. In the CommonJS build, the worklets plugin misses the gesture callbacks.
jest.mock('react-native-gesture-handler', () => jest.requireActual('react-native-gesture-handler/src'));
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  jest.requireActual('react-native-gesture-handler/src/components/ReanimatedSwipeable'),
);

// FlashList 2.0.2's own jestSetup.js refers to an export that it no longer has.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const viewportLayout = { x: 0, y: 0, width: 390, height: 844 };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => viewportLayout,
    measureFirstChildLayout: () => viewportLayout,
    measureItemLayout: () => ({ ...viewportLayout, height: 64 }),
  };
});

jest.mock('expo-camera', () => jest.requireActual('./fakeCamera'));
jest.mock('expo-network', () => ({ getNetworkStateAsync: jest.fn() }));
jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn() }));
