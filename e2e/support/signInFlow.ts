import { expect, type Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import type { ApiClient } from './apiClient';

/** Asks for a code for a new address on the Sign-in screen, and returns the mailed code. */
export async function requestLoginCode(page: Page, anonymousApi: ApiClient): Promise<string> {
  const email = `sam.${randomUUID().slice(0, 8)}@example.com`;
  await page.getByRole('textbox', { name: 'Email address' }).fill(email);
  await page.getByRole('button', { name: 'Email me a code' }).click();
  await expect(page.getByRole('textbox', { name: 'Six-digit code' })).toBeFocused();
  const { code } = await anonymousApi.get<{ code: string }>(`/dev/mail?to=${email}`);
  return code;
}
