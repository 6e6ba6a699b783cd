import { screen } from '@testing-library/react-native';

import { openTab, pressButton, renderApp } from '../../../testing/app.js';
import {
  completeSignIn,
  createScore,
  readRecord,
  setSwitches,
  signInAs,
  signOut,
  typeText,
} from '../../../testing/online.js';
import { createTestServices } from '../../../testing/services.js';

const getButton = (name) => screen.getByRole('button', { name });

async function openSettings(options) {
  const services = await renderApp({ signedInAs: 'Robin', ...options });
  await openTab('Settings');
  return services;
}

describe('display name', () => {
  async function typeName(text) {
    const services = await openSettings();
    await pressButton('Change name, Robin');
    await typeText('Display name', text);
    return services;
  }

  test('a saved name appears in Settings', async () => {
    await typeName('  Robin   Two ');

    await pressButton('Save name');

    expect(getButton('Change name, Robin Two')).toBeVisible();
  });

  test('an invalid name gets an error that names the rule', async () => {
    await typeName('Robin!');

    await pressButton('Save name');

    expect(screen.getByRole('alert')).toHaveTextContent(/only letters, digits and spaces/);
  });

  test('a failed save keeps the typed name', async () => {
    await setSwitches(await typeName('Robin Two'), { isOffline: true });

    await pressButton('Save name');

    expect(screen.getByRole('alert')).toHaveTextContent(/offline/);
    expect(screen.getByLabelText('Display name')).toHaveDisplayValue('Robin Two');
  });

  test('the typed name survives a 401 and the sign-in after it', async () => {
    const { server } = await typeName('Robin Two');
    server.revokeTokens();
    await pressButton('Save name');

    await pressButton('Sign in again');
    await completeSignIn('robin@example.com');

    expect(screen.getByLabelText('Display name')).toHaveDisplayValue('Robin Two');
  });

  test.each(['Close', 'Home'])('%s asks before it discards a typed name', async (buttonName) => {
    await typeName('Robin Two');

    await pressButton(buttonName);
    await pressButton('Cancel');

    expect(screen.getByLabelText('Display name')).toHaveDisplayValue('Robin Two');
  });

  test('Discard continues to where the user was going', async () => {
    await typeName('Robin Two');
    await pressButton('Home');

    await pressButton('Discard');

    expect(screen.getByRole('heading', { name: 'Orthant' })).toBeVisible();
  });

  test('an unchanged name closes without a question', async () => {
    await typeName('Robin');

    await pressButton('Close');

    expect(screen.getByRole('heading', { name: 'Settings' })).toBeVisible();
  });
});

test('sign-out works offline', async () => {
  const services = await openSettings();
  await setSwitches(services, { isOffline: true });

  await signOut();

  expect(getButton('Sign in')).toBeVisible();
  expect(readRecord(services.secureStorage, 'account').credentials).toBeNull();
});

describe('deletion', () => {
  async function deleteAccount() {
    await pressButton('Delete account and online scores');
    await pressButton('Delete account');
  }

  test('nothing is deleted without the confirmation', async () => {
    const { network } = await openSettings();

    await pressButton('Delete account and online scores');
    await pressButton('Cancel');

    expect(network.listRequests('delete /me')).toEqual([]);
  });

  test('a failure is shown in the dialog', async () => {
    await setSwitches(await openSettings(), { isOffline: true });

    await deleteAccount();

    expect(screen.getByRole('alert')).toHaveTextContent(/offline/);
  });

  test('after a failure the user stays signed in', async () => {
    await setSwitches(await openSettings(), { isOffline: true });
    await deleteAccount();

    await pressButton('Cancel');

    expect(getButton('Sign out')).toBeVisible();
  });

  test('it removes the queued scores of that user only', async () => {
    const { server, network } = createTestServices();
    const { userId } = server.signIn('robin@example.com', 'Robin');
    const otherEntry = createScore(1, { userId: 'another user' });
    const records = { scoreQueue: { entries: [otherEntry, createScore(2, { userId })] } };
    network.setSwitches({ refusal: 'rateLimited' });
    const services = await openSettings({ server, network, records });
    await setSwitches(services, { refusal: null });

    await deleteAccount();

    expect(readRecord(services.storage, 'scoreQueue').entries).toEqual([otherEntry]);
  });

  test('it clears the cached leaderboards', async () => {
    const { storage } = await openSettings();
    await openTab('Leaderboard');
    await openTab('Settings');

    await deleteAccount();

    expect(readRecord(storage, 'leaderboardCache').lists).toEqual({});
  });

  test('its local bests are not offered to the next account', async () => {
    const records = { progress: { bestTimes: { '3-easy': createScore(1) } } };
    const services = await openSettings({ records });
    await pressButton('Submit your best times');
    await pressButton('Submit time');
    await deleteAccount();

    await signInAs(services, 'Kai');

    expect(screen.queryByRole('button', { name: /^Submit/ })).toBeNull();
  });

  test('after a 401 the dialog leads to Sign in', async () => {
    const { server } = await openSettings();
    server.revokeTokens();
    await deleteAccount();

    await pressButton('Sign in again');

    expect(screen.getByLabelText('Email')).toBeVisible();
  });
});
