import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { useFrameCallback } from 'react-native-reanimated';

import { useAppState } from './useAppState.js';

/**
 * Calls the memoized worklet `onFrame(deltaSeconds)` on the UI thread once per frame, while
 * `isEnabled`, the screen has focus and the app is not in the background.
 */
export function useFrameLoop(onFrame, isEnabled = true) {
  const isFocused = useIsFocused();
  const appState = useAppState();
  const isActive = isEnabled && isFocused && appState !== 'background';

  const handleFrame = useCallback(
    ({ timeSincePreviousFrame }) => {
      'worklet';
      onFrame((timeSincePreviousFrame ?? 0) / 1000);
    },
    [onFrame],
  );
  const frameCallback = useFrameCallback(handleFrame, false);

  useEffect(() => frameCallback.setActive(isActive), [frameCallback, isActive]);
}
