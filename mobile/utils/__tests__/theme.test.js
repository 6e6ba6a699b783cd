import { COLOR_PALETTE, colors, COORDINATE_COLORS } from '../theme.js';

/** Relative luminance, as WCAG 2 defines it. */
function getLuminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map((digits) => {
    const channel = parseInt(digits, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(lightHex, darkHex) {
  return (getLuminance(lightHex) + 0.05) / (getLuminance(darkHex) + 0.05);
}

test.each(COLOR_PALETTE)(
  'the display color $name has 8:1 contrast on the background',
  ({ hex }) => {
    expect(getContrast(hex, colors.background)).toBeGreaterThanOrEqual(8);
  },
);

test.each(COORDINATE_COLORS)(
  'the coordinate color %s has 7:1 contrast on the background',
  (hex) => {
    expect(getContrast(hex, colors.background)).toBeGreaterThanOrEqual(7);
  },
);

test.each(['text', 'textMuted', 'sandbox', 'muse', 'play', 'success', 'danger'])(
  'the %s color has 4.5:1 contrast on the lightest surface',
  (name) => {
    expect(getContrast(colors[name], colors.surfaceRaised)).toBeGreaterThanOrEqual(4.5);
  },
);
