import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { REQUEST_TIMEOUT_MS } from '../../../api/createApi.js';
import { TEST_CODE } from '../../../dev/memoryServer.js';
import { advanceTime, openTab, pressButton, renderApp, restartApp } from '../../../testing/app.js';
import { mockBackHandler, pressAndroidBack } from '../../../testing/backButton.js';
import {
  completeSignIn,
  createScore,
  requestCode,
  setSwitches,
  signInAs,
  signOut,
  typeText,
} from '../../../testing/online.js';

const EMAIL = 'robin@example.com';
const LOCAL_BEST = createScore(1);
const WITH_LOCAL_BEST = { records: { progress: { bestTimes: { '3-easy': LOCAL_BEST } } } };

const getHeading = (name) => screen.getByRole('heading', { name });

async function openSignIn() {
  const services = await renderApp();
  await openTab('Settings');
  await pressButton('Sign in');
  return services;
}

describe('email step', () => {
  test('an invalid address gets an error and no request', async () => {
    const { network } = await openSignIn();

    await requestCode('robin@example');

    expect(screen.getByRole('alert')).toHaveTextContent(/Enter an email address like/);
    expect(network.listRequests('post /auth/request-code')).toEqual([]);
  });

  test('offline, the error says so and the address stays', async () => {
    await setSwitches(await openSignIn(), { isOffline: true });

    await requestCode(EMAIL);

    expect(screen.getByRole('alert')).toHaveTextContent(/offline/);
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(EMAIL);
  });

  test('a timeout is reported as one, not as being offline', async () => {
    await setSwitches(await openSignIn(), { delayMs: Infinity });
    await requestCode(EMAIL);

    await advanceTime(REQUEST_TIMEOUT_MS);

    expect(screen.getByRole('alert')).toHaveTextContent(/took too long/);
  });

  test('a rate limit says how long to wait', async () => {
    await setSwitches(await openSignIn(), { refusal: 'rateLimited' });

    await requestCode(EMAIL);

    expect(screen.getByRole('alert')).toHaveTextContent(/Try again in 30 seconds/);
  });

  test('a code that was already sent can be entered despite the rate limit', async () => {
    const { api } = await openSignIn();
    await api.requestCode({ email: EMAIL });
    await requestCode(EMAIL);

    await pressButton('I already have a code');
    await typeText('6-digit code', TEST_CODE);

    expect(getHeading('Choose your name')).toBeVisible();
  });
});

describe('code step', () => {
  async function openCodeStep() {
    const services = await openSignIn();
    await requestCode(EMAIL);
    return services;
  }

  test('the field asks the system for a one-time code', async () => {
    await openCodeStep();

    expect(screen.getByLabelText('6-digit code')).toHaveProp('autoComplete', 'one-time-code');
  });

  test('a pasted code signs in without a press', async () => {
    await openCodeStep();

    await typeText('6-digit code', ' 123 456 ');

    expect(getHeading('Choose your name')).toBeVisible();
  });

  test('a wrong code gets an error', async () => {
    await openCodeStep();

    await typeText('6-digit code', '000000');

    expect(screen.getByRole('alert')).toHaveTextContent(/wrong or expired/);
  });

  test('the resend countdown shows the seconds left', async () => {
    await openCodeStep();

    await advanceTime(36_000);

    expect(screen.getByText('Send a new code in 0:24')).toBeVisible();
  });

  test('a new code can be sent after the countdown', async () => {
    await openCodeStep();
    await advanceTime(60_000);

    await pressButton('Send a new code');

    expect(screen.getByText(/We sent a new code/)).toBeVisible();
  });

  if (Platform.OS === 'android') {
    test('Android Back returns to the address', async () => {
      mockBackHandler();
      await openCodeStep();

      await pressAndroidBack();

      expect(screen.getByLabelText('Email')).toHaveDisplayValue(EMAIL);
    });
  }
});

describe('after the code', () => {
  test('sign-in returns to the screen that it was opened from', async () => {
    const { server } = await renderApp();
    server.signIn(EMAIL, 'Robin');
    await openTab('Leaderboard');
    await pressButton('Sign in to submit');

    await completeSignIn(EMAIL);

    expect(getHeading('Leaderboard')).toBeVisible();
  });

  test('a new account can choose its name', async () => {
    await openSignIn();
    await completeSignIn(EMAIL);

    await typeText('Display name', 'Robin');
    await pressButton('Save name');

    expect(screen.getByRole('button', { name: 'Change name, Robin' })).toBeVisible();
  });

  test('a new account can keep its generated name', async () => {
    await openSignIn();
    await completeSignIn(EMAIL);

    await pressButton(/^Continue as Player/);

    expect(screen.getByRole('button', { name: /^Change name, Player/ })).toBeVisible();
  });

  test('the sign-in survives a restart', async () => {
    const services = await renderApp();
    await signInAs(services, 'Robin');

    await restartApp(services);
    await openTab('Settings');

    expect(screen.getByRole('button', { name: 'Change name, Robin' })).toBeVisible();
  });

  test('a failed write to the secure store is reported', async () => {
    const services = await renderApp();
    services.secureStorage.setItem = () => Promise.reject(new Error('Keystore unavailable.'));
    await restartApp(services);

    await signInAs(services, 'Robin');

    expect(screen.getByRole('alert')).toHaveTextContent(/could not save/);
  });
});

describe('offer to submit local bests', () => {
  test('accepting submits them', async () => {
    const services = await renderApp(WITH_LOCAL_BEST);
    await signInAs(services, 'Robin');

    await pressButton('Submit time');

    expect(services.server.listScores()).toMatchObject([{ sessionId: LOCAL_BEST.sessionId }]);
  });

  test('declining submits nothing', async () => {
    const services = await renderApp(WITH_LOCAL_BEST);
    await signInAs(services, 'Robin');

    await pressButton('Not now');

    expect(services.server.listScores()).toEqual([]);
  });

  test('declined times can be submitted from Settings', async () => {
    const services = await renderApp(WITH_LOCAL_BEST);
    await signInAs(services, 'Robin');
    await pressButton('Not now');

    await pressButton('Submit your best times');
    await pressButton('Submit time');

    expect(services.server.listScores()).toHaveLength(1);
  });

  test('submitted times are not offered to another user', async () => {
    const services = await renderApp(WITH_LOCAL_BEST);
    await signInAs(services, 'Robin');
    await pressButton('Submit time');
    await signOut();

    await signInAs(services, 'Kai');

    expect(getHeading('Settings')).toBeVisible();
  });
});

test('acceptance check 11: the home button on Sign in opens Home', async () => {
  await openSignIn();

  await pressButton('Home');

  expect(getHeading('Orthant')).toBeVisible();
});
