import type { PermissionResponse } from 'expo';

/** `undetermined` means that a request shows the system's prompt; `denied`, that it does not. */
export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export function toPermissionStatus({ granted, canAskAgain }: PermissionResponse): PermissionStatus {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}
