import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText.js';
import { cardStyle } from '../../../components/Card.js';
import { Touchable } from '../../../components/Touchable.js';
import { fonts, radii, spacing } from '../../../utils/theme.js';
import { STEP_DELTAS } from '../rules.js';
import { useAdjustRate } from './useAdjustRate.js';

export function StepButtons() {
  const adjustRate = useAdjustRate();
  return (
    <View style={styles.row}>
      {STEP_DELTAS.map((delta) => (
        <Touchable
          key={delta}
          label={`Step ${delta < 0 ? 'down' : 'up'} ${Math.abs(delta)}`}
          onPress={() => adjustRate(delta)}
          style={[cardStyle, styles.button]}
        >
          <AppText variant="secondary" isCentered maxFontSizeMultiplier={1} style={styles.title}>
            {`${delta < 0 ? '−' : '+'}${Math.abs(delta)}`}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs },
  button: { flex: 1, justifyContent: 'center', borderRadius: radii.control },
  title: { fontFamily: fonts.bold },
});
