import { StyleSheet, View } from 'react-native';

import { colors, getTint, radii, spacing } from '../utils/theme.js';
import { AppText } from './AppText.js';
import { Touchable } from './Touchable.js';

/**
 * One choice among `options`. The selected segment has a thicker outline as well as the `accent`.
 *
 * @param {{ options: { value: unknown, title: string }[] }} props
 */
export function SegmentedControl({ label, options, value, onChange, accent }) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.row}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const selectedColors = { borderColor: accent, backgroundColor: getTint(accent) };
        return (
          <Touchable
            key={option.title}
            role="radio"
            label={option.title}
            aria-checked={isSelected}
            onPress={() => {
              if (!isSelected) onChange(option.value);
            }}
            style={[styles.segment, isSelected && [styles.selected, selectedColors]]}
          >
            <AppText
              variant="label"
              color={isSelected ? accent : colors.textMuted}
              isCentered
              isCompact
            >
              {option.title}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  segment: {
    flex: 1,
    justifyContent: 'center',
    padding: spacing.xs + 1,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  selected: { borderWidth: 2, padding: spacing.xs },
});
