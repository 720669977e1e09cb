import type { PermissionKind, PermissionStatus } from '../../../src/ports/device';
import { SelectRow } from '../Controls';
import { Section } from '../Section';
import { useDeviceState, useHandle } from '../useHandle';

const PERMISSION_KINDS: Record<string, PermissionKind> = {
  'Photos and videos': 'media',
  'Adding photos': 'mediaWrite',
  'Photo locations': 'mediaLocation',
  Notifications: 'notifications',
  'Background activity': 'backgroundActivity',
  'All files': 'allFiles',
};

const STATUSES: Record<string, PermissionStatus> = {
  'Not asked': 'undetermined',
  Allowed: 'granted',
  Denied: 'denied',
};

export function PermissionsSection() {
  const { device } = useHandle();
  const { permissions } = useDeviceState();

  // A user changes a permission in the system's settings, and the app sees it on their return.
  function changePermission(kind: PermissionKind, status: PermissionStatus): Promise<void> {
    device.setPermission(kind, status);
    return device.leaveApp(0);
  }

  return (
    <Section title="Permissions">
      {Object.entries(PERMISSION_KINDS).map(([label, kind]) => (
        <SelectRow<PermissionStatus>
          key={kind}
          label={label}
          options={kind === 'media' ? { ...STATUSES, Limited: 'limited' } : STATUSES}
          value={permissions[kind]}
          onChange={(status) => changePermission(kind, status)}
        />
      ))}
    </Section>
  );
}
