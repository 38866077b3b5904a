import type { Adapters } from '../src/core/adapters';
import type { Services } from '../src/domain/services';
import type { NativeViews } from '../src/hooks/useNativeViews';
import type { PreviewFakes } from './browser/pageApi';

/** What the dev entry runs on: a phone, or the browser preview. */
export interface DevEnvironment {
  adapters: Adapters;
  views: NativeViews;
  /** The controls of those adapters that are fakes. A phone uses the real adapter wherever it can. */
  fakes: Partial<PreviewFakes>;
  isMenuEnabled: boolean;
  /** Deletes everything that this device stored, and restarts the app. */
  resetInstall(): Promise<void>;
  onServicesReady?(services: Services): void;
}
