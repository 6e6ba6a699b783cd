import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText.js';
import { formatDuration } from '../../utils/format.js';
import { colors, fonts, radii, spacing } from '../../utils/theme.js';

const MEDAL_COLORS = { 1: '#FFD54F', 2: '#CFD2E0', 3: '#E0A070' };

function Rank({ rank, isOwn }) {
  const medalColor = MEDAL_COLORS[rank];
  const textColor = isOwn ? colors.play : colors.textMuted;
  return (
    <View style={[styles.rank, { backgroundColor: medalColor }]}>
      <AppText
        variant="secondary"
        color={medalColor ? colors.textOnAccent : textColor}
        isTabular
        isCompact
        style={styles.bold}
      >
        {rank.toLocaleString('en-US')}
      </AppText>
    </View>
  );
}

/** Takes the fields of an entry as props, so that a refetch renders only the rows that changed. */
export const EntryRow = memo(function EntryRow({ rank, displayName, timeMs, isOwn, style }) {
  const time = formatDuration(timeMs);
  const name = isOwn ? `${displayName} (you)` : displayName;
  return (
    <View
      accessible
      role="group"
      aria-label={`Rank ${rank}, ${name}, ${time}`}
      style={[entryRowStyle, style]}
    >
      <Rank rank={rank} isOwn={isOwn} />
      <AppText variant="label" isCompact style={styles.name}>
        {name}
      </AppText>
      <AppText isTabular isCompact style={styles.bold}>
        {time}
      </AppText>
    </View>
  );
});

/** Also used by the rows of the loading state. */
export const { entryRowStyle } = StyleSheet.create({
  entryRowStyle: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 48,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
});

const styles = StyleSheet.create({
  rank: {
    minWidth: 28,
    minHeight: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  // Keeps a right-to-left name in the same column as the others.
  name: { flex: 1, textAlign: 'left' },
  bold: { fontFamily: fonts.bold },
});
