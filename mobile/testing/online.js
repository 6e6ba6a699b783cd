import { act, fireEvent, screen } from '@testing-library/react-native';

import { createUuid, TEST_CODE } from '../dev/memoryServer.js';
import { advanceTime, openTab, pressButton } from './app.js';
import { getTestEmail } from './services.js';

export function createScore(index, overrides) {
  return {
    dimension: 3,
    difficulty: 'easy',
    timeMs: 20_000,
    achievedAt: '2026-01-01T12:00:00.000Z',
    sessionId: createUuid(index),
    ...overrides,
  };
}

/** Returns the data of the record at `key` in an in-memory `storage`. */
export const readRecord = (storage, key) => JSON.parse(storage.items[key] ?? '{}').data;

export async function setSwitches({ network }, changes) {
  await act(async () => network.setSwitches(changes));
  await advanceTime(50);
}

export async function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime(50);
}

export async function requestCode(email) {
  await typeText('Email', email);
  await pressButton('Send code');
}

/** Completes the email and code steps of the open Sign in screen. */
export async function completeSignIn(email) {
  await requestCode(email);
  await typeText('6-digit code', TEST_CODE);
}

/** Signs in from Settings to an account named `displayName`, which it creates if necessary. */
export async function signInAs({ server }, displayName) {
  server.signIn(getTestEmail(displayName), displayName);
  await openTab('Settings');
  await pressButton('Sign in');
  await completeSignIn(getTestEmail(displayName));
}

export async function signOut() {
  await openTab('Settings');
  await pressButton('Sign out');
}
