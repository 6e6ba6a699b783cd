import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText.js';
import { Badge } from '../../../components/Badge.js';
import { useAnnouncement } from '../../../hooks/useAnnouncement.js';
import { formatDuration } from '../../../utils/format.js';
import { colors, spacing } from '../../../utils/theme.js';

function formatComparison(timeMs, previousBestMs) {
  if (previousBestMs === null) return null;
  if (timeMs === previousBestMs) return 'Level with your best';
  const seconds = Math.max(0.01, Math.abs(timeMs - previousBestMs) / 1000).toFixed(2);
  return timeMs < previousBestMs
    ? `${seconds} s faster`
    : `${seconds} s behind your best, ${formatDuration(previousBestMs)}`;
}

export function ResultSummary({ result: { score, isNewBest, previousBestMs, unlockedDimension } }) {
  const time = formatDuration(score.timeMs);
  const comparison = formatComparison(score.timeMs, previousBestMs);
  const sentences = [
    `Still in ${time}`,
    isNewBest && 'New best',
    comparison,
    unlockedDimension && `${unlockedDimension}D is unlocked`,
  ];
  useAnnouncement(sentences.filter(Boolean).join('. '));

  return (
    <View style={styles.summary}>
      <AppText color={colors.textMuted}>Still in</AppText>
      <AppText variant="display" isTabular maxFontSizeMultiplier={1.15} style={styles.time}>
        {time}
      </AppText>
      <View style={styles.comparison}>
        {isNewBest && <Badge title="New best" accent={colors.success} />}
        {comparison && (
          <AppText variant="secondary" color={colors.textMuted} isCentered isTabular>
            {comparison}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center' },
  time: { fontSize: 52, lineHeight: 60 },
  comparison: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
});
