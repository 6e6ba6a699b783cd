import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

export const appStateListeners = new Set();

/** @param {'active' | 'inactive' | 'background'} appState */
export async function setAppState(appState) {
  await act(async () => {
    AppState.currentState = appState;
    appStateListeners.forEach((listener) => listener(appState));
  });
}
