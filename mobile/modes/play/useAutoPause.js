import { useEffect } from 'react';
import { AppState, Platform } from 'react-native';

/** Pauses the session of the given store whenever the system takes the screen from the app. */
export function useAutoPause({ dispatch }) {
  useEffect(() => {
    // Timers stop in the background, so the return needs a tick to end an expired pause.
    const subscription = AppState.addEventListener('change', (appState) =>
      dispatch({ type: appState === 'active' ? 'tick' : 'pause' }),
    );
    return () => subscription.remove();
  }, [dispatch]);

  useEffect(() => {
    // Android has no 'inactive' state: under the notification shade it emits only 'blur'.
    if (Platform.OS !== 'android') return;
    const subscription = AppState.addEventListener('blur', () => dispatch({ type: 'pause' }));
    return () => subscription.remove();
  }, [dispatch]);
}
