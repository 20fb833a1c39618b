import * as Notifications from 'expo-notifications';
import { z } from 'zod';

import { t } from '../i18n';
import { type PermissionStatus, toPermissionStatus } from './permissionStatus';

const CHANNELS = ['reminders', 'coach', 'restTimer'] as const;

const localNotificationSchema = z.object({
  id: z.string(),
  channel: z.enum(CHANNELS),
  title: z.string(),
  body: z.string(),
  /** Epoch milliseconds. A notification whose time has passed is shown at once. */
  fireAtMs: z.number(),
  /** The deep link that a tap opens. */
  url: z.string(),
});

export type LocalNotification = z.infer<typeof localNotificationSchema>;

export interface PushEvent {
  type: 'delivered' | 'opened';
  notification: LocalNotification;
}

export interface PushService {
  /** Requests permission to show notifications. */
  register(): Promise<PermissionStatus>;
  getPermissionStatus(): Promise<PermissionStatus>;
  /** Replaces any scheduled notification that has the same `id`. */
  schedule(notification: LocalNotification): Promise<void>;
  cancel(id: string): Promise<void>;
  getScheduled(): Promise<LocalNotification[]>;
  /** Also reports the tap that launched the app, to the first listener. Returns an unsubscriber. */
  onReceive(listener: (event: PushEvent) => void): () => void;
}

// iOS truncates a date trigger to whole seconds and rejects one that is not in the future.
const MIN_TRIGGER_DELAY_MS = 2_000;

function createChannel(channel: LocalNotification['channel']): Promise<unknown> {
  return Notifications.setNotificationChannelAsync(channel, {
    name: t(`device.notificationChannels.${channel}`),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

function buildTrigger({ channel, fireAtMs }: LocalNotification): Notifications.DateTriggerInput {
  return {
    type: Notifications.SchedulableTriggerInputTypes.DATE,
    date: Math.max(fireAtMs, Date.now() + MIN_TRIGGER_DELAY_MS),
    channelId: channel,
  };
}

// Triggers read back differently on each platform, so `data` carries the whole notification.
function parseRequest(request: Notifications.NotificationRequest): LocalNotification | undefined {
  return localNotificationSchema.safeParse(request.content.data).data;
}

function subscribeToEvents(listener: (event: PushEvent) => void): () => void {
  function emitEvent(type: PushEvent['type'], { request }: Notifications.Notification): void {
    const notification = parseRequest(request);
    if (notification) listener({ type, notification });
  }
  function handleResponse(response: Notifications.NotificationResponse): void {
    Notifications.clearLastNotificationResponse();
    emitEvent('opened', response.notification);
  }

  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  const subscriptions = [
    Notifications.addNotificationReceivedListener((received) => emitEvent('delivered', received)),
    Notifications.addNotificationResponseReceivedListener(handleResponse),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

export function createPushService(): PushService {
  Notifications.setNotificationHandler({
    async handleNotification({ request }) {
      // In the foreground, the app shows the end of a rest itself.
      const isShown = parseRequest(request)?.channel !== 'restTimer';
      return {
        shouldShowBanner: isShown,
        shouldShowList: isShown,
        shouldPlaySound: true,
        shouldSetBadge: false,
      };
    },
  });

  return {
    async register() {
      // Android 13 shows its prompt only after a channel exists.
      await Promise.all(CHANNELS.map(createChannel));
      return toPermissionStatus(await Notifications.requestPermissionsAsync());
    },
    getPermissionStatus: () => Notifications.getPermissionsAsync().then(toPermissionStatus),
    async schedule(notification) {
      const { id, title, body, channel } = notification;
      await createChannel(channel);
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true, data: notification },
        trigger: buildTrigger(notification),
      });
    },
    cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
    async getScheduled() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.flatMap((request) => parseRequest(request) ?? []);
    },
    onReceive: subscribeToEvents,
  };
}
