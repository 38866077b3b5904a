import { openPersistedState } from '../../data/openPersistedState';
import { createAgentReader } from '../../data/readers/createAgentReader';
import { createHostedReader } from '../../data/readers/createHostedReader';
import { startDraftQueue } from '../../domain/capture/draftQueue';
import { readerSettingsSchema } from '../../domain/capture/readerSettings';
import type { CaptureServices } from '../../domain/capture/services';
import { deleteOrphanedMedia } from '../../domain/drafts/draftMedia';
import type { Unsubscribe } from '../../domain/observable';
import { runInBackground } from '../../domain/scheduling';
import type { Services } from '../../domain/services';
import type { FeatureContext } from './featureContext';

const READER_SETTINGS_KEY = 'readers';

export async function createCaptureServices({ adapters, api }: FeatureContext): Promise<CaptureServices> {
  const readerSettings = await openPersistedState(adapters.keyValueStore, READER_SETTINGS_KEY, readerSettingsSchema);
  return {
    agentReader: createAgentReader(adapters.secureStore, readerSettings),
    hostedReader: createHostedReader(api),
    readerSettings,
  };
}

export function startCapture(services: Services): Unsubscribe {
  runInBackground(deleteOrphanedMedia(services));
  return startDraftQueue(services);
}
