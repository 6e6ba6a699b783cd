import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText.js';
import { formatDuration } from '../../utils/format.js';
import { formatRank } from '../../utils/formatRank.js';
import { colors, fonts, MEDAL_COLORS, radii, spacing } from '../../utils/theme.js';

export const ENTRY_ROW_HEIGHT = 48;
export const RANK_SIZE = 28;

function Rank({ rank, isOwn }) {
  const medalColor = MEDAL_COLORS[rank];
  const textColor = isOwn ? colors.play : colors.textMuted;
  const text = (
    <AppText
      variant="secondary"
      color={medalColor ? colors.textOnAccent : textColor}
      isTabular
      isCompact
      style={styles.rank}
    >
      {formatRank(rank)}
    </AppText>
  );
  if (!medalColor) return text;
  return <View style={[styles.medal, { backgroundColor: medalColor }]}>{text}</View>;
}

/** "(you)" moves to a second line before the name is truncated. */
function OwnName({ displayName }) {
  return (
    <View style={styles.ownName}>
      <AppText variant="label" isCompact numberOfLines={1} style={styles.truncated}>
        {displayName}
      </AppText>
      <AppText variant="label" color={colors.play} isCompact>
        (you)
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
      {isOwn ? (
        <OwnName displayName={displayName} />
      ) : (
        <AppText variant="label" isCompact style={styles.name}>
          {displayName}
        </AppText>
      )}
      <AppText isTabular isCompact style={styles.time}>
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
  rank: { minWidth: RANK_SIZE, textAlign: 'center', fontFamily: fonts.bold },
  medal: { minHeight: RANK_SIZE, justifyContent: 'center', borderRadius: radii.pill },
  name: { flex: 1, textAlign: 'left' },
  ownName: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs },
  truncated: { maxWidth: '100%' },
  time: { fontFamily: fonts.bold },
});
