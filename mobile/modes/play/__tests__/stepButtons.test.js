import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import {
  advanceTime,
  openTab,
  pressButton,
  pressControl,
  renderApp,
  restartApp,
} from '../../../testing/app.js';
import { solvePuzzle, startPuzzle } from '../../../testing/play.js';
import { createProgress } from '../../../testing/progress.js';

const MAX_ACTION_COUNT = 200;
const RECORDS = { progress: { prefersStepButtons: true } };

const getLastAnnouncement = () => AccessibilityInfo.announceForAccessibility.mock.lastCall[0];

/** Plays as a screen reader user would: each action follows from the last announcement. */
async function solveFromAnnouncements() {
  for (let count = 0; count < MAX_ACTION_COUNT && getLastAnnouncement() !== 'Hold still'; count++) {
    const [, length, direction, stillness] =
      getLastAnnouncement().match(/(Long|Short) trails.*Step (up|down)\. Stillness (\d\.\d+)/) ??
      [];
    const stepSize = [0.5, 0.05].find((size) => stillness > size) ?? 0.01;
    await pressButton(length === 'Long' ? `Step ${direction} ${stepSize}` : 'Next axis');
  }
  await advanceTime(1000);
}

test('a session has no step buttons by default', async () => {
  await renderApp();

  await startPuzzle();

  expect(screen.queryByRole('button', { name: /^Step (up|down)/ })).toBeNull();
});

test('the setting says beforehand that such a run is not ranked', async () => {
  await renderApp();

  await openTab('Play');

  expect(screen.getByRole('switch', { name: 'Step buttons' })).toHaveTextContent(
    /never go on a leaderboard/,
  );
});

test('the setting survives a restart', async () => {
  const services = await renderApp();
  await openTab('Play');

  await pressControl('switch', 'Step buttons');
  await restartApp(services);
  await startPuzzle();

  expect(screen.getAllByRole('button', { name: /^Step (up|down)/ })).toHaveLength(6);
});

test('a card shows the best time of the selected controls', async () => {
  const progress = {
    ...createProgress(4, { '3-easy': 9810 }),
    assistedBestTimes: createProgress(4, { '3-easy': 31_500 }).bestTimes,
  };
  await renderApp({ records: { progress } });
  await openTab('Play');

  await pressControl('switch', 'Step buttons');

  expect(screen.getByRole('button', { name: /^3D .*Step best 0:31\.50$/ })).toBeVisible();
});

test('Hard is solved from the announcements alone, and unlocks the next dimension', async () => {
  await renderApp({ records: RECORDS });
  await startPuzzle(3, 'Hard');

  await solveFromAnnouncements();

  expect(screen.getByText('4D is unlocked')).toBeVisible();
});

test('every step is announced, even if the description stays the same', async () => {
  await renderApp({ records: { progress: { ...createProgress(6), prefersStepButtons: true } } });
  await startPuzzle(6, 'Hard');
  while (!getLastAnnouncement().includes('Not circling')) await pressButton('Next axis');
  const announcement = getLastAnnouncement();
  AccessibilityInfo.announceForAccessibility.mockClear();

  await pressButton('Step up 0.01');

  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([[announcement]]);
});

test('a run with step buttons is not submitted, and Result says so', async () => {
  const { api } = await renderApp({ records: RECORDS, signedInAs: 'Robin' });
  const submitScore = jest.spyOn(api, 'submitScore');
  await startPuzzle();

  await solvePuzzle();

  expect(screen.getByText('Step buttons are not ranked')).toBeVisible();
  expect(submitScore).not.toHaveBeenCalled();
});
