import { ActivityIndicator, StyleSheet } from 'react-native';

import { colors, fonts, radii, spacing, TOUCH_TARGET_SIZE } from '../utils/theme.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';
import { Touchable } from './Touchable.js';

/**
 * A button with a visible `title`, which is also its accessibility `label` by default.
 * While `isBusy` it shows a spinner and ignores presses.
 *
 * @param {{ variant?: 'filled' | 'outlined' | 'text' }} props `accent` colors a filled button's
 *   background, and the title of the other variants.
 */
export function Button({
  title,
  label = title,
  icon,
  variant = 'outlined',
  accent = colors.text,
  isBusy = false,
  isCompact,
  onPress,
  style,
  ...touchableProps
}) {
  const isFilled = variant === 'filled';
  const contentColor = isFilled ? colors.textOnAccent : accent;
  return (
    <Touchable
      label={label}
      aria-busy={isBusy}
      onPress={isBusy ? undefined : onPress}
      style={[
        styles.button,
        styles[variant],
        isCompact && styles.compact,
        isFilled && { backgroundColor: accent },
        style,
      ]}
      {...touchableProps}
    >
      {isBusy && <ActivityIndicator aria-hidden size="small" color={contentColor} />}
      {!isBusy && icon && <Icon name={icon} size={20} color={contentColor} />}
      <AppText color={contentColor} isCentered isCompact={isCompact} style={styles.title}>
        {title}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: 48,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  outlined: { borderWidth: 1, borderColor: colors.border },
  text: { minHeight: TOUCH_TARGET_SIZE },
  compact: { minHeight: TOUCH_TARGET_SIZE },
  title: { flexShrink: 1, fontFamily: fonts.bold },
});
