import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { Icon } from '../../../components/Icon.js';
import { colors, spacing } from '../../../utils/theme.js';
import { SLOW_RATE } from './instructions.js';

const CYCLE_DURATION_MS = 1600;
const TRAVEL_DISTANCES = { slow: 24, fast: 80 };

/** A hand that demonstrates the swipe against `rate`. Under reduced motion it stays in place. */
export function SwipeHint({ rate }) {
  const prefersReducedMotion = useReducedMotion();
  const progress = useSharedValue(0.5);
  const distance = TRAVEL_DISTANCES[Math.abs(rate) < SLOW_RATE ? 'slow' : 'fast'];
  const startX = Math.sign(rate) * distance;

  useEffect(() => {
    if (prefersReducedMotion) return;
    progress.set(0);
    progress.set(withRepeat(withTiming(1, { duration: CYCLE_DURATION_MS }), -1));
  }, [progress, prefersReducedMotion]);

  const handStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.1, 0.9, 1], [0, 1, 1, 0]),
    transform: [{ translateX: interpolate(progress.get(), [0, 1], [startX, -startX]) }],
  }));

  return (
    <View style={styles.position}>
      <Animated.View style={handStyle}>
        <Icon
          name={rate > 0 ? 'gesture-swipe-left' : 'gesture-swipe-right'}
          size={44}
          color={colors.text}
        />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  position: {
    position: 'absolute',
    bottom: spacing.xxl + spacing.xs,
    alignSelf: 'center',
    pointerEvents: 'none',
  },
});
