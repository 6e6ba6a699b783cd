import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText.js';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { Icon } from '../../components/Icon.js';
import { ShareButton } from '../../components/ShareButton.js';
import { useAccount } from '../../contexts/AccountContext.js';
import { useLocalBests } from '../../contexts/localBests.js';
import { usePendingScores } from '../../contexts/ScoreQueueContext.js';
import { useOpenTab } from '../../hooks/useOpenTab.js';
import { formatDuration } from '../../utils/format.js';
import { getLeaderboardKey } from '../../utils/leaderboards.js';
import { colors, getTint, spacing } from '../../utils/theme.js';
import { EntryRow, entryRowStyle } from './EntryRow.js';

function UnrankedRow({ icon, message, actionProps }) {
  return (
    <Card style={[entryRowStyle, styles.unranked]}>
      <Icon name={icon} color={colors.textMuted} />
      <AppText color={colors.textMuted} isCompact style={styles.fill}>
        {message}
      </AppText>
      {actionProps && <Button variant="text" accent={colors.play} isCompact {...actionProps} />}
    </Card>
  );
}

/** The row pinned below the list: the player's own entry, or the next step toward one. */
export function OwnRow({ leaderboard, list }) {
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const { account } = useAccount();
  const { localBests, submitScores } = useLocalBests();
  const isOnLeaderboard = (score) => getLeaderboardKey(score) === getLeaderboardKey(leaderboard);
  const pendingScores = usePendingScores().filter(isOnLeaderboard);
  const localBest = localBests.find(isOnLeaderboard);

  if (!account) {
    return (
      <Button
        variant="filled"
        accent={colors.play}
        icon="login"
        title="Sign in to submit"
        isCompact
        onPress={() => navigation.navigate('SignIn')}
      />
    );
  }

  const isOwnList = list?.userId === account.userId;
  if (isOwnList && list.ownEntry) {
    const { rank, timeMs } = list.ownEntry;
    return (
      <Card testID="own-row" style={styles.ranked}>
        <EntryRow
          isOwn
          rank={rank}
          displayName={account.displayName}
          timeMs={timeMs}
          style={styles.entry}
        />
        <ShareButton
          leaderboard={leaderboard}
          bestTimeMs={timeMs}
          color={colors.play}
          style={styles.shareButton}
        />
      </Card>
    );
  }
  if (pendingScores.length > 0) {
    const time = formatDuration(Math.min(...pendingScores.map(({ timeMs }) => timeMs)));
    return <UnrankedRow icon="cloud-clock-outline" message={`Your ${time} is queued`} />;
  }
  if (localBest) {
    return (
      <UnrankedRow
        icon="cloud-upload-outline"
        message={`Your best is ${formatDuration(localBest.timeMs)}`}
        actionProps={{ title: 'Submit', onPress: () => submitScores([localBest]) }}
      />
    );
  }
  return (
    <UnrankedRow
      icon="account-circle-outline"
      message={isOwnList ? 'Not ranked here yet' : 'Your rank is not loaded yet'}
      actionProps={isOwnList && { title: 'Play', onPress: () => openTab('Play') }}
    />
  );
}

const styles = StyleSheet.create({
  ranked: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 2,
    borderColor: colors.play,
    backgroundColor: getTint(colors.play),
  },
  entry: { flex: 1, paddingLeft: spacing.md - 1, paddingRight: 0 },
  shareButton: { borderWidth: 0 },
  unranked: { minHeight: 52, paddingVertical: 0, paddingRight: spacing.xs },
  fill: { flex: 1 },
});
