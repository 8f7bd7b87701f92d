// Replaces the native halves of UI libraries. Device services are passed in as fakes instead.

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// FlashList 2.0.2 ships a jestSetup that mocks a missing export, so only its measuring is replaced.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 84 }),
}));

// An animation that ends on a real timer would update its component outside act().
jest.mock('react-native-reanimated', () => {
  const reanimated = jest.requireActual('react-native-reanimated');
  const withTiming = (value, config, callback) =>
    reanimated.withTiming(value, { ...config, duration: 0 }, callback);
  return { __esModule: true, ...reanimated, withTiming };
});

require('react-native-reanimated').setUpTests();
