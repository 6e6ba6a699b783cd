import { fileURLToPath } from 'node:url';

export const PREVIEW_PORT = Number(process.env.PREVIEW_PORT ?? 8090);
export const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;

// The API port and the database follow PREVIEW_PORT, which thus separates two test runs on one machine.
export const API_PORT = PREVIEW_PORT + 100;
export const API_URL = `http://127.0.0.1:${API_PORT}`;

export const MAIL_DIRECTORY = fileURLToPath(new URL('../../build/mail', import.meta.url));

/** The developer's PostgreSQL server, with a database of its own, which each run drops first. */
const databaseUrl = new URL(process.env.DATABASE_URL ?? 'postgres:///');
databaseUrl.pathname = `/orthant_e2e_${PREVIEW_PORT}`;

export const SERVER_ENV = {
  DATABASE_URL: databaseUrl.href,
  DEV_THROTTLING: 'off',
  DEV_MAIL_DIRECTORY: MAIL_DIRECTORY,
};
