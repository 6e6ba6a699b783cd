import { memo, useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { AppText } from '../../../components/AppText.js';
import { Touchable } from '../../../components/Touchable.js';
import { formatPlane, formatSpokenPlane } from '../../../hypercube/labels.js';
import { colors, radii, spacing, TOUCH_TARGET_SIZE } from '../../../utils/theme.js';
import { useSessionStore, useSessionValue } from '../SessionStoreContext.js';

/** Shows part of the next chip at the edge of a scrolling row on common screen widths. */
const SCROLLING_CHIP_WIDTH = 52;

const AxisChip = memo(function AxisChip({ plane, axis, width, isDisabled }) {
  const { dispatch } = useSessionStore();
  const isSelected = useSessionValue((session) => session.selectedAxis === axis);
  const isChanged = useSessionValue((session) => session.changedAxes.includes(axis));
  return (
    <Touchable
      role="radio"
      label={formatSpokenPlane(plane) + (isChanged ? ', changed' : '')}
      aria-checked={isSelected}
      isDisabled={isDisabled && !isSelected}
      onPress={() => dispatch({ type: 'select', axis })}
      style={[styles.target, { width }]}
    >
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        <AppText
          variant="label"
          color={isSelected ? colors.textOnAccent : colors.text}
          maxFontSizeMultiplier={1.15}
        >
          {formatPlane(plane)}
        </AppText>
        {isChanged && <View style={[styles.mark, isSelected && styles.selectedMark]} />}
      </View>
    </Touchable>
  );
});

/** Keeps the selected chip in the middle of a row of `width` points. */
function ScrollingRow({ width, children }) {
  const scrollViewRef = useRef(null);
  const selectedAxis = useSessionValue((session) => session.selectedAxis);
  const prefersReducedMotion = useReducedMotion();

  useEffect(() => {
    const x = Math.max(0, (selectedAxis + 0.5) * SCROLLING_CHIP_WIDTH - width / 2);
    scrollViewRef.current.scrollTo({ x, animated: !prefersReducedMotion });
  }, [selectedAxis, width, prefersReducedMotion]);

  return (
    <ScrollView ref={scrollViewRef} horizontal showsHorizontalScrollIndicator={false}>
      {children}
    </ScrollView>
  );
}

/** One chip per plane: in up to `maxRowCount` rows if they fit `width`, or else in one that scrolls. */
export function AxisPicker({ planes, width, maxRowCount, isDisabled }) {
  const rowCount = Math.ceil(planes.length / Math.floor(width / TOUCH_TARGET_SIZE));
  const isScrolling = rowCount > maxRowCount;
  const columnCount = Math.ceil(planes.length / rowCount);
  const chipWidth = isScrolling ? SCROLLING_CHIP_WIDTH : Math.floor(width / columnCount);
  const chips = planes.map((plane, axis) => (
    <AxisChip key={axis} plane={plane} axis={axis} width={chipWidth} isDisabled={isDisabled} />
  ));

  return (
    <View role="radiogroup" aria-label="Axes" style={!isScrolling && styles.grid}>
      {isScrolling ? <ScrollingRow width={width}>{chips}</ScrollingRow> : chips}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  target: { height: TOUCH_TARGET_SIZE, padding: 2 },
  chip: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.surfaceRaised,
  },
  selectedChip: { backgroundColor: colors.play },
  mark: {
    position: 'absolute',
    top: spacing.xs,
    right: spacing.xs,
    width: 6,
    height: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.play,
  },
  selectedMark: { backgroundColor: colors.textOnAccent },
});
