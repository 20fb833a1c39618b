import { waitFor } from '@testing-library/react-native';

import { syncNotifications } from './syncNotifications';
import { launchSyncedStore, restartStore } from '../../../../dev/testing';
import { reminderBackend } from '../../../../dev/testing/handlers/reminders';
import { type Nudge, type ReminderOccurrence, signOut } from '../../../api';

const START_MS = Date.now();
const HOUR_MS = 3_600_000;
const NUDGE: Nudge = { id: 'n', reason: 'plateau', sentAt: '', messageId: 'm', text: 'Flat.' };

function buildOccurrence(text: string, hoursAhead: number): ReminderOccurrence {
  const fireAt = new Date(START_MS + hoursAhead * HOUR_MS).toISOString();
  return { reminderId: 'r', fireAt, text, entryKind: null };
}

async function launchWithOccurrences(...occurrences: ReminderOccurrence[]) {
  reminderBackend.occurrences = occurrences;
  const { services, store } = await launchSyncedStore();
  await store.dispatch(syncNotifications());
  const listBodies = () => services.push.scheduled.get().map(({ body }) => body);
  return { services, store, listBodies };
}

test('replaces changed occurrences and cancels removed ones', async () => {
  const { store, listBodies } = await launchWithOccurrences(
    buildOccurrence('70 g left', 1),
    buildOccurrence('Removed', 2),
  );
  reminderBackend.occurrences = [buildOccurrence('40 g left', 1), buildOccurrence('Added', 3)];

  await store.dispatch(syncNotifications());

  expect(listBodies()).toEqual(['40 g left', 'Added']);
});

test('does not schedule an occurrence whose time has passed on the phone', async () => {
  const { listBodies } = await launchWithOccurrences(buildOccurrence('Shown already', -0.01));

  expect(listBodies()).toEqual([]);
});

test('keeps the scheduled reminders when a sync fails', async () => {
  const { services, store, listBodies } = await launchWithOccurrences(buildOccurrence('Run', 1));
  services.network.setOnline(false);

  await expect(store.dispatch(syncNotifications())).rejects.toMatchObject({ kind: 'offline' });

  expect(listBodies()).toEqual(['Run']);
});

test('cancels every notification at sign-out', async () => {
  const { store, listBodies } = await launchWithOccurrences(buildOccurrence('Run', 1));

  await store.dispatch(signOut());

  await waitFor(() => expect(listBodies()).toEqual([]));
});

test('announces a nudge from the background task', async () => {
  const { services } = await launchWithOccurrences();
  reminderBackend.nudges = [NUDGE];

  await services.backgroundTask.runTask();

  expect(services.push.scheduled.get()).toMatchObject([{ url: 'chalkline://messages/m' }]);
});

test('does not announce a nudge again after a restart', async () => {
  reminderBackend.nudges = [NUDGE];
  const { services, store, listBodies } = await launchWithOccurrences();
  services.push.fire('nudge:n');

  const nextStore = await restartStore(store, services);
  await nextStore.dispatch(syncNotifications());

  expect(listBodies()).toEqual([]);
});
