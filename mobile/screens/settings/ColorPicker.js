import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText.js';
import { Icon } from '../../components/Icon.js';
import { Touchable } from '../../components/Touchable.js';
import { COLOR_PALETTE, colors, radii, spacing } from '../../utils/theme.js';

export function ColorPicker({ value, onChange }) {
  return (
    <View role="radiogroup" aria-label="Color" style={styles.grid}>
      {COLOR_PALETTE.map(({ id, name, hex }) => (
        <Touchable
          key={id}
          role="radio"
          label={name}
          aria-checked={id === value}
          onPress={() => onChange(id)}
          style={styles.option}
        >
          <View style={[styles.swatch, { backgroundColor: hex }]}>
            {id === value && <Icon name="check" size={24} color={colors.textOnAccent} />}
          </View>
          <AppText
            variant="caption"
            color={id === value ? colors.text : colors.textMuted}
            isCompact
          >
            {name}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm },
  option: { width: '25%', alignItems: 'center', gap: spacing.xs },
  swatch: {
    width: 44,
    height: 44,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
