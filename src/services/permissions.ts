import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import { Camera } from 'expo-camera';

import { type PermissionStatus, toPermissionStatus } from './permissionStatus';
import type { PushService } from './push';

export type PermissionName = 'camera' | 'microphone' | 'notifications';

export interface PermissionService {
  getStatus(name: PermissionName): Promise<PermissionStatus>;
  request(name: PermissionName): Promise<PermissionStatus>;
  /** Calls `listener` after each request. Returns an unsubscriber. */
  subscribe(listener: () => void): () => void;
}

export function createPermissionService(push: PushService): PermissionService {
  const listeners = new Set<() => void>();
  const statusGetters = {
    camera: () => Camera.getCameraPermissionsAsync().then(toPermissionStatus),
    microphone: () => getRecordingPermissionsAsync().then(toPermissionStatus),
    notifications: () => push.getPermissionStatus(),
  };
  const requesters = {
    camera: () => Camera.requestCameraPermissionsAsync().then(toPermissionStatus),
    microphone: () => requestRecordingPermissionsAsync().then(toPermissionStatus),
    notifications: () => push.register(),
  };

  return {
    getStatus: (name) => statusGetters[name](),
    async request(name) {
      const status = await requesters[name]();
      listeners.forEach((listener) => listener());
      return status;
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
