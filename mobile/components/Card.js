import { StyleSheet, View } from 'react-native';

import { colors, radii } from '../utils/theme.js';

export function Card({ style, ...viewProps }) {
  return <View style={[cardStyle, style]} {...viewProps} />;
}

/** Also used by a Touchable that looks like a card. */
export const { cardStyle } = StyleSheet.create({
  cardStyle: {
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
});
