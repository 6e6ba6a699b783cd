import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useFrameCallback } from 'react-native-reanimated';

import { useAppState } from './useAppState.js';

/**
 * Calls the memoized worklet `onFrame(deltaSeconds)` on the UI thread once per frame, while
 * `isEnabled`, the screen has focus and the app is not in the background.
 */
export function useFrameLoop(onFrame, isEnabled = true) {
  const appState = useAppState();
  const isActive = isEnabled && appState !== 'background';

  const handleFrame = useCallback(
    ({ timeSincePreviousFrame }) => {
      'worklet';
      onFrame((timeSincePreviousFrame ?? 0) / 1000);
    },
    [onFrame],
  );
  const frameCallback = useFrameCallback(handleFrame, false);

  useFocusEffect(
    useCallback(() => {
      frameCallback.setActive(isActive);
      return () => frameCallback.setActive(false);
    }, [frameCallback, isActive]),
  );
}
