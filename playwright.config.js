import { defineConfig } from '@playwright/test';
import which from 'which';

import { API_PORT, API_URL, PREVIEW_PORT, PREVIEW_URL, SERVER_ENV } from './e2e/support/servers.js';

const SMALL_PHONE = { viewport: { width: 320, height: 568 }, insets: { top: 20 } };
const PHONE = { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } };
const TABLET = { viewport: { width: 820, height: 1180 }, insets: { top: 24, bottom: 20 } };

const SCREENSHOT_DEVICES = [
  { deviceName: '320x568', ...SMALL_PHONE, fontScale: 1 },
  { deviceName: '390x844', ...PHONE, fontScale: 1 },
  { deviceName: '820x1180', ...TABLET, fontScale: 1 },
  { deviceName: '320x568-large-text', ...SMALL_PHONE, fontScale: 2 },
  { deviceName: '390x844-large-text', ...PHONE, fontScale: 2 },
];

export default defineConfig({
  outputDir: 'build/test-results',
  globalSetup: './e2e/support/loadSamplePlayers.js',
  fullyParallel: true,
  timeout: 90_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    storageState: {
      cookies: [],
      origins: [{ origin: PREVIEW_URL, localStorage: [{ name: 'dev.apiUrl', value: API_URL }] }],
    },
    viewport: PHONE.viewport,
    hasTouch: true,
    isMobile: true,
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium') },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.js' },
    { name: 'benchmarks', testDir: 'benchmarks', testMatch: '*.bench.js' },
    ...SCREENSHOT_DEVICES.map(({ viewport, ...metadata }) => ({
      metadata,
      name: `screenshots-${metadata.deviceName}`,
      testDir: 'e2e/screenshots',
      testMatch: '*.states.js',
      use: { viewport, deviceScaleFactor: 2 },
    })),
  ],
  webServer: [
    {
      name: 'server',
      command: `poetry -C server run python -m dev.serve --port ${API_PORT} --reset`,
      env: SERVER_ENV,
      url: `${API_URL}/health`,
      timeout: 120_000,
    },
    {
      name: 'preview',
      command: `npm run build:preview && serve mobile/dev/build/preview --no-request-logging --listen tcp://127.0.0.1:${PREVIEW_PORT}`,
      env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', NO_UPDATE_CHECK: '1' },
      port: PREVIEW_PORT,
      timeout: 600_000,
      reuseExistingServer: !process.env.CI,
    },
  ],
});
