import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText.js';
import { Icon } from '../../../components/Icon.js';
import { getMaxRate } from '../../../hypercube/rotation.js';
import { colors, spacing } from '../../../utils/theme.js';
import { useSessionValue } from '../SessionStoreContext.js';
import { describeInset } from './insetDescription.js';
import { formatMeterRate } from './meter.js';
import { DIRECTION_COLORS } from './PlaneInset.js';

/** The largest text that fits beside the inset without wrapping, since the board does not scroll. */
const GUIDE_SIZES = [
  { minPanelWidth: 560, variant: 'body', maxFontScale: 1.8, iconSize: 20 },
  { minPanelWidth: 340, variant: 'caption', maxFontScale: 1.3, iconSize: 14 },
  { minPanelWidth: 0, variant: 'caption', maxFontScale: 1.1, iconSize: 14 },
];

const LEGEND_ROWS = [
  { icon: 'rotate-right', color: DIRECTION_COLORS.clockwise, text: 'Orange: swipe left' },
  { icon: 'rotate-left', color: DIRECTION_COLORS.counterclockwise, text: 'Blue: swipe right' },
  { icon: 'circle-half-full', color: DIRECTION_COLORS.still, text: '50/50: next axis' },
];

function InsetLegend({ size }) {
  return (
    <View>
      {LEGEND_ROWS.map(({ icon, color, text }) => (
        <View key={icon} style={styles.row}>
          <Icon name={icon} size={size.iconSize} color={color} />
          <AppText
            variant={size.variant}
            color={colors.textMuted}
            maxFontSizeMultiplier={size.maxFontScale}
            style={styles.text}
          >
            {text}
          </AppText>
        </View>
      ))}
    </View>
  );
}

function InsetDescription({ size, spokenPlane }) {
  const { rates, selectedAxis, stillSinceMs } = useSessionValue((session) => session);
  const isHolding = stillSinceMs !== null;
  const description = isHolding ? 'Slow enough.' : describeInset(rates, selectedAxis);

  // Unlike `useAnnouncement`, this also speaks after a step that leaves the text unchanged.
  useEffect(() => {
    if (isHolding) return;
    const stillness = formatMeterRate(getMaxRate(rates));
    AccessibilityInfo.announceForAccessibility(
      `${spokenPlane}. ${description} Stillness ${stillness}.`,
    );
  }, [rates, spokenPlane, description, isHolding]);

  return (
    <AppText
      variant={size.variant}
      maxFontSizeMultiplier={size.maxFontScale}
      style={styles.description}
    >
      {description}
    </AppText>
  );
}

/** Explains the inset: with a legend, or with a spoken description in a session with step buttons. */
export function InsetGuide({ panelWidth, spokenPlane }) {
  const isAssisted = useSessionValue((session) => session.isAssisted);
  const size = GUIDE_SIZES.find(({ minPanelWidth }) => panelWidth >= minPanelWidth);
  return isAssisted ? (
    <InsetDescription size={size} spokenPlane={spokenPlane} />
  ) : (
    <InsetLegend size={size} />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  text: { flexShrink: 1 },
  // Reserves three lines, so that the step buttons do not move between presses.
  description: { minHeight: 48 },
});
