import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { AppText } from '../../../components/AppText.js';
import { Button } from '../../../components/Button.js';
import { Card } from '../../../components/Card.js';
import { getPlanes } from '../../../hypercube/geometry.js';
import { formatPlane, formatSpokenPlane } from '../../../hypercube/labels.js';
import { colors, MAX_CONTENT_WIDTH, spacing, TOUCH_TARGET_SIZE } from '../../../utils/theme.js';
import { useSessionStore, useSessionValue } from '../SessionStoreContext.js';
import { AxisPicker } from './AxisPicker.js';
import { InsetGuide } from './InsetGuide.js';
import { PlaneInset } from './PlaneInset.js';
import { SwipeArea } from './SwipeArea.js';

/** On a shorter screen a second row of chips would take too much height from the cube. */
const MIN_TWO_ROW_SCREEN_HEIGHT = 700;
/** The border and padding at each side. Eight 44-point chips just fit a 390-point screen. */
const PANEL_EDGE_WIDTH = 3;
const INSET_WIDTH_RATIO = 0.44;
const INSET_HEIGHT_RATIO = 0.21;

/** The inset of the selected plane, and the controls that select another. */
export function AxisPanel({ scene, isSelectionDisabled }) {
  const { dispatch } = useSessionStore();
  const selectedAxis = useSessionValue((session) => session.selectedAxis);
  const planes = useMemo(() => getPlanes(scene.dimension), [scene.dimension]);
  const spokenPlane = formatSpokenPlane(planes[selectedAxis]);

  const frame = useSafeAreaFrame();
  const panelWidth = Math.min(frame.width, MAX_CONTENT_WIDTH) - 2 * spacing.lg;
  const insetSize = Math.round(
    Math.min(panelWidth * INSET_WIDTH_RATIO, frame.height * INSET_HEIGHT_RATIO),
  );

  return (
    <Card style={styles.panel}>
      <View style={styles.selection}>
        <SwipeArea gestureTestId="inset-swipe">
          <PlaneInset scene={scene} size={insetSize} label={`Dial of ${spokenPlane}`} />
        </SwipeArea>
        <View style={styles.details}>
          <View
            accessible
            role="group"
            aria-label={`Selected axis ${spokenPlane}`}
            style={styles.title}
          >
            <AppText variant="title" maxFontSizeMultiplier={1.15} style={styles.plane}>
              {formatPlane(planes[selectedAxis])}
            </AppText>
            <AppText variant="caption" color={colors.textMuted} maxFontSizeMultiplier={1.15}>
              selected
            </AppText>
          </View>
          <InsetGuide panelWidth={panelWidth} spokenPlane={spokenPlane} />
          <Button
            variant={isSelectionDisabled ? 'outlined' : 'filled'}
            accent={isSelectionDisabled ? colors.text : colors.play}
            icon="skip-next"
            title="Next axis"
            isCompact
            isDisabled={isSelectionDisabled}
            onPress={() => dispatch({ type: 'select', axis: (selectedAxis + 1) % planes.length })}
            style={styles.nextButton}
          />
        </View>
      </View>
      <AxisPicker
        planes={planes}
        width={panelWidth - 2 * PANEL_EDGE_WIDTH}
        maxRowCount={frame.height >= MIN_TWO_ROW_SCREEN_HEIGHT ? 2 : 1}
        isDisabled={isSelectionDisabled}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  panel: { padding: PANEL_EDGE_WIDTH - 1 },
  selection: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: 6 },
  details: { flex: 1, alignSelf: 'stretch', justifyContent: 'space-evenly', gap: spacing.xs },
  title: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  plane: { fontSize: 26, lineHeight: 28 },
  nextButton: { minHeight: TOUCH_TARGET_SIZE, gap: spacing.xs, paddingHorizontal: spacing.xs },
});
