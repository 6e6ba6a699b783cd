// Must load before Reanimated: its import reinstalls the fake timers, which drops pending ones.
import '@testing-library/react-native';
import * as fc from 'fast-check';
import { AppState } from 'react-native';
import { setUpTests } from 'react-native-reanimated';

import { appStateListeners } from './appState.js';

const FRAME_INTERVAL_MS = 16;

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

jest.mock('expo-haptics');

// Every test fails if a component hands the UI thread a worklet that would crash on a phone.
jest.mock('react-native-reanimated', () =>
  jest
    .requireActual('./workletGuard.js')
    .guardReanimated(jest.requireActual('react-native-reanimated')),
);
jest.mock('react-native-worklets', () =>
  jest
    .requireActual('./workletGuard.js')
    .guardWorklets(jest.requireActual('react-native-worklets')),
);
jest.mock('react-native-gesture-handler', () =>
  jest
    .requireActual('./workletGuard.js')
    .guardGestures(jest.requireActual('react-native-gesture-handler')),
);

fc.configureGlobal({ seed: 1 });

setUpTests();
// Runs the initialization that Reanimated schedules at import.
jest.runOnlyPendingTimers();
global.requestAnimationFrame = (callback) =>
  setTimeout(() => callback(performance.now()), FRAME_INTERVAL_MS);
global.cancelAnimationFrame = (timeoutId) => clearTimeout(timeoutId);

beforeEach(() => {
  jest.clearAllMocks();
  AppState.currentState = 'active';
  AppState.addEventListener = (eventName, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  };
});
