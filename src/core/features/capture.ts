import type { Unsubscribe } from '../../domain/observable';
import { combineSubscriptions } from '../../domain/platform/events';
import type { Services } from '../../domain/services';
import type { CaptureServices } from '../../domain/capture/services';
import type { FeatureContext } from './featureContext';

export async function createCaptureServices(context: FeatureContext): Promise<CaptureServices> {
  return {};
}

export function startCapture(services: Services): Unsubscribe {
  return combineSubscriptions([]);
}
