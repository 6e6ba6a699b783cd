import { expect, test } from '@playwright/test';

import { getButton, openApp, openTab, pressButton } from './support/app.js';
import {
  createEmail,
  fillField,
  readCode,
  requestCode,
  signInAsNewPlayer,
} from './support/online.js';

/** A 320×568 screen less its keyboard, which a browser does not show. */
const VIEWPORT_ABOVE_KEYBOARD = { width: 320, height: 568 - 253 };

test.describe('with the keyboard open on the smallest phone', () => {
  async function expectInView(page, fieldName, buttonName) {
    await expect(page.getByRole('alert')).toBeInViewport({ ratio: 1 });
    await expect(page.getByRole('textbox', { name: fieldName })).toBeInViewport({ ratio: 1 });
    await expect(getButton(page, buttonName)).toBeInViewport({ ratio: 1 });
  }

  test.beforeEach(async ({ page }) => {
    await openApp(page);
    await openTab(page, 'Settings');
    await pressButton(page, 'Sign in');
    await page.setViewportSize(VIEWPORT_ABOVE_KEYBOARD);
  });

  test('the email field, its error and its button are in view', async ({ page }) => {
    await page.getByRole('textbox', { name: 'Email' }).press('Enter');

    await expectInView(page, 'Email', 'Send code');
  });

  test('the code field, its error and its button are in view', async ({ page }) => {
    await requestCode(page, createEmail());

    await page.getByRole('textbox', { name: '6-digit code' }).press('Enter');

    await expectInView(page, '6-digit code', 'Sign in');
  });

  test('the name field, its error and its button are in view', async ({ page }) => {
    await signInAsNewPlayer(page);

    await page.getByRole('textbox', { name: 'Display name' }).press('Enter');

    await expectInView(page, 'Display name', 'Save name');
  });
});

test('the code field takes typed digits as soon as it appears', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Settings');
  await pressButton(page, 'Sign in');
  await requestCode(page, createEmail());
  await expect(page.getByRole('heading', { name: 'Check your email' })).toBeVisible();

  await page.keyboard.type('482');

  await expect(page.getByRole('textbox', { name: '6-digit code' })).toHaveValue('482');
});

test('sign-in accepts an address, a code and a name as people type and paste them', async ({
  page,
}) => {
  const email = createEmail();
  await openApp(page);
  await openTab(page, 'Settings');
  await pressButton(page, 'Sign in');

  await requestCode(page, ` ${email.toUpperCase()}\u200b `);
  await expect(page.getByRole('heading', { name: 'Check your email' })).toBeVisible();
  const code = await readCode(email);
  const spacedCode = `${code.slice(0, 3)} ${code.slice(3)}`;
  await fillField(page, '6-digit code', `10 Jan 2027 ${spacedCode} Enter it within 10 minutes.`);
  await fillField(page, 'Display name', '  E\u0301lodie\u00a0 Nuñez ');
  await pressButton(page, 'Save name');

  await expect(getButton(page, 'Change name, Élodie Nuñez')).toBeVisible();
});
