import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText.js';
import { Icon } from '../../../components/Icon.js';
import { useAnnouncement } from '../../../hooks/useAnnouncement.js';
import { getMaxRate } from '../../../hypercube/rotation.js';
import { colors, spacing } from '../../../utils/theme.js';
import { useSessionValue } from '../SessionStoreContext.js';
import { describeInset } from './insetDescription.js';
import { formatMeterRate } from './meter.js';
import { DIRECTION_COLORS } from './PlaneInset.js';

/** Larger text would wrap on a 320-point screen, and the board does not scroll. */
const LEGEND_FONT_SCALE = 1.1;

const LEGEND_ROWS = [
  { icon: 'rotate-right', color: DIRECTION_COLORS.clockwise, text: 'Orange: swipe left' },
  { icon: 'rotate-left', color: DIRECTION_COLORS.counterclockwise, text: 'Blue: swipe right' },
  { icon: 'circle-half-full', color: DIRECTION_COLORS.still, text: 'Even: next axis' },
];

export function InsetLegend() {
  return (
    <View>
      {LEGEND_ROWS.map(({ icon, color, text }) => (
        <View key={icon} style={styles.row}>
          <Icon name={icon} size={14} color={color} />
          <AppText
            variant="caption"
            color={colors.textMuted}
            maxFontSizeMultiplier={LEGEND_FONT_SCALE}
            style={styles.text}
          >
            {text}
          </AppText>
        </View>
      ))}
    </View>
  );
}

/** Replaces the legend in a session with step buttons, and speaks after each step or selection. */
export function InsetDescription({ spokenPlane }) {
  const { rates, selectedAxis, stillSinceMs } = useSessionValue((session) => session);
  const isHolding = stillSinceMs !== null;
  const description = isHolding ? 'Slow enough.' : describeInset(rates, selectedAxis);
  const stillness = formatMeterRate(getMaxRate(rates));
  useAnnouncement(!isHolding && `${spokenPlane}. ${description} Stillness ${stillness}.`);

  return (
    <AppText variant="caption" isCompact style={styles.description}>
      {description}
    </AppText>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  text: { flexShrink: 1 },
  description: { minHeight: 45 },
});
