import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { AppText } from '../../components/AppText.js';
import { colors, fonts, radii, spacing } from '../../utils/theme.js';

const MAX_FONT_SCALE = 1.6;

/** A labeled input that takes focus when it appears. `note` stands at the end of the label's row. */
export function TextField({ label, note, isInvalid, ...inputProps }) {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.field}>
      <View style={styles.labelRow}>
        <AppText aria-hidden variant="secondary" color={colors.textMuted} style={styles.label}>
          {label}
        </AppText>
        {note}
      </View>
      <TextInput
        autoFocus
        aria-label={label}
        autoCorrect={false}
        submitBehavior="submit"
        keyboardAppearance="dark"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.textMuted}
        selectionColor={colors.play}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, isFocused && styles.focused, isInvalid && styles.invalid]}
        {...inputProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1, fontFamily: fonts.semibold },
  input: {
    minHeight: 52,
    paddingHorizontal: spacing.md,
    borderWidth: 2,
    borderColor: colors.border,
    borderRadius: radii.control,
    outlineWidth: 0,
    outlineStyle: 'solid',
    backgroundColor: colors.surface,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: 17,
  },
  focused: { borderColor: colors.play },
  invalid: { borderColor: colors.danger },
});
