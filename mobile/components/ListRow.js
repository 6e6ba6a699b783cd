import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../utils/theme.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';
import { Touchable } from './Touchable.js';

/**
 * A row of a ListCard. With `onPress` the row is a control that ends in a chevron, or in
 * `accessory` if given.
 */
export function ListRow({
  icon,
  title,
  detail,
  color,
  iconColor = color ?? colors.textMuted,
  accessory,
  onPress,
  ...touchableProps
}) {
  const content = (
    <>
      {icon && <Icon name={icon} color={iconColor} />}
      <View style={styles.texts}>
        <AppText variant="label" color={color}>
          {title}
        </AppText>
        {detail && (
          <AppText variant="secondary" color={colors.textMuted}>
            {detail}
          </AppText>
        )}
      </View>
      {accessory ?? (onPress && <Icon name="chevron-right" color={colors.textMuted} />)}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      label={title}
      accessibilityHint={detail}
      onPress={onPress}
      style={styles.row}
      {...touchableProps}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1, gap: 2 },
});
