import { screen } from '@testing-library/react-native';

import { advanceTime, openTab, pressButton, renderApp } from '../../../testing/app.js';
import { getMeterText, startPuzzle, swipeCube } from '../../../testing/play.js';
import { createProgress } from '../../../testing/progress.js';

const queryOffer = () => screen.queryByRole('button', { name: 'Learn to play' });
const getHeading = (name) => screen.getByRole('heading', { name });

async function openTutorial() {
  await openTab('Play');
  await pressButton('How to play');
}

async function reachReadStep() {
  await swipeCube(-1250);
  await pressButton('Next axis');
  await pressButton('Next axis');
}

async function finishTutorial() {
  await reachReadStep();
  await swipeCube(1000);
  await advanceTime(1000);
}

test('the tutorial is offered while the player has no best time', async () => {
  await renderApp();
  await openTab('Play');

  await pressButton('Learn to play');

  expect(getHeading('Stop the spin')).toBeVisible();
});

test('the tutorial is not offered once the player has a best time', async () => {
  await renderApp({ records: { progress: createProgress(4, { '3-easy': 9810 }) } });

  await openTab('Play');

  expect(queryOffer()).toBeNull();
});

test('the tutorial leaves a paused session to continue', async () => {
  await renderApp();
  await startPuzzle();
  await pressButton('Home');
  await openTutorial();

  await finishTutorial();
  await pressButton('Done');

  expect(screen.getByRole('button', { name: 'Continue' })).toBeVisible();
});

describe('in the tutorial', () => {
  beforeEach(async () => {
    await renderApp();
    await openTutorial();
  });

  test('there is no timer', () => {
    expect(screen.queryByRole('timer')).toBeNull();
  });

  test('Skip returns to Play select', async () => {
    await pressButton('Skip');

    expect(queryOffer()).toBeVisible();
  });

  test('stopping the first plane asks for another', async () => {
    await swipeCube(-1250);

    expect(getHeading('Find the axis')).toBeVisible();
  });

  test('a swipe on a plane at rest is ignored', async () => {
    await swipeCube(-1250);
    const meterText = getMeterText();

    await swipeCube(1250);

    expect(getMeterText()).toBe(meterText);
  });

  test('selecting the turning plane explains the inset', async () => {
    await reachReadStep();

    expect(screen.getByText(/All blue.*Swipe right/)).toBeVisible();
  });

  test('a swipe in the wrong direction is corrected', async () => {
    await swipeCube(500);

    expect(screen.getByText(/Swipe left instead/)).toBeVisible();
  });

  test('a weak swipe is told that speed sets the change', async () => {
    await swipeCube(-300);

    expect(screen.getByText(/A faster swipe pushes harder/)).toBeVisible();
  });

  test('an overshoot asks for a slow swipe back', async () => {
    await swipeCube(-500);
    await swipeCube(-1000);

    expect(screen.getByText(/Swipe right, slowly/)).toBeVisible();
  });

  test('the hold leads to a real 3D Easy run', async () => {
    await finishTutorial();

    await pressButton('Play 3D Easy');

    expect(screen.getByRole('timer')).toBeVisible();
  });

  test('finishing records no progress', async () => {
    await finishTutorial();

    await pressButton('Done');

    expect(screen.getByText('Complete 3D to unlock')).toBeVisible();
  });
});
