import { useFocusEffect } from '@react-navigation/native';
import {
  startTransition,
  useCallback,
  useDeferredValue,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import { RefreshControl, ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { useRequest } from '../../hooks/useRequest.js';
import { colors, getTint } from '../../utils/theme.js';
import { ENTRY_ROW_HEIGHT, EntryRow } from './EntryRow.js';

/** The height of everything on the screen but the list, at its smallest. */
const SURROUNDING_HEIGHT = 280;
const NO_ENTRIES = [];

/**
 * Renders the rows that fit the screen at once, and the others in the background once the tab has
 * been opened. Rows are keyed by index, so that another leaderboard only changes their text.
 */
export function EntryList({ label, entries = NO_ENTRIES, ownUserId, onRefresh, emptyContent }) {
  const scrollViewRef = useRef(null);
  // Only a pull sets `refreshing`: set from elsewhere, it shifts the scroll position on iOS.
  const { runRequest, isPending: isRefreshing } = useRequest();
  const { height } = useWindowDimensions();
  const visibleRowCount = Math.ceil((height - SURROUNDING_HEIGHT) / ENTRY_ROW_HEIGHT);
  const [hasBeenOpened, setHasBeenOpened] = useState(false);
  useFocusEffect(useCallback(() => startTransition(() => setHasBeenOpened(true)), []));
  const deferredEntries = useDeferredValue(hasBeenOpened ? entries : NO_ENTRIES);
  const rows = [
    ...entries.slice(0, visibleRowCount),
    ...deferredEntries.slice(visibleRowCount, entries.length),
  ];

  useLayoutEffect(() => {
    scrollViewRef.current.scrollTo({ y: 0, animated: false });
  }, [label]);

  return (
    <ScrollView
      ref={scrollViewRef}
      role="region"
      aria-label={label}
      tabIndex={0}
      indicatorStyle="white"
      contentContainerStyle={styles.content}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={() => runRequest(onRefresh)}
          tintColor={colors.play}
          colors={[colors.play]}
          progressBackgroundColor={colors.surfaceRaised}
        />
      }
    >
      {rows.length === 0 && emptyContent}
      {rows.map(({ rank, userId, displayName, timeMs }, index) => (
        <EntryRow
          key={index}
          rank={rank}
          displayName={displayName}
          timeMs={timeMs}
          isOwn={userId === ownUserId}
          style={userId === ownUserId ? styles.ownRow : styles.row}
        />
      ))}
    </ScrollView>
  );
}

const separator = { borderBottomWidth: 1, borderBottomColor: colors.surfaceRaised };

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  row: separator,
  ownRow: { ...separator, backgroundColor: getTint(colors.play) },
});
