import { useCallback, useEffect, useState } from 'react';
import { useServices } from '../context/SessionContext';
import type { PermissionKind, PermissionStatus } from '../platform/permissions/permissions';

export interface Permission {
  status: PermissionStatus | 'loading';
  /** Shows the system prompt, if the system still allows one, and resolves with the outcome. */
  requestPermission: () => Promise<PermissionStatus>;
  openSettings: () => void;
}

/** Tracks a permission without prompting. It is read again on return from the system settings. */
export function usePermission(kind: PermissionKind): Permission {
  const { permissions } = useServices();
  const [status, setStatus] = useState<Permission['status']>('loading');

  useEffect(() => {
    const readStatus = (): void => {
      permissions.getStatus(kind).then(setStatus, () => setStatus('denied'));
    };
    readStatus();
    return permissions.subscribe(readStatus);
  }, [permissions, kind]);

  const requestPermission = useCallback(
    // Android rejects a request that is made while no activity is attached, without prompting.
    () => permissions.requestPermission(kind).catch(() => 'undetermined' as const),
    [permissions, kind],
  );
  const openSettings = useCallback(() => {
    void permissions.openSettings();
  }, [permissions]);

  return { status, requestPermission, openSettings };
}
