import type { ReactElement } from 'react';

import { SegmentedControl, Stack, Text } from '../../../src/components';
import type { PermissionKind, PermissionStatus } from '../../../src/domain/platform/device';
import { useObservable } from '../../../src/hooks/useObservable';
import type { FakePermissions } from '../../fakes/createFakePermissions';
import type { SectionProps } from '../sectionProps';

const PERMISSIONS: { kind: PermissionKind; label: string }[] = [
  { kind: 'camera', label: 'Camera permission' },
  { kind: 'microphone', label: 'Microphone permission' },
  { kind: 'notifications', label: 'Notification permission' },
];

const STATUS_OPTIONS: { value: PermissionStatus; label: string }[] = [
  { value: 'undetermined', label: 'Not asked' },
  { value: 'granted', label: 'Granted' },
  { value: 'denied', label: 'Denied' },
];

function PermissionControls({ permissions }: { permissions: FakePermissions }): ReactElement {
  const statuses = useObservable(permissions);
  return (
    <Stack>
      {PERMISSIONS.map(({ kind, label }) => (
        <Stack key={kind} gap="xs">
          <Text variant="label" color="secondaryText">
            {label}
          </Text>
          <SegmentedControl
            label={label}
            options={STATUS_OPTIONS}
            value={statuses[kind]}
            onChange={(status) => permissions.setStatus(kind, status)}
          />
        </Stack>
      ))}
    </Stack>
  );
}

export default function PermissionsSection({ environment: { fakes } }: SectionProps): ReactElement | null {
  return fakes.permissions ? <PermissionControls permissions={fakes.permissions} /> : null;
}
