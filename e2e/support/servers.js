import { fileURLToPath } from 'node:url';

export const PREVIEW_PORT = Number(process.env.PREVIEW_PORT ?? 8090);
export const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;

// The defaults follow PREVIEW_PORT, so that one variable separates two test runs on one machine.
export const API_PORT = Number(process.env.E2E_API_PORT ?? PREVIEW_PORT + 100);
export const API_URL = `http://127.0.0.1:${API_PORT}`;

export const MAIL_DIRECTORY = fileURLToPath(new URL('../../build/mail', import.meta.url));

/** Each run drops this database first, so it never comes from DATABASE_URL. */
const E2E_DATABASE_URL = process.env.E2E_DATABASE_URL ?? `postgres:///orthant_e2e_${PREVIEW_PORT}`;

export const SERVER_ENV = {
  DATABASE_URL: E2E_DATABASE_URL,
  DEV_THROTTLING: 'off',
  DEV_MAIL_DIRECTORY: MAIL_DIRECTORY,
};
