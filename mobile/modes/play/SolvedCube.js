import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { HypercubeCanvas } from '../../hypercube/HypercubeCanvas.js';
import { useHypercube } from '../../hypercube/useHypercube.js';
import { playSuccessHaptic } from '../../utils/haptics.js';
import { colors, radii } from '../../utils/theme.js';

const ENTRANCE_TIMING = { duration: 900, easing: Easing.out(Easing.cubic) };

/** The cube at its final `pose`. It enters with a haptic and, unless motion is reduced, a ripple. */
export function SolvedCube({ dimension, pose }) {
  const scene = useHypercube({ dimension, initialPose: pose });
  const progress = useSharedValue(0);

  useEffect(() => {
    playSuccessHaptic();
    progress.set(withTiming(1, ENTRANCE_TIMING));
  }, [progress]);

  const cubeStyle = useAnimatedStyle(() => ({
    transform: [{ scale: interpolate(progress.get(), [0, 0.6, 1], [0.7, 1.08, 1]) }],
  }));
  const ringStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.6, 1], [1, 0.8, 0]),
    transform: [{ scale: progress.get() }],
  }));

  return (
    <View style={styles.container}>
      <Animated.View style={[styles.ring, ringStyle]} />
      <Animated.View style={[styles.cube, cubeStyle]}>
        <HypercubeCanvas scene={scene} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, minHeight: 72 },
  cube: { flexGrow: 1 },
  ring: {
    position: 'absolute',
    alignSelf: 'center',
    height: '100%',
    aspectRatio: 1,
    borderWidth: 3,
    borderColor: colors.success,
    borderRadius: radii.pill,
  },
});
