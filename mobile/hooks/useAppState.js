import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribeToAppState(onChange) {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** @returns {'active' | 'inactive' | 'background'} */
export function useAppState() {
  return useSyncExternalStore(subscribeToAppState, () => AppState.currentState);
}
