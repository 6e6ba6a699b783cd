import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { createApi } from '../../mobile/api/createApi.js';
import { openApp, pressButton } from './app.js';
import { API_URL, MAIL_DIRECTORY } from './servers.js';

/** A second client of the test server, beside the one in the page. */
export const api = createApi({ baseUrl: API_URL });

/** The server allows one code a minute per address, so each sign-in needs its own. */
export const createEmail = () => `player-${randomUUID().slice(0, 8)}@example.com`;

export const readCode = (email) => readFile(join(MAIL_DIRECTORY, `${email}.txt`), 'utf8');

export function createScore(overrides) {
  const achievedAt = new Date().toISOString();
  const defaults = { dimension: 3, difficulty: 'easy', timeMs: 35_000 };
  return { ...defaults, achievedAt, sessionId: randomUUID(), ...overrides };
}

const createdTokens = [];

/** Creates an account with a score for each of `scoreOverrides`, and returns its credentials. */
export async function createPlayer(displayName, scoreOverrides = []) {
  const email = createEmail();
  await api.requestCode({ email });
  const { token } = await api.verifyCode({ email, code: await readCode(email) });
  createdTokens.push(token);
  const profile = await api.updateProfile(token, { displayName });
  for (const overrides of scoreOverrides) await api.submitScore(token, createScore(overrides));
  return { token, ...profile };
}

/** Deletes the accounts that `createPlayer` made in this worker, so that later lists lack them. */
export const deletePlayers = () => Promise.all(createdTokens.splice(0).map(api.deleteAccount));

export function openAppSignedIn(page, credentials, records = {}) {
  return openApp(page, { records: { ...records, account: { credentials } } });
}

export const fillField = (page, name, text) => page.getByRole('textbox', { name }).fill(text);

export async function requestCode(page, email) {
  await fillField(page, 'Email', email);
  await pressButton(page, 'Send code');
}

/** Completes the email and code steps of the open Sign in screen with a new address. */
export async function signInAsNewPlayer(page) {
  const email = createEmail();
  await requestCode(page, email);
  await page.getByRole('heading', { name: 'Check your email' }).waitFor();
  await fillField(page, '6-digit code', await readCode(email));
}

function routeApi(page, path, handleRoute) {
  return page.route((url) => url.origin === API_URL && url.pathname === path, handleRoute);
}

/** Leaves each request to `path` unanswered. */
export const stallRequests = (page, path) => routeApi(page, path, () => {});

/** Answers each request to `path` with the server's error `code`. */
export function refuseRequests(page, path, status, code) {
  const headers = { 'Access-Control-Allow-Origin': '*' };
  return routeApi(page, path, (route) => route.fulfill({ status, headers, json: { error: code } }));
}
