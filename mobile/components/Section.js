import { StyleSheet, View } from 'react-native';

import { colors, fonts, spacing } from '../utils/theme.js';
import { AppText } from './AppText.js';

export function Section({ title, children }) {
  return (
    <View style={styles.section}>
      <AppText role="heading" variant="secondary" color={colors.textMuted} style={styles.title}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  title: { fontFamily: fonts.semibold },
});
