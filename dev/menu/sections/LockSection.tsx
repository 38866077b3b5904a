import type { ReactElement } from 'react';

import { RowCard, SwitchRow } from '../../../src/components';
import { useObservable } from '../../../src/hooks/useObservable';
import type { FakeDeviceLock } from '../../fakes/createFakeDeviceLock';
import type { SectionProps } from '../sectionProps';

function LockSwitches({ deviceLock }: { deviceLock: FakeDeviceLock }): ReactElement {
  const { isAvailable, isAuthenticationSuccessful } = useObservable(deviceLock);
  return (
    <RowCard>
      <SwitchRow label="Device has a passcode" value={isAvailable} onChange={deviceLock.setAvailable} />
      <SwitchRow
        label="Unlocking succeeds"
        value={isAuthenticationSuccessful}
        onChange={deviceLock.setAuthenticationResult}
      />
    </RowCard>
  );
}

export default function LockSection({ environment: { fakes } }: SectionProps): ReactElement | null {
  return fakes.deviceLock ? <LockSwitches deviceLock={fakes.deviceLock} /> : null;
}
