import { Observable } from './Observable';
import type { PermissionService } from '../../src/services/permissions';
import type { PermissionStatus } from '../../src/services/permissionStatus';
import type { LocalNotification, PushEvent, PushService } from '../../src/services/push';

/** Stores scheduled notifications, and delivers one when `fire` is called. */
export class FakePushService implements PushService {
  /** Earliest first. */
  readonly scheduled = new Observable<LocalNotification[]>([]);
  private readonly listeners = new Set<(event: PushEvent) => void>();

  constructor(private readonly permissions: PermissionService) {}

  register(): Promise<PermissionStatus> {
    return this.permissions.request('notifications');
  }

  getPermissionStatus(): Promise<PermissionStatus> {
    return this.permissions.getStatus('notifications');
  }

  async schedule(notification: LocalNotification): Promise<void> {
    const others = this.scheduled.get().filter(({ id }) => id !== notification.id);
    this.scheduled.set([...others, notification].sort((a, b) => a.fireAtMs - b.fireAtMs));
  }

  async cancel(id: string): Promise<void> {
    this.scheduled.set(this.scheduled.get().filter((notification) => notification.id !== id));
  }

  async getScheduled(): Promise<LocalNotification[]> {
    return this.scheduled.get();
  }

  onReceive(listener: (event: PushEvent) => void): () => void {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  /** Delivers the scheduled notification `id` now, and returns it. */
  fire(id: string): LocalNotification {
    const notification = this.scheduled.get().find((candidate) => candidate.id === id);
    if (!notification) throw new Error(`No notification is scheduled with id "${id}".`);
    void this.cancel(id);
    this.listeners.forEach((listener) => listener({ type: 'delivered', notification }));
    return notification;
  }

  /** Reports a tap on `notification`. */
  open(notification: LocalNotification): void {
    this.listeners.forEach((listener) => listener({ type: 'opened', notification }));
  }
}
