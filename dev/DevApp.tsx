import { type ReactElement, useEffect } from 'react';

import { App } from '../src/core/App';
import { useServices } from '../src/hooks/useServices';
import type { DevEnvironment } from './devEnvironment';
import { DevMenu } from './menu/DevMenu';

interface DevAppProps {
  environment: DevEnvironment;
}

function DevTools({ environment }: DevAppProps): ReactElement | null {
  const services = useServices();
  useEffect(() => environment.onServicesReady?.(services), [environment, services]);
  return environment.isMenuEnabled ? <DevMenu environment={environment} /> : null;
}

export function DevApp({ environment }: DevAppProps): ReactElement {
  return (
    <App adapters={environment.adapters} views={environment.views}>
      <DevTools environment={environment} />
    </App>
  );
}
