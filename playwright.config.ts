import { defineConfig } from '@playwright/test';

import {
  API_PORT,
  findAfternoonTimeZone,
  findChromium,
  PREVIEW_PORT,
  PREVIEW_URL,
  SERVER_ENVIRONMENT,
} from './e2e/support/environment';

export default defineConfig({
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testDir: 'e2e/screenshots', testMatch: '*.screenshots.ts' },
    {
      name: 'benchmarks',
      testDir: 'e2e/benchmarks',
      testMatch: '*.benchmark.ts',
      timeout: 600_000,
    },
  ],
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    isMobile: true,
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: findAfternoonTimeZone(),
    actionTimeout: 15_000,
    permissions: ['camera', 'microphone'],
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--use-fake-device-for-media-stream',
        '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
      ],
    },
  },
  webServer: [
    {
      command: 'npm run -s dev:prepare && npm run -s dev:server',
      env: SERVER_ENVIRONMENT,
      port: API_PORT,
      timeout: 300_000,
      reuseExistingServer: !process.env.CI,
      gracefulShutdown: { signal: 'SIGTERM', timeout: 5_000 },
    },
    {
      command: `npx expo serve --port ${PREVIEW_PORT} dev/dist`,
      port: PREVIEW_PORT,
      reuseExistingServer: !process.env.CI,
    },
  ],
});
