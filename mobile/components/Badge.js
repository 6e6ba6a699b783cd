import { StyleSheet, View } from 'react-native';

import { colors, fonts, radii, spacing } from '../utils/theme.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';

export function Badge({ title, icon, accent }) {
  return (
    <View style={[styles.badge, { backgroundColor: accent }]}>
      {icon && <Icon name={icon} size={14} color={colors.textOnAccent} />}
      <AppText variant="caption" color={colors.textOnAccent} style={styles.title}>
        {title}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.pill,
  },
  title: { fontFamily: fonts.bold },
});
