import { useCallback, useEffect, useMemo, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';

import { createHypercube } from './geometry.js';
import { projectVertices } from './projection.js';

function createProjectedHypercube(dimension, pose, projection) {
  'worklet';
  const hypercube = createHypercube(dimension, pose);
  projectVertices(hypercube, projection);
  return hypercube;
}

/**
 * Owns one cube on the UI thread and returns its scene:
 *
 * - `hypercube`: a shared value that notifies its readers once per update. Readers never mutate it.
 *   It holds a new object after each discontinuity: `setPose` or a new `projection`.
 * - `updateHypercube(mutate)`: a worklet that applies the worklet `mutate` and projects the result.
 * - `setPose(pose)`: callable from the JavaScript thread; without `pose` it sets the identity pose.
 *
 * A change of `dimension` or of the `initialPose` reference resets the cube.
 */
export function useHypercube({ dimension, initialPose, projection = 'perspective' }) {
  const [initialHypercube] = useState(() =>
    createProjectedHypercube(dimension, initialPose, projection),
  );
  const hypercube = useSharedValue(initialHypercube);
  const currentProjection = useSharedValue(projection);

  const updateHypercube = useCallback(
    (mutate) => {
      'worklet';
      hypercube.modify((state) => {
        mutate(state);
        projectVertices(state, currentProjection.get());
        return state;
      });
    },
    [hypercube, currentProjection],
  );

  // A worklet receives frozen copies of captured objects, so the mutable state is created in one.
  const setPose = useCallback(
    (pose) =>
      scheduleOnUI(() => {
        'worklet';
        hypercube.set(createProjectedHypercube(dimension, pose, currentProjection.get()));
      }),
    [hypercube, dimension, currentProjection],
  );

  useEffect(() => setPose(initialPose), [setPose, initialPose]);

  useEffect(() => {
    scheduleOnUI(() => {
      'worklet';
      const state = hypercube.get();
      currentProjection.set(projection);
      hypercube.set(createProjectedHypercube(state.dimension, state.pose, projection));
    });
  }, [projection, currentProjection, hypercube]);

  return useMemo(
    () => ({ dimension, hypercube, updateHypercube, setPose }),
    [dimension, hypercube, updateHypercube, setPose],
  );
}
