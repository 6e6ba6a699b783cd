export const colors = {
  background: '#14131F',
  surface: '#1F1D2E',
  surfaceRaised: '#2A2740',
  border: '#3D3959',
  text: '#F3F1FF',
  textMuted: '#A9A4C7',
  textOnAccent: '#14131F',
  sandbox: '#4FC3F7',
  muse: '#B39DFF',
  play: '#FFB74D',
  success: '#69DBA0',
  danger: '#FF8A80',
  black: '#000000',
  backdrop: '#08070DCC',
};

export const COLOR_PALETTE = [
  { id: 0, name: 'Sky', hex: '#4FC3F7' },
  { id: 1, name: 'Mint', hex: '#69DBA0' },
  { id: 2, name: 'Lime', hex: '#C6E86B' },
  { id: 3, name: 'Gold', hex: '#FFD54F' },
  { id: 4, name: 'Coral', hex: '#FF8A80' },
  { id: 5, name: 'Pink', hex: '#F48FD0' },
  { id: 6, name: 'Violet', hex: '#B39DFF' },
  { id: 7, name: 'White', hex: '#F3F1FF' },
];

/** The edge colors of x₁ to x₆. */
export const COORDINATE_COLORS = ['#FF8A80', '#69DBA0', '#4FC3F7', '#FFE866', '#B39DFF', '#FF6EC7'];

/** By rank. */
export const MEDAL_COLORS = { 1: '#FFD54F', 2: '#CFD2E0', 3: '#E0A070' };

/** Each weight is its own family: Android ignores a bundled font if `fontWeight` is also set. */
export const fonts = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

export const typography = {
  display: { fontFamily: fonts.bold, fontSize: 34 },
  title: { fontFamily: fonts.bold, fontSize: 20 },
  header: { fontFamily: fonts.bold, fontSize: 18 },
  body: { fontFamily: fonts.regular, fontSize: 15 },
  paragraph: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: fonts.semibold, fontSize: 15 },
  secondary: { fontFamily: fonts.regular, fontSize: 13 },
  caption: { fontFamily: fonts.regular, fontSize: 12 },
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const radii = { control: 10, card: 12, sheet: 20, pill: 999 };

export const TOUCH_TARGET_SIZE = 44;
export const MAX_CONTENT_WIDTH = 640;

/** The largest font scale of text in a row of fixed width, such as the tab bar or a header. */
export const COMPACT_FONT_SCALE = 1.3;

/** Returns the translucent form of `hex` that fills a selected control. */
export function getTint(hex) {
  return `${hex}24`;
}
