import { memo, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { HypercubeCanvas } from '../../hypercube/HypercubeCanvas.js';
import { getDriftOffset, POSITION_DRIFT_RADIUS } from './drift.js';
import { useDriftingHypercube } from './useDriftingHypercube.js';
import { FADE_OUT_MS } from './useSleepTimer.js';

const FADE_IN_MS = 1500;

/** The drifting cube. It fades in when mounted, and out once `isFading`. */
export const MuseCanvas = memo(function MuseCanvas({ dimension, speed, isFading }) {
  const { scene, elapsedSeconds } = useDriftingHypercube({ dimension, speed, isRunning: true });
  const opacity = useSharedValue(0);

  useEffect(() => {
    const duration = isFading ? FADE_OUT_MS : FADE_IN_MS;
    // A fade is not motion, so it also runs with reduced motion.
    opacity.set(withTiming(isFading ? 0 : 1, { duration, reduceMotion: ReduceMotion.Never }));
  }, [opacity, isFading]);

  const driftStyle = useAnimatedStyle(() => {
    const { x, y } = getDriftOffset(elapsedSeconds.get());
    return { opacity: opacity.get(), transform: [{ translateX: x }, { translateY: y }] };
  });

  return (
    <Animated.View testID="muse-canvas" style={[styles.canvas, driftStyle]}>
      <HypercubeCanvas scene={scene} />
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  canvas: { position: 'absolute', inset: POSITION_DRIFT_RADIUS, pointerEvents: 'none' },
});
