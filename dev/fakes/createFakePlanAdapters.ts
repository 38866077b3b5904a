import { createApiClient } from '../../src/data/api/apiClient';
import type { PlanAdapters } from '../../src/domain/plan/adapters';
import type { PlatformAdapters } from '../../src/domain/platform/adapters';
import { createFakePush, type FakePush } from './createFakePush';
import { createFakeStoreClient, type FakeStoreClient } from './createFakeStoreClient';

export interface FakePlanAdapters extends PlanAdapters {
  push: FakePush;
  storeClient: FakeStoreClient;
}

export function createFakePlanAdapters(
  adapters: Pick<PlatformAdapters, 'configuration' | 'network' | 'secureStore' | 'system'>,
): FakePlanAdapters {
  return {
    legalUrls: { terms: 'https://counterfoil.invalid/terms', privacy: 'https://counterfoil.invalid/privacy' },
    push: createFakePush(),
    storeClient: createFakeStoreClient(createApiClient(adapters), adapters.system),
  };
}
