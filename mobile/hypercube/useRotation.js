import { useCallback, useEffect } from 'react';
import { useSharedValue } from 'react-native-reanimated';

import { useFrameLoop } from '../hooks/useFrameLoop.js';
import { getMaxRate, rotateHypercube } from './rotation.js';

/** Turns the cube of `scene` at `rates` while `isRunning`. With all rates at 0 no frame runs. */
export function useRotation({ updateHypercube }, rates, isRunning = true) {
  // A shared value lets the rates change without registering the frame callback again.
  const currentRates = useSharedValue(rates);
  useEffect(() => currentRates.set(rates), [currentRates, rates]);

  const advanceFrame = useCallback(
    (deltaSeconds) => {
      'worklet';
      updateHypercube((hypercube) => rotateHypercube(hypercube, currentRates.get(), deltaSeconds));
    },
    [updateHypercube, currentRates],
  );
  useFrameLoop(advanceFrame, isRunning && getMaxRate(rates) > 0);
}
