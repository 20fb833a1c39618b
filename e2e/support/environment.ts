import { execSync } from 'node:child_process';

/** The test stack listens on four consecutive ports, starting at `E2E_BASE_PORT`. */
const basePort = Number(process.env.E2E_BASE_PORT ?? 18740);

export const API_PORT = basePort;
export const PREVIEW_PORT = basePort + 1;
export const API_URL = `http://127.0.0.1:${API_PORT}/api/v1`;
export const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;

const AFTERNOON_HOUR = 13;

function buildDatabaseUrl(): string {
  const url = new URL(process.env.DATABASE_URL ?? 'postgres:///chalkline');
  url.pathname += '_e2e';
  return url.toString();
}

export const SERVER_ENVIRONMENT = {
  API_HOST: '127.0.0.1',
  API_PORT: String(API_PORT),
  FAKE_SMTP_PORT: String(basePort + 2),
  FAKE_HTTP_PORT: String(basePort + 3),
  DATABASE_URL: buildDatabaseUrl(),
  REDIS_PREFIX: `chalkline-e2e-${basePort}`,
};

/** Returns a zone in which it is now early afternoon, so that no test runs across midnight. */
export function findAfternoonTimeZone(): string {
  const offsetHours = AFTERNOON_HOUR - new Date().getUTCHours();
  // The sign of an `Etc/GMT` zone is the opposite of its offset's.
  return offsetHours === 0
    ? 'UTC'
    : `Etc/GMT${offsetHours > 0 ? '-' : '+'}${Math.abs(offsetHours)}`;
}

export function findChromium(): string {
  return process.env.CHROMIUM_PATH ?? execSync('command -v chromium').toString().trim();
}
