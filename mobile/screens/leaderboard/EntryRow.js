import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText.js';
import { formatDuration } from '../../utils/format.js';
import { formatRank } from '../../utils/formatRank.js';
import { colors, fonts, radii, spacing } from '../../utils/theme.js';

export const ENTRY_ROW_HEIGHT = 48;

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
        {formatRank(rank)}
      </AppText>
    </View>
  );
}

/** Takes the fields of an entry as props, so that a refetch renders only the rows that changed. */
export const EntryRow = memo(function EntryRow({ rank, displayName, timeMs, isOwn, style }) {
  const time = formatDuration(timeMs);
  const spokenName = isOwn ? `${displayName} (you)` : displayName;
  return (
    <View
      accessible
      role="group"
      aria-label={`Rank ${rank}, ${spokenName}, ${time}`}
      style={[entryRowStyle, style]}
    >
      <Rank rank={rank} isOwn={isOwn} />
      <View style={styles.nameColumn}>
        <AppText
          variant="label"
          isCompact
          numberOfLines={isOwn ? 1 : undefined}
          style={styles.name}
        >
          {displayName}
        </AppText>
        {isOwn && (
          <AppText variant="label" color={colors.play} isCompact>
            (you)
          </AppText>
        )}
      </View>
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
    minHeight: ENTRY_ROW_HEIGHT,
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
  nameColumn: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  name: { flexShrink: 1 },
  bold: { fontFamily: fonts.bold },
});
