import { colors } from '../../utils/theme.js';
import { MuseDisplayScreen } from './MuseDisplayScreen.js';
import { MuseSetupScreen } from './MuseSetupScreen.js';

export const museMode = {
  name: 'Muse',
  tagline: 'Sit back and watch it drift.',
  icon: 'creation',
  accent: colors.muse,
  component: MuseSetupScreen,
  stackScreens: [
    {
      name: 'MuseDisplay',
      component: MuseDisplayScreen,
      options: { animation: 'fade', autoHideHomeIndicator: true, navigationBarHidden: true },
    },
  ],
};
