import type { Page } from '@playwright/test';

/** Keeps requests to `url` pending. Returns a function that aborts them, and all later ones. */
export async function suspendRequests(page: Page, url: string | RegExp): Promise<() => void> {
  let abortRequests = () => {};
  const abortSignal = new Promise<void>((resolve) => (abortRequests = resolve));
  await page.route(url, (route) => abortSignal.then(() => route.abort()));
  return abortRequests;
}
