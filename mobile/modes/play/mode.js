import { colors } from '../../utils/theme.js';
import { PlaySelectScreen } from './PlaySelectScreen.js';

export const playMode = {
  name: 'Play',
  tagline: 'Swipe against the spin until it stops.',
  icon: 'gesture-swipe-horizontal',
  accent: colors.play,
  component: PlaySelectScreen,
  stackScreens: [],
};
