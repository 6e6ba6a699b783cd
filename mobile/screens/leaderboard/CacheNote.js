import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText.js';
import { Icon } from '../../components/Icon.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { colors, spacing } from '../../utils/theme.js';

/** Formats `date` as "3:42 PM", followed by "on Jan 9" if it is not today. */
function formatFetchTime(date) {
  const time = date.toLocaleTimeString(undefined, { hour: 'numeric', minute: '2-digit' });
  if (date.toDateString() === new Date().toDateString()) return time;
  return `${time} on ${date.toLocaleDateString(undefined, { month: 'short', day: 'numeric' })}`;
}

/** Stands above a list that could not be updated. */
export function CacheNote({ isOffline, fetchedAt }) {
  const cause = isOffline ? 'Offline' : 'Not updated';
  const message = `${cause} · cached at ${formatFetchTime(new Date(fetchedAt))}`;
  useAnnouncement(message);
  return (
    <View style={styles.note}>
      <Icon name={isOffline ? 'cloud-off-outline' : 'history'} size={16} color={colors.play} />
      <AppText variant="secondary" isCompact style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: colors.surfaceRaised,
  },
  message: { flex: 1 },
});
