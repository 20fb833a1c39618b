import { expect, openTab, pressButton, test } from './support/fixtures';

test('screens that were never opened show their data offline', async ({
  page,
  context,
  signIn,
}) => {
  const prefetchResponses = [/\/dashboards\/[\w-]+$/, /\/records\/overview$/, /\/reminders$/].map(
    (urlPattern) => page.waitForResponse(urlPattern, { timeout: 0 }),
  );
  await signIn({ history: 'demo' });
  for (const response of await Promise.all(prefetchResponses)) await response.finished();

  await context.setOffline(true);

  await openTab(page, 'Progress');
  await expect(page.getByRole('button', { name: /^Trend weight/ })).toBeVisible();
  await page.getByRole('tab', { name: 'Records' }).click();
  await expect(page.getByText(/^Latest record/)).toBeVisible();
  await pressButton(page, 'Reminders');
  await expect(page.getByRole('switch', { name: 'Do cardio' })).toBeVisible();
});
