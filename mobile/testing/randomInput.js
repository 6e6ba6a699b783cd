import { act, fireEvent, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { REFUSALS } from '../dev/memoryNetwork.js';
import { TEST_CODE } from '../dev/memoryServer.js';
import { advanceTime } from './app.js';
import { setAppState } from './appState.js';
import { pressAndroidBack } from './backButton.js';
import { setSwitches } from './online.js';
import { solvePuzzle, swipeCube } from './play.js';

const TYPED_TEXTS = [
  'a@example.com',
  ' B@Example.com ',
  TEST_CODE,
  '000000',
  'New name',
  '<b>',
  '',
];
const BACKGROUND_DURATIONS_MS = [100, 10_000, 31 * 60_000];

/** An open dialog covers every other control. */
const getTopLayer = () => screen.UNSAFE_queryAllByType(Modal).at(-1) ?? screen.UNSAFE_root;

const hasHiddenAncestor = (element) =>
  element !== null && (element.props['aria-hidden'] || hasHiddenAncestor(element.parent));

/** Returns the reachable host elements that have the prop `propName`. */
function findReachable(propName) {
  return getTopLayer()
    .findAll(({ type, props }) => typeof type === 'string' && props[propName] !== undefined)
    .filter((element) => !hasHiddenAncestor(element));
}

export const findControls = () => findReachable('onClick');

export async function tapControl(control) {
  fireEvent.press(control);
  await advanceTime(35);
}

const isSwipeable = () => screen.queryByRole('progressbar', { name: 'Stillness' }) !== null;

/**
 * Returns the inputs of a random user, each with a relative `weight`. `isAvailable` tells whether
 * the current screen accepts the input. `pickItem(items)` makes every random choice.
 */
export function createRandomInputs(services, pickItem) {
  return [
    { name: 'tap', weight: 60, perform: () => tapControl(pickItem(findControls())) },
    { name: 'back', weight: 3, perform: pressAndroidBack },
    { name: 'wait', weight: 2, perform: () => advanceTime(1100) },
    {
      name: 'swipe',
      weight: 60,
      isAvailable: isSwipeable,
      perform: () => swipeCube(pickItem([-3000, -400, -20, 0, 20, 400, 3000])),
    },
    {
      name: 'solve',
      weight: 6,
      isAvailable: () => isSwipeable() && screen.queryByRole('timer') !== null,
      perform: () => solvePuzzle(),
    },
    {
      name: 'slide',
      weight: 30,
      isAvailable: () => screen.queryAllByRole('adjustable').length > 0,
      perform: async () => {
        const sliders = screen.getAllByTestId('rate-slider', { includeHiddenElements: true });
        await act(async () =>
          fireEvent(pickItem(sliders), 'valueChange', pickItem([0, 39, 40, 80])),
        );
      },
    },
    {
      name: 'type',
      weight: 150,
      isAvailable: () => findReachable('onChangeText').length > 0,
      perform: async () => {
        fireEvent.changeText(pickItem(findReachable('onChangeText')), pickItem(TYPED_TEXTS));
        await advanceTime(35);
      },
    },
    {
      name: 'background',
      weight: 3,
      perform: async () => {
        await setAppState('background');
        await advanceTime(pickItem(BACKGROUND_DURATIONS_MS));
        await setAppState('active');
      },
    },
    {
      name: 'connection',
      weight: 4,
      perform: () =>
        setSwitches(services, {
          isOffline: pickItem([false, false, true]),
          delayMs: pickItem([0, 0, 300, 20_000]),
          refusal: pickItem([null, null, null, pickItem(Object.keys(REFUSALS))]),
        }),
    },
  ];
}
