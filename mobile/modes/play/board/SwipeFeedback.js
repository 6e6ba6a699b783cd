import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText.js';
import { Icon } from '../../../components/Icon.js';
import { formatSigned } from '../../../utils/format.js';
import { colors, fonts, radii, spacing } from '../../../utils/theme.js';
import { useSessionValue } from '../SessionStoreContext.js';

const DISPLAY_DURATION_MS = 1200;

/** Briefly shows the rate change that the last swipe or step applied to the selected plane. */
export function SwipeFeedback() {
  const adjustment = useSessionValue((session) => session.lastAdjustment);
  const [expiredAdjustment, setExpiredAdjustment] = useState(adjustment);

  useEffect(() => {
    const timeoutId = setTimeout(() => setExpiredAdjustment(adjustment), DISPLAY_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [adjustment]);

  if (adjustment === null || adjustment === expiredAdjustment) return null;
  return (
    <View testID="swipe-feedback" style={styles.pill}>
      <Icon
        name={adjustment.delta < 0 ? 'arrow-left' : 'arrow-right'}
        size={14}
        color={colors.play}
      />
      <AppText variant="secondary" color={colors.play} isTabular isCompact style={styles.delta}>
        {formatSigned(adjustment.delta, 3)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    position: 'absolute',
    bottom: spacing.sm,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderColor: colors.play,
    borderRadius: radii.pill,
    backgroundColor: colors.background,
  },
  delta: { fontFamily: fonts.semibold },
});
