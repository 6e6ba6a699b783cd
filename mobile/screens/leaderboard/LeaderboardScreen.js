import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card.js';
import { Icon } from '../../components/Icon.js';
import { IconButton } from '../../components/IconButton.js';
import { Screen } from '../../components/Screen.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';
import { useAccount } from '../../contexts/AccountContext.js';
import { useSelectedLeaderboard } from '../../contexts/SelectedLeaderboardContext.js';
import { useRequest } from '../../hooks/useRequest.js';
import { formatLeaderboard } from '../../utils/leaderboards.js';
import { colors, spacing } from '../../utils/theme.js';
import { CacheNote } from './CacheNote.js';
import { EntryList } from './EntryList.js';
import { LeaderboardFilters } from './LeaderboardFilters.js';
import { ListPlaceholder } from './ListPlaceholder.js';
import { OwnRow } from './OwnRow.js';
import { useLeaderboard } from './useLeaderboard.js';

const SUBTITLES = {
  loading: 'Updating…',
  loaded: 'Top 50',
  offline: 'Offline',
  failed: 'Not updated',
};

const LIVE_SUBTITLE = (
  <>
    <Icon name="circle" size={10} color={colors.success} /> Live
  </>
);

export function LeaderboardScreen() {
  const { selectedLeaderboard: leaderboard } = useSelectedLeaderboard();
  const { account } = useAccount();
  const { list, status, error, isLive, refreshList } = useLeaderboard(leaderboard);
  const { runRequest, isPending: isRefreshing } = useRequest();
  const handleRefresh = () => runRequest(refreshList);
  const subtitle = status === 'loaded' && isLive ? LIVE_SUBTITLE : SUBTITLES[status];

  return (
    <Screen>
      <ScreenHeader title="Leaderboard" subtitle={isRefreshing ? SUBTITLES.loading : subtitle}>
        <IconButton icon="refresh" label="Refresh" onPress={handleRefresh} />
      </ScreenHeader>
      <View style={styles.body}>
        <LeaderboardFilters />
        <Card style={styles.listCard}>
          {list && error && <CacheNote isOffline={error.isOffline} fetchedAt={list.fetchedAt} />}
          <EntryList
            label={`Best times, ${formatLeaderboard(leaderboard)}`}
            entries={list?.entries}
            ownUserId={account?.userId}
            emptyContent={
              <ListPlaceholder
                leaderboard={leaderboard}
                hasList={list !== undefined}
                error={error}
                isRefreshing={isRefreshing}
                onRefresh={handleRefresh}
              />
            }
            onRefresh={refreshList}
          />
        </Card>
        <OwnRow leaderboard={leaderboard} list={list} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  listCard: { flex: 1 },
});
