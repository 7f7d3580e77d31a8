import { configure } from '@testing-library/react-native';
import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-font', () => ({ isLoaded: () => true, loadAsync: async () => undefined }));

// FlashList renders only the items that fit its measured size, and Jest has no layout.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 80 }),
}));

configure({ asyncUtilTimeout: 15_000 });

// The whole app runs on real timers and I/O, so React schedules its own updates as on a phone.
// Testing Library still wraps renders and events in act().
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

const LIBRARY_WARNINGS = [
  // react-native-toast-notifications still renders React Native's own SafeAreaView.
  'SafeAreaView has been deprecated',
  // @gorhom/bottom-sheet looks for a native scroll view.
  "Couldn't find the scrollable node handle id",
];
const printWarning = console.warn;
console.warn = (message, ...details) => {
  if (!LIBRARY_WARNINGS.some((warning) => String(message).startsWith(warning))) {
    printWarning(message, ...details);
  }
};
