import { sendMessage } from './support/chat';
import { expect, openTab, pressButton, test } from './support/fixtures';
import { addToHomeScreen, openWidgetPreviews } from './support/homeWidgets';

test('a chart on the home screen follows the logbook', async ({ page, createAccount, openApp }) => {
  const account = await createAccount();
  const widget = { type: 'stat', metricKeys: ['weight'], range: '7d', aggregation: 'last' };
  await account.api.post('/dashboards', { title: 'Scales', widgets: [widget] });
  await openApp(account);
  await openTab(page, 'Progress');
  await pressButton(page, 'Scales');
  await addToHomeScreen(page, 0);
  await pressButton(page, 'Done');

  await openTab(page, 'Coach');
  await sendMessage(page, 'I weigh 81.6 kg');

  await expect(await openWidgetPreviews(page)).toContainText('81.6');
});
