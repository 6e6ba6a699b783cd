import { StyleSheet, View } from 'react-native';

import { spacing } from '../utils/theme.js';
import { Button } from './Button.js';

/** Buttons that share a row and wrap when their titles do not fit. `buttons` holds Button props. */
export function ButtonRow({ buttons }) {
  return (
    <View style={styles.row}>
      {buttons.map((buttonProps) => (
        <Button
          key={buttonProps.title}
          style={[styles.button, buttons.length === 2 && styles.half]}
          {...buttonProps}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  half: { minWidth: '48%' },
  button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.sm },
});
