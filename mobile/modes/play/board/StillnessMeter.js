import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { AppText } from '../../../components/AppText.js';
import { useAnnouncement } from '../../../hooks/useAnnouncement.js';
import { getMaxRate } from '../../../hypercube/rotation.js';
import { colors, fonts, radii, spacing } from '../../../utils/theme.js';
import { DIFFICULTY_RULES, HOLD_DURATION_MS } from '../rules.js';
import { useSessionValue } from '../SessionStoreContext.js';
import { formatMeterRate, getMeterPercent } from './meter.js';

/** The hold's progress is information, so it also runs under reduced motion. */
const HOLD_TIMING = {
  duration: HOLD_DURATION_MS,
  easing: Easing.linear,
  reduceMotion: ReduceMotion.Never,
};

function HoldProgress() {
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withTiming(1, HOLD_TIMING)), [progress]);
  const widthStyle = useAnimatedStyle(() => ({ width: `${progress.get() * 100}%` }));
  useAnnouncement('Hold still');

  return <Animated.View testID="hold-progress" style={[styles.fill, styles.hold, widthStyle]} />;
}

/** Shows the fastest rate against the tolerance, and then the progress of the hold. */
export function StillnessMeter() {
  const maxRate = useSessionValue((session) => getMaxRate(session.rates));
  const tolerance = useSessionValue((session) => DIFFICULTY_RULES[session.difficulty].tolerance);
  const isHolding = useSessionValue((session) => session.stillSinceMs !== null);
  const rateText = formatMeterRate(maxRate);
  const goalText = `goal ${formatMeterRate(tolerance)}`;
  const holdColor = isHolding ? colors.success : undefined;

  return (
    <View
      accessible
      role="progressbar"
      aria-label="Stillness"
      aria-valuetext={`${rateText}, ${goalText}`}
      style={styles.meter}
    >
      <View style={styles.texts}>
        <AppText variant="caption" color={holdColor ?? colors.textMuted} isCompact>
          {isHolding ? 'Hold still' : 'Stillness'}
        </AppText>
        <AppText variant="caption" color={colors.textMuted} isTabular isCompact>
          <AppText variant="caption" color={holdColor} isCompact style={styles.rate}>
            {rateText}
          </AppText>
          {` · ${goalText}`}
        </AppText>
      </View>
      <View style={styles.track}>
        {isHolding ? (
          <HoldProgress />
        ) : (
          <>
            <View style={[styles.fill, { width: `${getMeterPercent(maxRate)}%` }]} />
            <View style={[styles.tick, { left: `${getMeterPercent(tolerance)}%` }]} />
          </>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { flex: 1, gap: 6, paddingBottom: spacing.xs },
  texts: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  rate: { fontFamily: fonts.bold },
  track: { height: 8, borderRadius: radii.pill, backgroundColor: colors.border },
  fill: { height: '100%', borderRadius: radii.pill, backgroundColor: colors.play },
  hold: { backgroundColor: colors.success },
  tick: {
    position: 'absolute',
    top: -4,
    bottom: -4,
    width: 5,
    marginLeft: -2.5,
    borderWidth: 1,
    borderColor: colors.surface,
    borderRadius: radii.pill,
    backgroundColor: colors.success,
  },
});
