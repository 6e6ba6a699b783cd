import { StyleSheet, Text } from 'react-native';

import { colors, COMPACT_FONT_SCALE, typography } from '../utils/theme.js';

/** Large type grows less than body text, as in both platforms' own text styles. */
const MAX_FONT_SCALES = { display: 1.4, title: 1.6, header: 1.7 };

/**
 * Text in one of the `typography` variants. `isTabular` aligns digits; `isCompact` limits the
 * font scale, for text in a row of fixed width.
 */
export function AppText({
  variant = 'body',
  color = colors.text,
  isCentered,
  isTabular,
  isCompact,
  style,
  ...textProps
}) {
  return (
    <Text
      maxFontSizeMultiplier={isCompact ? COMPACT_FONT_SCALE : MAX_FONT_SCALES[variant]}
      style={[
        typography[variant],
        { color },
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
