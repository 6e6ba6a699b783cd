import { colors } from '../../utils/theme.js';
import { PlayScreen } from './PlayScreen.js';
import { ResultScreen } from './result/ResultScreen.js';
import { PlaySelectScreen } from './select/PlaySelectScreen.js';
import { TutorialScreen } from './tutorial/TutorialScreen.js';
import { usePlayStatus } from './usePlayStatus.js';

/** The iOS back gesture would take a swipe to the right away from the puzzle. */
const PUZZLE_OPTIONS = { animation: 'fade', gestureEnabled: false };

/** From iOS 26 the back gesture covers the whole screen, where a late swipe would close Result. */
const RESULT_OPTIONS = { animation: 'fade', fullScreenGestureEnabled: false };

export const playMode = {
  name: 'Play',
  tagline: 'Swipe against the spin until it stops.',
  icon: 'gesture-swipe-horizontal',
  accent: colors.play,
  component: PlaySelectScreen,
  stackScreens: [
    { name: 'PlaySession', component: PlayScreen, options: PUZZLE_OPTIONS },
    { name: 'PlayTutorial', component: TutorialScreen, options: PUZZLE_OPTIONS },
    { name: 'PlayResult', component: ResultScreen, options: RESULT_OPTIONS },
  ],
  useStatus: usePlayStatus,
};
