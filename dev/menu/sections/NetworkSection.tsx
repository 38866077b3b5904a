import type { ReactElement } from 'react';

import { RowCard, SwitchRow } from '../../../src/components';
import { useObservable } from '../../../src/hooks/useObservable';
import type { FakeNetwork } from '../../fakes/createFakeNetwork';
import type { SectionProps } from '../sectionProps';

function NetworkSwitch({ network }: { network: FakeNetwork }): ReactElement {
  const { isOnline } = useObservable(network);
  return (
    <RowCard>
      <SwitchRow label="Offline" value={!isOnline} onChange={(isOffline) => network.setOnline(!isOffline)} />
    </RowCard>
  );
}

export default function NetworkSection({ environment: { fakes } }: SectionProps): ReactElement | null {
  return fakes.network ? <NetworkSwitch network={fakes.network} /> : null;
}
