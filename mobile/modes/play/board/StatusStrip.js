import { StyleSheet } from 'react-native';

import { Card } from '../../../components/Card.js';
import { spacing } from '../../../utils/theme.js';

export function StatusStrip({ children }) {
  return <Card style={styles.strip}>{children}</Card>;
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    marginHorizontal: spacing.lg,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
});
