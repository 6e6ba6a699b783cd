import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button.js';
import { Notice } from '../../components/Notice.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { HypercubePreview } from '../../hypercube/HypercubePreview.js';
import { getErrorMessage } from '../../utils/errorMessages.js';
import { formatLeaderboard } from '../../utils/leaderboards.js';
import { colors, radii, spacing } from '../../utils/theme.js';
import { entryRowStyle, RANK_SIZE } from './EntryRow.js';

const SKELETON_NAME_WIDTHS = [96, 128, 72, 112, 88, 136, 80, 104, 120, 76];

function getErrorNotice(error) {
  if (error.isOffline) {
    return {
      icon: 'cloud-off-outline',
      accent: colors.textMuted,
      title: 'Leaderboard unavailable offline',
      message: 'It loads when you reconnect.',
    };
  }
  return {
    icon: 'alert-circle-outline',
    accent: colors.danger,
    title: 'Could not load the leaderboard',
    message: getErrorMessage(error),
  };
}

function Skeleton() {
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading the leaderboard"
      style={styles.skeleton}
    >
      {SKELETON_NAME_WIDTHS.map((width, index) => (
        <View
          key={index}
          style={[entryRowStyle, { opacity: 1 - index / SKELETON_NAME_WIDTHS.length }]}
        >
          <View style={styles.rankShape} />
          <View style={[styles.textShape, { width }]} />
          <View style={[styles.textShape, styles.timeShape]} />
        </View>
      ))}
    </View>
  );
}

/** Fills a list without entries. `hasList` means that the leaderboard is known to be empty. */
export function ListPlaceholder({ leaderboard, hasList, error, isRefreshing, onRefresh }) {
  const errorNotice = error && !hasList ? getErrorNotice(error) : null;
  useAnnouncement(errorNotice?.title);
  if (!hasList && !errorNotice) return <Skeleton />;
  return (
    <View style={styles.notice}>
      {errorNotice ? (
        <Notice {...errorNotice}>
          <Button icon="refresh" title="Retry" isBusy={isRefreshing} onPress={onRefresh} />
        </Notice>
      ) : (
        <>
          <HypercubePreview
            dimension={leaderboard.dimension}
            color={colors.play}
            style={styles.cube}
          />
          <Notice
            title="No times yet"
            message={`Solve ${formatLeaderboard(leaderboard)} to take first place.`}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexGrow: 1, justifyContent: 'center', padding: spacing.lg },
  cube: { minHeight: 96, maxHeight: 200 },
  skeleton: { ...StyleSheet.absoluteFill, overflow: 'hidden' },
  rankShape: {
    width: RANK_SIZE,
    height: RANK_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  textShape: { height: 12, borderRadius: radii.pill, backgroundColor: colors.border },
  timeShape: { width: 56, marginLeft: 'auto' },
});
