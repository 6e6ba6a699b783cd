import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement.js';
import { colors, spacing } from '../utils/theme.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';

/** An inline error, which the screen reader announces. */
export function ErrorMessage({ message, isCompact }) {
  useAnnouncement(message);
  return (
    <View accessible role="alert" style={styles.row}>
      <Icon name="alert-circle-outline" size={16} color={colors.danger} />
      <AppText
        variant="secondary"
        color={colors.danger}
        isCompact={isCompact}
        style={styles.message}
      >
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  message: { flexShrink: 1 },
});
