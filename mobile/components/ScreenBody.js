import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '../utils/theme.js';

/** The padded area below the header. It fills the height, and scrolls when its content is taller. */
export function ScreenBody({ contentStyle, ...scrollViewProps }) {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, contentStyle]}
      {...scrollViewProps}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
});
