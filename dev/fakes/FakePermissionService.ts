import { Observable } from './Observable';
import type { PermissionName, PermissionService } from '../../src/services/permissions';
import type { PermissionStatus } from '../../src/services/permissionStatus';

/** Starts with everything granted. A request grants an undetermined permission. */
export class FakePermissionService implements PermissionService {
  readonly statuses = new Observable<Record<PermissionName, PermissionStatus>>({
    camera: 'granted',
    microphone: 'granted',
    notifications: 'granted',
  });

  subscribe = this.statuses.subscribe;

  setStatus(name: PermissionName, status: PermissionStatus): void {
    this.statuses.set({ ...this.statuses.get(), [name]: status });
  }

  async getStatus(name: PermissionName): Promise<PermissionStatus> {
    return this.statuses.get()[name];
  }

  async request(name: PermissionName): Promise<PermissionStatus> {
    if (this.statuses.get()[name] === 'undetermined') this.setStatus(name, 'granted');
    return this.getStatus(name);
  }
}
