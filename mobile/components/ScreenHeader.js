import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../utils/theme.js';
import { AppText } from './AppText.js';
import { HomeButton } from './HomeButton.js';

/** The home button, `title` over `subtitle`, and `children` as actions at the end of the row. */
export function ScreenHeader({ title, subtitle, children }) {
  return (
    <View style={styles.header}>
      <HomeButton />
      <View style={styles.titles}>
        {title && (
          <AppText role="heading" variant="header" isCompact numberOfLines={1}>
            {title}
          </AppText>
        )}
        {subtitle && (
          <AppText variant="caption" color={colors.textMuted} isCompact numberOfLines={2}>
            {subtitle}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  titles: { flex: 1, marginLeft: spacing.xs },
});
