import type { ReactElement } from 'react';

import { Button, Stack } from '../../../src/components';
import { useAction } from '../../../src/hooks/useAction';
import { useServices } from '../../../src/hooks/useServices';
import { loadSampleLedger } from '../../sampleLedger/loadSampleLedger';
import type { SectionProps } from '../sectionProps';

export default function DataSection({ environment, onClose }: SectionProps): ReactElement {
  const services = useServices();
  const reset = useAction(environment.resetInstall);
  const load = useAction(async () => {
    await loadSampleLedger(services);
    onClose();
  });

  return (
    <Stack gap="sm">
      <Button label="Load sample ledger" isLoading={load.isRunning} onPress={load.run} />
      <Button label="Reset to a fresh install" variant="destructive" isLoading={reset.isRunning} onPress={reset.run} />
    </Stack>
  );
}
