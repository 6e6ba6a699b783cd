import { act, screen } from '@testing-library/react-native';

import { REQUEST_TIMEOUT_MS } from '../../api/createApi.js';
import { advanceTime, openTab, pressButton, renderApp, restartApp } from '../../testing/app.js';
import { setAppState } from '../../testing/appState.js';
import { completeSignIn, setSwitches, signInAs, signOut } from '../../testing/online.js';
import { solvePuzzle, startPuzzle } from '../../testing/play.js';
import { getTestEmail } from '../../testing/services.js';

const RANKED = 'Rank 1 on the leaderboard';
const QUEUED = 'Score queued';
const NO_FAULT = { delayMs: 0, isOffline: false, refusal: null };
const FIRST_RETRY_MS = 2000;

const getRequestCount = ({ network }) => network.listRequests('post /scores').length;
const getUserId = ({ server }, name) => server.signIn(getTestEmail(name), name).userId;

/** Solves 3D Easy under `switches`, signed in as Robin unless `options` say otherwise. */
async function solveWith(switches, options = { signedInAs: 'Robin' }) {
  const services = await renderApp(options);
  await setSwitches(services, switches);
  await startPuzzle();
  await solvePuzzle();
  return services;
}

describe('the status on Result', () => {
  test('it reads as sending until the server answers with the rank', async () => {
    await solveWith({ delayMs: 3000 });
    expect(screen.getByText('Sending your time…')).toBeVisible();

    await advanceTime(3000);

    expect(screen.getByText(RANKED)).toBeVisible();
  });

  test.each([
    ['a timeout', { delayMs: REQUEST_TIMEOUT_MS }],
    ['a 500', { refusal: 'serverError' }],
    ['a 429', { refusal: 'rateLimited' }],
    ['HTML with status 200', { refusal: 'captivePortal' }],
  ])('after %s it reads as queued, then as ranked', async (description, switches) => {
    const services = await solveWith(switches);
    await advanceTime(REQUEST_TIMEOUT_MS);
    expect(screen.getByText(QUEUED)).toBeVisible();

    await setSwitches(services, NO_FAULT);
    await advanceTime(20_000);

    expect(screen.getByText(RANKED)).toBeVisible();
  });

  test('after a 422 it reads "Score not accepted", and nothing is retried', async () => {
    const services = await solveWith({ refusal: 'implausible' });
    expect(screen.getByText('Score not accepted')).toBeVisible();

    await restartApp(services);

    expect(getRequestCount(services)).toBe(1);
  });

  test('signing in from it and accepting the offer ranks the time', async () => {
    await solveWith(NO_FAULT, {});

    await pressButton('Sign in to submit');
    await completeSignIn(getTestEmail('Robin'));
    await pressButton(/^Continue as/);
    await pressButton('Submit time');

    expect(screen.getByText(RANKED)).toBeVisible();
  });

  test('after a declined offer it can still submit the time', async () => {
    await solveWith(NO_FAULT, {});
    await pressButton('Sign in to submit');
    await completeSignIn(getTestEmail('Robin'));
    await pressButton(/^Continue as/);
    await pressButton('Not now');

    await pressButton('Submit this time');

    expect(screen.getByText(RANKED)).toBeVisible();
  });
});

describe('Share on Result', () => {
  test('it shares the score card of a ranked time', async () => {
    const { shareLink } = await solveWith(NO_FAULT);

    await pressButton('Share your best time');

    expect(shareLink).toHaveBeenCalledTimes(1);
  });

  test('it is absent while the time is queued', async () => {
    await solveWith({ isOffline: true });

    expect(screen.queryByRole('button', { name: 'Share your best time' })).toBeNull();
  });
});

describe('a solve reaches the server exactly once', () => {
  test.each([
    ['before the server commits', { delayMs: 5000, refusal: 'serverError' }],
    ['after the server commits', { delayMs: 5000 }],
  ])('if the app is killed without an answer, %s', async (description, switches) => {
    const services = await solveWith(switches);
    await setSwitches(services, NO_FAULT);

    await restartApp(services);

    expect(getRequestCount(services)).toBe(2);
    expect(services.server.listScores()).toHaveLength(1);
  });

  test('if the server commits but the answer is lost', async () => {
    const services = await solveWith({ refusal: 'lostResponse' });

    await setSwitches(services, NO_FAULT);
    await advanceTime(FIRST_RETRY_MS);

    expect(screen.getByText(RANKED)).toBeVisible();
    expect(services.server.listScores()).toHaveLength(1);
  });

  test('if reconnect and foreground fire together', async () => {
    const services = await solveWith({ isOffline: true, delayMs: 500 });
    await setAppState('background');
    const initialCount = getRequestCount(services);

    await act(async () => services.network.setSwitches({ isOffline: false }));
    await setAppState('active');
    await advanceTime(500);

    expect(screen.getByText(RANKED)).toBeVisible();
    expect(getRequestCount(services)).toBe(initialCount + 1);
  });
});

test('a return to the foreground retries without waiting for the timer', async () => {
  const services = await solveWith({ refusal: 'serverError' });
  await setAppState('background');
  await setSwitches(services, NO_FAULT);

  await setAppState('active');

  expect(screen.getByText(RANKED)).toBeVisible();
});

describe('a 401', () => {
  test('signs out and keeps the score until the next sign-in', async () => {
    await setSwitches(await solveWith({ refusal: 'unauthorized' }), NO_FAULT);
    expect(screen.getByText('You were signed out. Your time is queued.')).toBeVisible();

    await pressButton('Sign in to submit');
    await completeSignIn(getTestEmail('Robin'));

    expect(screen.getByText(RANKED)).toBeVisible();
  });

  test('keeps the score for its owner if another user signs in from Result', async () => {
    await setSwitches(await solveWith({ refusal: 'unauthorized' }), NO_FAULT);

    await pressButton('Sign in to submit');
    await completeSignIn(getTestEmail('Kai'));
    await pressButton(/^Continue as/);

    expect(screen.getByText('Queued for another account')).toBeVisible();
  });

  test('leaves the list on the Leaderboard, now signed out', async () => {
    const { server } = await solveWith(NO_FAULT);
    server.revokeTokens();

    await pressButton('Leaderboard');

    expect(screen.getByLabelText(/^Rank 1, Robin, /)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Sign in to submit' })).toBeVisible();
  });
});

describe('a second user who signs in while the first has queued scores', () => {
  async function switchToSecondUser() {
    const services = await solveWith({ isOffline: true });
    await pressButton('Home');
    await signOut();
    await setSwitches(services, NO_FAULT);
    await signInAs(services, 'Kai');
    return services;
  }

  test('is not credited with them', async () => {
    const { server } = await switchToSecondUser();

    await advanceTime(FIRST_RETRY_MS);

    expect(server.listScores()).toEqual([]);
  });

  test('leaves them for their owner', async () => {
    const services = await switchToSecondUser();
    await signOut();

    await signInAs(services, 'Robin');

    expect(services.server.listScores()).toMatchObject([{ userId: getUserId(services, 'Robin') }]);
  });
});

test('the Leaderboard opens on the one just played', async () => {
  await renderApp();
  await startPuzzle(3, 'Normal');
  await solvePuzzle();
  await pressButton('Home');

  await openTab('Leaderboard');

  expect(screen.getByRole('radio', { name: 'Normal' })).toBeChecked();
});
