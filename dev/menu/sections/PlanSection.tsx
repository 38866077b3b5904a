import type { ReactElement } from 'react';

import { Chip, Row, Stack, Text } from '../../../src/components';
import { useAction } from '../../../src/hooks/useAction';
import { useObservable } from '../../../src/hooks/useObservable';
import type { FakeStoreClient, SimulatedState, StoreBehavior } from '../../fakes/createFakeStoreClient';
import type { SectionProps } from '../sectionProps';

const STATE_OPTIONS: { value: SimulatedState; label: string }[] = [
  { value: 'trial', label: 'Trial' },
  { value: 'monthly', label: 'Monthly' },
  { value: 'yearly', label: 'Yearly' },
  { value: 'cancelled', label: 'Cancelled' },
  { value: 'grace', label: 'Grace' },
  { value: 'on_hold', label: 'On hold' },
  { value: 'expired', label: 'Expired' },
];

const BEHAVIOR_OPTIONS: { value: StoreBehavior; label: string }[] = [
  { value: 'completed', label: 'Succeeds' },
  { value: 'pending', label: 'Stays pending' },
  { value: 'cancelled', label: 'Is dismissed' },
  { value: 'unavailable', label: 'Store unavailable' },
];

function PlanControls({ storeClient }: { storeClient: FakeStoreClient }): ReactElement {
  const { behavior } = useObservable(storeClient);
  const emitState = useAction(storeClient.emitState);
  const deleteSubscription = useAction(storeClient.deleteSubscription);
  return (
    <Stack gap="xs">
      <Text variant="label" color="secondaryText">
        Set the subscription to
      </Text>
      <Row wraps>
        <Chip label="Free" onPress={deleteSubscription.run} />
        {STATE_OPTIONS.map(({ value, label }) => (
          <Chip key={value} label={label} onPress={() => emitState.run(value)} />
        ))}
      </Row>
      <Text variant="label" color="secondaryText">
        The next purchase
      </Text>
      <Row wraps>
        {BEHAVIOR_OPTIONS.map(({ value, label }) => (
          <Chip
            key={value}
            label={label}
            isSelected={value === behavior}
            onPress={() => storeClient.setBehavior(value)}
          />
        ))}
      </Row>
    </Stack>
  );
}

export default function PlanSection({ environment: { fakes } }: SectionProps): ReactElement | null {
  return fakes.storeClient ? <PlanControls storeClient={fakes.storeClient} /> : null;
}
