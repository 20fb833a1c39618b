import { useEffect, useState } from 'react';

import type { PermissionName } from './permissions';
import type { PermissionStatus } from './permissionStatus';
import { useServices } from './ServicesContext';

interface Permission {
  /** False until the system has reported `status`, which until then is `undetermined`. */
  isLoaded: boolean;
  status: PermissionStatus;
  request: () => Promise<PermissionStatus>;
}

/** Tracks the permission `name`, including changes made in system settings. */
export function usePermission(name: PermissionName): Permission {
  const { appState, permissions } = useServices();
  const [status, setStatus] = useState<PermissionStatus>();

  useEffect(() => {
    const refreshStatus = () => void permissions.getStatus(name).then(setStatus);
    refreshStatus();
    const unsubscribers = [appState.subscribe(refreshStatus), permissions.subscribe(refreshStatus)];
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [appState, name, permissions]);

  return {
    isLoaded: status !== undefined,
    status: status ?? 'undetermined',
    request: () => permissions.request(name),
  };
}
