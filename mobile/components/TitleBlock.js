import { StyleSheet, View } from 'react-native';

import { colors } from '../utils/theme.js';
import { AppText } from './AppText.js';

/** The heading of a screen or a sheet. It takes the free width of its row. */
export function TitleBlock({ title, subtitle, style }) {
  return (
    <View style={[styles.block, style]}>
      <AppText role="heading" variant="header" isCompact numberOfLines={1}>
        {title}
      </AppText>
      {subtitle && (
        <AppText variant="caption" color={colors.textMuted} isCompact numberOfLines={2}>
          {subtitle}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { flex: 1 },
});
