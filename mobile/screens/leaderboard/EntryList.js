import { FlatList, RefreshControl, StyleSheet } from 'react-native';

import { colors, getTint } from '../../utils/theme.js';
import { EntryRow } from './EntryRow.js';

/** Fills a phone's screen; the other rows render after the first frame. */
const INITIAL_ROW_COUNT = 12;

export function EntryList({ label, entries, ownUserId, isRefreshing, onRefresh, emptyContent }) {
  const renderEntry = ({ item: { rank, userId, displayName, timeMs } }) => (
    <EntryRow
      rank={rank}
      displayName={displayName}
      timeMs={timeMs}
      isOwn={userId === ownUserId}
      style={userId === ownUserId ? styles.ownRow : styles.row}
    />
  );
  return (
    <FlatList
      role="region"
      aria-label={label}
      tabIndex={0}
      data={entries}
      keyExtractor={({ userId }) => userId}
      renderItem={renderEntry}
      initialNumToRender={INITIAL_ROW_COUNT}
      ListEmptyComponent={emptyContent}
      indicatorStyle="white"
      contentContainerStyle={styles.content}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={onRefresh}
          tintColor={colors.play}
          colors={[colors.play]}
          progressBackgroundColor={colors.surfaceRaised}
        />
      }
    />
  );
}

const separator = { borderBottomWidth: 1, borderBottomColor: colors.surfaceRaised };

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  row: separator,
  ownRow: { ...separator, backgroundColor: getTint(colors.play) },
});
