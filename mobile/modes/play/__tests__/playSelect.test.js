import { screen } from '@testing-library/react-native';

import { openTab, pressButton, renderApp, restartApp, selectOption } from '../../../testing/app.js';
import { solvePuzzle, startPuzzle } from '../../../testing/play.js';
import { createProgress } from '../../../testing/progress.js';

const getDimensionCard = (dimension) =>
  screen.getByRole('button', { name: new RegExp(`^${dimension}D `) });

async function openPlaySelect(progress = {}) {
  const services = await renderApp({ records: { progress } });
  await openTab('Play');
  return services;
}

test('acceptance check 1: a fresh install enables only 3D, and 4D to 6D show locks', async () => {
  await openPlaySelect();

  expect(getDimensionCard(3)).toBeEnabled();
  for (const dimension of [4, 5, 6]) {
    expect(getDimensionCard(dimension)).toBeDisabled();
    expect(screen.getByText(`Complete ${dimension - 1}D to unlock`)).toBeVisible();
  }
  expect(screen.getAllByTestId('lock-icon')).toHaveLength(3);
});

test('acceptance check 2: solving 3D on Easy unlocks 4D', async () => {
  await renderApp();
  await startPuzzle(3, 'Easy');

  await solvePuzzle();

  expect(screen.getByText('4D is unlocked')).toBeVisible();
  await pressButton('Home');
  await openTab('Play');
  expect(getDimensionCard(4)).toBeEnabled();
});

test('a locked dimension does not start even if its card receives a press', async () => {
  await openPlaySelect();
  const lockedCard = screen.UNSAFE_getAllByProps({ dimension: 4, isLocked: true })[0];

  lockedCard.props.onPress();
  await selectOption('Hard');

  expect(screen.queryByRole('timer')).toBeNull();
});

test('a card shows the best time of the selected difficulty', async () => {
  await openPlaySelect(createProgress(4, { '3-easy': 9810, '3-hard': 31_500 }));

  await selectOption('Hard');

  expect(screen.getByText('0:31.50')).toBeVisible();
  expect(screen.queryByText('0:09.81')).toBeNull();
});

test('the Home card shows the highest unlock and the latest best time', async () => {
  await renderApp({
    records: { progress: createProgress(5, { '3-easy': 9810, '4-easy': 17_420 }) },
  });

  expect(
    screen.getByRole('button', { name: 'Play, 5D unlocked, 4D · Easy best 0:17.42' }),
  ).toBeVisible();
});

test('a new run replaces a paused one only after confirmation', async () => {
  await openPlaySelect(createProgress(4));
  await startPuzzle(3);
  await pressButton('Home');

  await startPuzzle(4);
  expect(screen.queryByRole('timer')).toBeNull();
  await pressButton('Start new run');

  expect(screen.getByRole('heading', { name: '4D · Easy' })).toBeVisible();
});

describe('resetting local progress', () => {
  const PROGRESS = createProgress(4, { '3-easy': 9810 });

  async function answerResetDialog(answer) {
    await openTab('Settings');
    await pressButton('Reset local progress');
    await pressButton(answer);
    await openTab('Play');
  }

  test('clears the stored unlocks and best times', async () => {
    const services = await openPlaySelect(PROGRESS);

    await answerResetDialog('Reset progress');
    await restartApp(services);
    await openTab('Play');

    expect(getDimensionCard(4)).toBeDisabled();
    expect(screen.queryByText('0:09.81')).toBeNull();
  });

  test('changes nothing when cancelled', async () => {
    await openPlaySelect(PROGRESS);

    await answerResetDialog('Cancel');

    expect(screen.getByText('0:09.81')).toBeVisible();
  });

  test('abandons a paused session, so that its locked dimension cannot continue', async () => {
    await openPlaySelect(PROGRESS);
    await startPuzzle(4);
    await pressButton('Home');

    await answerResetDialog('Reset progress');

    expect(screen.queryByRole('button', { name: 'Continue' })).toBeNull();
    expect(screen.getByText(/You reset your progress/)).toBeVisible();
  });
});
