import { test as baseTest, expect, type Page } from '@playwright/test';

import { ApiClient } from './apiClient';
import { API_PORT } from './environment';
import { captureVariants } from './screenCapture';

export { expect };

interface AccountOptions {
  units?: 'kg' | 'lb';
  plan?: 'free' | 'basic' | 'premium';
  /** Omitted for an empty account. */
  history?: 'demo' | 'large';
}

export interface Account {
  email: string;
  accessToken: string;
  refreshToken: string;
  api: ApiClient;
}

interface Fixtures {
  /** A client with no account. */
  anonymousApi: ApiClient;
  /** Creates an onboarded account in the browser's time zone. */
  createAccount: (options?: AccountOptions) => Promise<Account>;
  /** Opens the app, signed in to `account`. */
  openApp: (account: Account) => Promise<void>;
  /** `createAccount`, then `openApp`. */
  signIn: (options?: AccountOptions) => Promise<Account>;
  /** Writes `screenshots/<name>.<variant>.png`, by default for `light` and `dark`. */
  captureScreen: (name: string) => Promise<void>;
}

// The browser logs every error status and lost connection, which tests cause on purpose.
const NETWORK_LOG_PATTERN = /^(Failed to load resource|WebSocket connection to)/;

/** A string `name` is the button's whole label. */
export async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name, exact: true }).first().click();
}

export async function openTab(
  page: Page,
  name: 'Coach' | 'Logbook' | 'Train' | 'Progress',
): Promise<void> {
  await page.getByRole('tab', { name, exact: true }).click();
}

export const test = baseTest.extend<Fixtures>({
  async page({ page }, provide, testInfo) {
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
    page.on('console', (message) => {
      const isAppError = message.type() === 'error' && !NETWORK_LOG_PATTERN.test(message.text());
      if (isAppError) errors.push(message.text());
    });
    await page.addInitScript((settings) => Object.assign(localStorage, settings), {
      'chalkline.dev.apiPort': API_PORT,
      'chalkline.dev.frame': testInfo.project.name === 'screenshots' ? 'on' : 'off',
    });

    await provide(page);

    expect(errors, 'console errors').toEqual([]);
  },

  anonymousApi: ({ request }, provide) => provide(new ApiClient(request)),

  createAccount: ({ anonymousApi, request, timezoneId }, provide) =>
    provide(async (options) => {
      const settings = { units: 'kg', timezone: timezoneId, ...options };
      const session = await anonymousApi.post<Omit<Account, 'api'>>('/dev/accounts', settings);
      return { ...session, api: new ApiClient(request, session.accessToken) };
    }),

  openApp: ({ page }, provide) =>
    provide(async ({ accessToken, refreshToken }) => {
      await page.addInitScript(
        (tokens) => {
          // The script runs on every load, and a reload must not undo a sign-out.
          if (sessionStorage.getItem(tokens.refreshToken)) return;
          sessionStorage.setItem(tokens.refreshToken, 'stored');
          localStorage.setItem('chalkline.dev.tokens', JSON.stringify(tokens));
        },
        { accessToken, refreshToken },
      );
      await page.goto('/');
      await expect(page.getByRole('tab', { name: 'Logbook' })).toBeVisible();
    }),

  signIn: ({ createAccount, openApp }, provide) =>
    provide(async (options) => {
      const account = await createAccount(options);
      await openApp(account);
      return account;
    }),

  captureScreen: ({ page }, provide) => provide((name) => captureVariants(page, name)),
});
