import { StyleSheet, TextInput, View } from 'react-native';

import { AppText } from '../../components/AppText.js';
import { CODE_LENGTH, parseCodeInput } from '../../utils/accountRules.js';
import { colors, radii, spacing } from '../../utils/theme.js';

/** One box per digit, under a single invisible input, so that paste and autofill work as usual. */
export function CodeField({ value, isInvalid, onChangeText, onSubmitEditing }) {
  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[styles.box, index === value.length && styles.next, isInvalid && styles.invalid]}
          >
            <AppText variant="title" isTabular isCompact style={styles.digit}>
              {value[index]}
            </AppText>
          </View>
        ))}
      </View>
      <TextInput
        autoFocus
        aria-label={`${CODE_LENGTH}-digit code`}
        autoComplete="one-time-code"
        inputMode="numeric"
        submitBehavior="submit"
        keyboardAppearance="dark"
        value={value}
        onChangeText={(text) => onChangeText(parseCodeInput(text, value))}
        onSubmitEditing={onSubmitEditing}
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', gap: spacing.sm },
  box: {
    flex: 1,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.border,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  next: { borderColor: colors.play },
  invalid: { borderColor: colors.danger },
  digit: { fontSize: 24 },
  // iOS sends no touches to a view with an opacity of 0.01 or less. The tiny font puts every tap,
  // and so the caret, after the last digit.
  input: { opacity: 0.02, color: 'transparent', fontSize: 1 },
});
