import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { createMemoryStorage } from '../../../dev/memoryStorage.js';
import { advanceTime, pressButton, renderApp } from '../../../testing/app.js';
import { solvePuzzle, startPuzzle } from '../../../testing/play.js';
import { createProgress } from '../../../testing/progress.js';
import { playSuccessHaptic } from '../../../utils/haptics.js';
import { createSeed } from '../../../utils/random.js';

jest.mock('../../../utils/haptics.js');
jest.mock('../../../utils/random.js', () => {
  const random = jest.requireActual('../../../utils/random.js');
  return { ...random, createSeed: jest.fn(random.createSeed) };
});

async function openResult({ progress = {}, dimension = 3, difficulty = 'Easy' } = {}) {
  await renderApp({ records: { progress } });
  await startPuzzle(dimension, difficulty);
  await solvePuzzle();
}

test('a first solve is announced with its time, as a new best and with its unlock', async () => {
  await openResult();

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    expect.stringMatching(/^Still in 0:0\d\.\d\d\. New best\. 4D is unlocked$/),
  );
});

test('a solve plays one success haptic', async () => {
  await openResult();

  expect(playSuccessHaptic).toHaveBeenCalledTimes(1);
});

test('a faster time is a new best, without a second unlock message', async () => {
  await openResult({ progress: createProgress(4, { '3-easy': 60_000 }) });

  expect(screen.getByText('New best')).toBeVisible();
  expect(screen.queryByText(/is unlocked/)).toBeNull();
});

test('a slower time is compared with the best', async () => {
  await openResult({ progress: createProgress(4, { '3-easy': 1500 }) });

  expect(screen.getByText(/s behind your best, 0:01\.50/)).toBeVisible();
  expect(screen.queryByText('New best')).toBeNull();
});

test('Result opens only after the progress is stored', async () => {
  const storage = createMemoryStorage();
  let finishWrite;
  storage.setItem = (key) =>
    key === 'progress' && new Promise((resolve) => (finishWrite = resolve));
  await renderApp({ storage });
  await startPuzzle();

  await solvePuzzle();
  expect(screen.queryByText('Still in')).toBeNull();
  await act(async () => finishWrite());

  expect(screen.getByText('Still in')).toBeVisible();
});

test('Result opens although the progress cannot be stored', async () => {
  const storage = { ...createMemoryStorage(), setItem: () => Promise.reject(new Error('Full')) };
  await renderApp({ storage });
  await startPuzzle();

  await solvePuzzle();

  expect(screen.getByText('4D is unlocked')).toBeVisible();
});

test('a signed-in solve is submitted once', async () => {
  const { api } = await renderApp({ signedInAs: 'Robin' });
  const submitScore = jest.spyOn(api, 'submitScore');
  await startPuzzle();

  await solvePuzzle();

  expect(screen.getByText('Rank 1 on the leaderboard')).toBeVisible();
  expect(submitScore).toHaveBeenCalledTimes(1);
});

test('Next dimension starts the next cube at the same difficulty', async () => {
  await openResult({ difficulty: 'Normal' });

  await pressButton('Next dimension');

  expect(screen.getByRole('heading', { name: '4D · Normal' })).toBeVisible();
});

test('a 6D result has no Next dimension', async () => {
  await openResult({ progress: createProgress(6), dimension: 6 });

  expect(screen.getByRole('button', { name: 'Retry' })).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Next dimension' })).toBeNull();
});

test('a double tap on Retry starts one session, with a new seed', async () => {
  await openResult();
  createSeed.mockClear();
  const retryButton = screen.getByRole('button', { name: 'Retry' });

  act(() => {
    fireEvent.press(retryButton);
    fireEvent.press(retryButton);
  });
  await advanceTime(50);

  expect(createSeed).toHaveBeenCalledTimes(1);
  expect(screen.getAllByRole('timer', { includeHiddenElements: true })).toHaveLength(1);
});

test('Leaderboard opens its tab', async () => {
  await openResult();

  await pressButton('Leaderboard');

  expect(screen.getByRole('tab', { name: 'Leaderboard' })).toBeSelected();
});

test('acceptance check 11: the home button on Result opens Home', async () => {
  await openResult();

  await pressButton('Home');

  expect(screen.getByRole('heading', { name: 'Orthant' })).toBeVisible();
});
