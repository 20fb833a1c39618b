import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { renderApp } from '../../../dev/testing';
import { chatBackend } from '../../../dev/testing/handlers/chat';
import { buildReminder, reminderBackend } from '../../../dev/testing/handlers/reminders';
import { failNextRequest, pressButton } from '../../../dev/testing/interactions';
import type { PermissionStatus } from '../../services/permissionStatus';

function createServicesWithPermission(status: PermissionStatus) {
  const services = createFakeServices();
  services.permissions.setStatus('notifications', status);
  return services;
}

function renderList(services = createFakeServices()) {
  reminderBackend.reminders = [buildReminder()];
  return renderApp({ initialRoute: 'Reminders', services });
}

const findButton = (name: string | RegExp) => screen.findByRole('button', { name });

test('creates a weekly reminder, and only then asks for permission', async () => {
  const services = createServicesWithPermission('undetermined');
  const { user } = await renderApp({ initialRoute: 'Reminders', services });
  await pressButton('Add a reminder');
  await user.paste(await screen.findByLabelText('Remind me to'), 'Stretch');
  await user.press(screen.getByText('Weekly'));
  fireEvent.changeText(screen.getByDisplayValue(/^\d\d:00$/), '21:15');
  expect(await services.push.getPermissionStatus()).toBe('undetermined');

  await pressButton('Add reminder');

  expect(await screen.findByRole('switch', { name: 'Stretch' })).toBeChecked();
  expect(reminderBackend.reminders[0]?.rrule).toMatch(/WEEKLY;BYDAY=\w\w;BYHOUR=21;BYMINUTE=15$/);
  expect(await services.push.getPermissionStatus()).toBe('granted');
});

test('asks for permission when the coach sets a reminder', async () => {
  const reminder = buildReminder();
  reminderBackend.reminders = [reminder];
  chatBackend.reply = { cards: [{ type: 'reminder', reminder }] };
  const services = createServicesWithPermission('undetermined');
  const { user } = await renderApp({ services });

  await user.paste(await screen.findByLabelText('Message'), 'Remind me to do cardio');
  await pressButton('Send');

  expect(await findButton(/Do cardio.*Every week on Mon, Wed, Fri/)).toBeOnTheScreen();
  expect(await services.push.getPermissionStatus()).toBe('granted');
});

test('refuses a weekly schedule with no day', async () => {
  const { user } = await renderList();
  await pressButton(/Do cardio/);
  for (const name of ['Monday', 'Wednesday', 'Friday']) {
    await user.press(await screen.findByRole('checkbox', { name }));
  }

  await pressButton('Save changes');

  expect(await screen.findByText('Choose at least one day.')).toBeOnTheScreen();
});

test('keeps the months and the week start of a schedule that is saved again', async () => {
  const schedule = { ...buildReminder().schedule, months: [6, 7], weekStart: 6 };
  reminderBackend.reminders = [buildReminder({ schedule })];
  await renderApp({ initialRoute: 'Reminders' });
  await pressButton(/Every week on Mon, Wed, Fri, only in Jun, Jul/);
  fireEvent.changeText(await screen.findByDisplayValue('07:00'), '08:00');

  await pressButton('Save changes');

  await waitFor(() =>
    expect(reminderBackend.reminders[0]?.rrule).toBe(
      'FREQ=WEEKLY;BYMONTH=6,7;BYDAY=MO,WE,FR;BYHOUR=8;BYMINUTE=0;WKST=SU',
    ),
  );
});

test('pauses a reminder with its switch', async () => {
  const { user } = await renderList();

  await user.press(await screen.findByRole('switch', { name: 'Do cardio' }));

  expect(await findButton(/Do cardio.*Paused/)).toBeOnTheScreen();
  await waitFor(() => expect(reminderBackend.reminders[0]?.active).toBe(false));
});

test('moves the switch back when pausing fails', async () => {
  failNextRequest('patch', '/reminders/:id');
  const { user } = await renderList();

  await user.press(await screen.findByRole('switch', { name: 'Do cardio' }));

  expect(await screen.findByText(/went wrong/)).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'Do cardio' })).toBeChecked();
});

test('deletes a reminder after a confirmation', async () => {
  await renderList();
  await pressButton(/Do cardio/);

  await pressButton('Delete reminder');
  await pressButton('Delete');

  expect(await screen.findByText('No reminders yet')).toBeOnTheScreen();
});

test('marks reminders and links to system settings when notifications are denied', async () => {
  const services = createServicesWithPermission('denied');
  const openSystemSettings = jest.spyOn(services, 'openSystemSettings');
  await renderList(services);

  await pressButton('Open Settings');

  expect(await screen.findByText('notifications off')).toBeOnTheScreen();
  expect(openSystemSettings).toHaveBeenCalled();
});

test('opens the screen of the notification that launched the app', async () => {
  const services = createFakeServices();
  jest.spyOn(services.push, 'onReceive').mockImplementationOnce((listener) => {
    const content = { id: '1', title: '', body: '', fireAtMs: 0, url: 'chalkline://reminders' };
    listener({ type: 'opened', notification: { ...content, channel: 'reminders' } });
    return () => {};
  });

  await renderApp({ services });

  expect(await screen.findByText('No reminders yet')).toBeOnTheScreen();
});
