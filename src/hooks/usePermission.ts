import { useEffect } from 'react';
import { create } from 'zustand';
import type { PermissionKind, PermissionStatus } from '../ports/device';
import { useEngine } from './useEngine';

/** Shared, so that the answer to one component's request reaches every other. */
const useStatuses = create<Partial<Record<PermissionKind, PermissionStatus>>>(() => ({}));

/** `status` is null until it is first read, and is read again on each return to the foreground. */
export function usePermission(kind: PermissionKind) {
  const { permissions, device, reportCrash } = useEngine().ports;
  const status = useStatuses((statuses) => statuses[kind] ?? null);

  useEffect(() => {
    const readStatus = () =>
      permissions
        .getStatus(kind)
        .then((next) => useStatuses.setState({ [kind]: next }), reportCrash);
    void readStatus();
    return device.subscribe(({ isForeground }) => isForeground && void readStatus());
  }, [kind, permissions, device, reportCrash]);

  async function requestPermission(): Promise<PermissionStatus> {
    const next = await permissions.requestPermission(kind);
    useStatuses.setState({ [kind]: next });
    return next;
  }

  return { status, requestPermission, openSettings: () => permissions.openSettings(kind) };
}
