import { Platform, Pressable, StyleSheet } from 'react-native';

import { TOUCH_TARGET_SIZE } from '../utils/theme.js';

/** The base of every control: a required label, a 44-point target, pressed and disabled states. */
export function Touchable({
  label,
  role = 'button',
  isDisabled = false,
  style,
  ...pressableProps
}) {
  if (!label) throw new TypeError('Touchable requires a non-empty `label` for screen readers.');
  return (
    <Pressable
      role={role}
      aria-label={label}
      // iOS has no trait for the tab role, so VoiceOver would read only the label.
      accessibilityHint={role === 'tab' && Platform.OS === 'ios' ? 'Tab' : undefined}
      disabled={isDisabled}
      style={({ pressed }) => [
        styles.target,
        isDisabled && styles.disabled,
        style,
        pressed && styles.pressed,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_TARGET_SIZE, minHeight: TOUCH_TARGET_SIZE },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
