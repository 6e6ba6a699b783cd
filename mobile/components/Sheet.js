import { useEffect, useMemo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useAndroidBack } from '../hooks/useAndroidBack.js';
import { useAnnouncement } from '../hooks/useAnnouncement.js';
import { colors, radii, spacing } from '../utils/theme.js';
import { IconButton } from './IconButton.js';

const ENTRY_OFFSET = 160;
const CLOSE_DISTANCE = 80;
const SLIDE_TIMING = { duration: 200, easing: Easing.out(Easing.cubic) };

/**
 * A panel at the bottom of a screen. It is not modal: the content above stays visible and usable.
 * A new `label` is announced and scrolls to the top. `onClose` must be memoized. Only the header
 * can be dragged, so that sliders and scrolling in `children` compete with no other gesture.
 */
export function Sheet({ label, header, onClose, ...scrollViewProps }) {
  const offset = useSharedValue(ENTRY_OFFSET);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  useEffect(() => offset.set(withTiming(0, SLIDE_TIMING)), [offset]);
  useAndroidBack(onClose);
  useAnnouncement(label);

  const closeGesture = useMemo(
    () =>
      Gesture.Pan()
        .activeOffsetY(spacing.sm)
        .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
        .onEnd(({ translationY }) => {
          if (translationY > CLOSE_DISTANCE) scheduleOnRN(onClose);
          else offset.set(withTiming(0, SLIDE_TIMING));
        }),
    [offset, onClose],
  );

  return (
    <Animated.View onAccessibilityEscape={onClose} style={[styles.sheet, slideStyle]}>
      <GestureDetector gesture={closeGesture}>
        <View collapsable={false} style={styles.header}>
          <View style={styles.handle} />
          <View style={styles.titleRow}>
            {header}
            <IconButton icon="close" label="Close" onPress={onClose} />
          </View>
        </View>
      </GestureDetector>
      <ScrollView
        key={label}
        tabIndex={0}
        contentContainerStyle={styles.content}
        {...scrollViewProps}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  sheet: {
    height: '52%',
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  header: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
