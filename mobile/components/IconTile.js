import { StyleSheet, View } from 'react-native';

import { colors, radii } from '../utils/theme.js';
import { Icon } from './Icon.js';

export function IconTile({ icon, accent }) {
  return (
    <View style={[styles.tile, { backgroundColor: accent }]}>
      <Icon name={icon} size={28} color={colors.textOnAccent} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 52,
    height: 52,
    borderRadius: radii.card,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
