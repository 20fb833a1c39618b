import type { Nudge, ReminderOccurrence } from '../../../api';
import { t } from '../../../i18n';
import type { LocalNotification, PushService } from '../../../services/push';

/** Returns the screen where the user can act on a reminder about `entryKind`. */
function getDestinationPath(entryKind: ReminderOccurrence['entryKind']): string {
  if (!entryKind) return 'reminders';
  return entryKind === 'workout' ? 'train' : 'coach';
}

function buildReminderNotification(occurrence: ReminderOccurrence): LocalNotification {
  const fireAtMs = Date.parse(occurrence.fireAt);
  return {
    id: `reminder:${occurrence.reminderId}:${fireAtMs}`,
    channel: 'reminders',
    title: t('reminders.notification.reminder'),
    body: occurrence.text,
    fireAtMs,
    url: `chalkline://${getDestinationPath(occurrence.entryKind)}`,
  };
}

export function buildNudgeNotification({ id, messageId, reason, text }: Nudge): LocalNotification {
  return {
    id: `nudge:${id}`,
    channel: 'coach',
    title: t(`reminders.notification.${reason}`),
    body: text,
    fireAtMs: Date.now(),
    url: `chalkline://messages/${messageId}`,
  };
}

/**
 * Makes the phone's future reminder notifications equal to `occurrences`. Those that are due are
 * left alone: the system may be about to show one, or may have shown it already.
 */
export async function reconcileReminders(
  push: PushService,
  occurrences: ReminderOccurrence[],
  isCanceled: () => boolean,
): Promise<void> {
  const isFutureReminder = ({ channel, fireAtMs }: LocalNotification) =>
    channel === 'reminders' && fireAtMs > Date.now();
  const expected = occurrences.map(buildReminderNotification);
  const scheduled = (await push.getScheduled()).filter(isFutureReminder);

  // Canceling comes first, so that the total stays within iOS's limit.
  const obsolete = scheduled.filter(({ id }) => expected.every((item) => item.id !== id));
  await Promise.all(obsolete.map(({ id }) => push.cancel(id)));

  for (const notification of expected) {
    const { id, body } = notification;
    const isCurrent = scheduled.some((item) => item.id === id && item.body === body);
    if (isCanceled()) return;
    if (!isCurrent && isFutureReminder(notification)) await push.schedule(notification);
  }
}

export async function cancelAllNotifications(push: PushService): Promise<void> {
  const scheduled = await push.getScheduled();
  await Promise.all(scheduled.map(({ id }) => push.cancel(id)));
}
