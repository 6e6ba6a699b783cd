import { useCallback, useMemo, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';

import { useFrameLoop } from '../../hooks/useFrameLoop.js';
import { createRandomPose } from '../../hypercube/poses.js';
import { clampDeltaSeconds, rotateHypercube } from '../../hypercube/rotation.js';
import { useHypercube } from '../../hypercube/useHypercube.js';
import { createRandomGenerator, createSeed } from '../../utils/random.js';
import { getDriftRates } from './drift.js';

/** Returns the `scene` of a randomly turning cube, and its `elapsedSeconds` as a shared value. */
export function useDriftingHypercube({ dimension, speed, isRunning }) {
  const [seed] = useState(createSeed);
  const initialPose = useMemo(
    () => createRandomPose(dimension, createRandomGenerator(seed)),
    [dimension, seed],
  );
  const scene = useHypercube({ dimension, initialPose });
  const { updateHypercube } = scene;
  const elapsedSeconds = useSharedValue(0);

  const advanceFrame = useCallback(
    (deltaSeconds) => {
      'worklet';
      elapsedSeconds.set(elapsedSeconds.get() + clampDeltaSeconds(deltaSeconds));
      const rates = getDriftRates({ dimension, speed, seed }, elapsedSeconds.get());
      updateHypercube((hypercube) => rotateHypercube(hypercube, rates, deltaSeconds));
    },
    [dimension, speed, seed, elapsedSeconds, updateHypercube],
  );
  useFrameLoop(advanceFrame, isRunning);

  return { scene, elapsedSeconds };
}
