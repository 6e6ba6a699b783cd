import { getButton, openApp, openTab, pressButton } from '../support/app.js';
import {
  api,
  createEmail,
  createPlayer,
  createScore,
  fillField,
  openAppSignedIn,
  refuseRequests,
  requestCode,
  signInAsNewPlayer,
  stallRequests,
} from '../support/online.js';
import { captureState } from './captureState.js';

const LONG_NAME = 'Maximiliana Wolfgang';

const PROGRESS = {
  unlocked: [3, 4, 5],
  bestTimes: {
    '3-easy': createScore({ timeMs: 9310 }),
    '3-normal': createScore({ timeMs: 14_870 }),
    '4-easy': createScore({ timeMs: 77_420 }),
  },
};

const waitForAlert = (page) => page.getByRole('alert').waitFor();

async function showAccountSection(page, lastRowName) {
  await openTab(page, 'Settings');
  await getButton(page, lastRowName).evaluate((row) => row.scrollIntoView({ block: 'center' }));
}

async function openSignIn(page, records) {
  await openApp(page, { records });
  await openTab(page, 'Settings');
  await pressButton(page, 'Sign in');
}

async function openCodeStep(page) {
  await openSignIn(page);
  await requestCode(page, createEmail());
  await page.getByRole('heading', { name: 'Check your email' }).waitFor();
}

async function openSettingsSignedIn(page, records) {
  await openAppSignedIn(page, await createPlayer(LONG_NAME), records);
  await showAccountSection(page, 'Sign out');
}

async function openNameEditor(page) {
  await openSettingsSignedIn(page);
  await pressButton(page, `Change name, ${LONG_NAME}`);
}

async function openDeletion(page) {
  await openSettingsSignedIn(page);
  await pressButton(page, 'Delete account and online scores');
}

captureState('account-email', (page) => openSignIn(page));

captureState('account-invalid-email', async (page) => {
  await openSignIn(page);
  await requestCode(page, 'robin@example');
});

captureState('account-sending', async (page) => {
  await stallRequests(page, '/auth/request-code');
  await openSignIn(page);
  await requestCode(page, 'robin@example.com');
});

captureState('account-rate-limited', async (page) => {
  const email = createEmail();
  await api.requestCode({ email });
  await openSignIn(page);
  await requestCode(page, email);
  await waitForAlert(page);
});

captureState('account-offline', async (page) => {
  await openSignIn(page);
  await page.context().setOffline(true);
  await requestCode(page, 'robin@example.com');
  await waitForAlert(page);
});

captureState('account-code', async (page) => {
  await openCodeStep(page);
  await fillField(page, '6-digit code', '482');
});

captureState('account-wrong-code', async (page) => {
  await openCodeStep(page);
  await fillField(page, '6-digit code', '482913');
  await waitForAlert(page);
});

captureState('account-choose-name', async (page) => {
  await openSignIn(page);
  await signInAsNewPlayer(page);
  await page.getByRole('heading', { name: 'Choose your name' }).waitFor();
});

captureState('account-local-bests-offer', async (page) => {
  await openSignIn(page, { progress: PROGRESS });
  await signInAsNewPlayer(page);
  await fillField(page, 'Display name', LONG_NAME);
  await pressButton(page, 'Save name');
  await getButton(page, 'Not now').waitFor();
});

captureState('account-name-editing', openNameEditor);

captureState('account-invalid-name', async (page) => {
  await openNameEditor(page);
  await fillField(page, 'Display name', 'Robin_99!');
  await pressButton(page, 'Save name');
});

captureState('account-discard-name', async (page) => {
  await openNameEditor(page);
  await fillField(page, 'Display name', 'Robin');
  await pressButton(page, 'Close');
});

captureState('settings-signed-out', async (page) => {
  await openApp(page);
  await showAccountSection(page, 'Sign in');
});

captureState('settings-signed-in', (page) => openSettingsSignedIn(page, { progress: PROGRESS }));

captureState('settings-delete-confirmation', openDeletion);

captureState('settings-deletion-in-progress', async (page) => {
  await stallRequests(page, '/me');
  await openDeletion(page);
  await pressButton(page, 'Delete account');
});

captureState('settings-deletion-failed', async (page) => {
  await refuseRequests(page, '/me', 500, 'server_error');
  await openDeletion(page);
  await pressButton(page, 'Delete account');
  await waitForAlert(page);
});

captureState('settings-deletion-signed-out', async (page) => {
  await openDeletion(page);
  await refuseRequests(page, '/me', 401, 'unauthorized');
  await pressButton(page, 'Delete account');
  await getButton(page, 'Sign in again').waitFor();
});
