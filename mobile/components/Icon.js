import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import { colors } from '../utils/theme.js';

/** A decorative glyph. The control or text beside it carries the accessibility label. */
export function Icon({ name, size = 22, color = colors.text }) {
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={color} />;
}
