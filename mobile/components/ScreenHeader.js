import { StyleSheet, View } from 'react-native';

import { spacing } from '../utils/theme.js';
import { HomeButton } from './HomeButton.js';
import { TitleBlock } from './TitleBlock.js';

/** The home button, `title` over `subtitle`, and `children` as actions at the end of the row. */
export function ScreenHeader({ title, subtitle, children }) {
  return (
    <View style={styles.header}>
      <HomeButton />
      <TitleBlock title={title} subtitle={subtitle} style={styles.titles} />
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
  titles: { marginLeft: spacing.xs },
});
