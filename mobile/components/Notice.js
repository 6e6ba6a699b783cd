import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../utils/theme.js';
import { AppText } from './AppText.js';
import { IconTile } from './IconTile.js';

/** A centered icon, title and message, such as an empty or error state. `children` are actions. */
export function Notice({ icon, accent, title, message, children }) {
  return (
    <View style={styles.notice}>
      {icon && <IconTile icon={icon} accent={accent} />}
      <AppText role="heading" variant="title" isCentered>
        {title}
      </AppText>
      <AppText variant="paragraph" color={colors.textMuted} isCentered style={styles.message}>
        {message}
      </AppText>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { alignItems: 'center', gap: spacing.md },
  message: { maxWidth: '100%' },
  actions: { width: '100%', maxWidth: 360, gap: spacing.sm, marginTop: spacing.xs },
});
