import { expect, type Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import type { ApiClient } from './apiClient';
import { pressButton } from './fixtures';

/** Asks for a code for a new address on the Sign-in screen, and returns the mailed code. */
export async function requestLoginCode(page: Page, anonymousApi: ApiClient): Promise<string> {
  const email = `sam.${randomUUID().slice(0, 8)}@example.com`;
  await page.getByRole('textbox', { name: 'Email address' }).fill(email);
  await pressButton(page, 'Email me a code');
  await expect(page.getByRole('textbox', { name: 'Six-digit code' })).toBeFocused();
  const { code } = await anonymousApi.get<{ code: string }>(`/dev/mail?to=${email}`);
  return code;
}
