import createIconSet from '@expo/vector-icons/createIconSet';

import glyphMap from '../assets/icons/glyphMap.json';
import iconFont from '../assets/icons/MaterialCommunityIcons.ttf';
import { colors } from '../utils/theme.js';

/** Holds only the icons in use. After naming a new one, run `npm run icons`. */
const IconSet = createIconSet(glyphMap, 'orthant-icons', iconFont);

export const ICON_FONT_ASSET = IconSet.font;

/** A decorative glyph. The control or text beside it carries the accessibility label. */
export function Icon({ name, size = 22, color = colors.text }) {
  return <IconSet aria-hidden name={name} size={size} color={color} />;
}
