import type { ActivityServices } from '../../domain/activity/services';
import type { FeatureContext } from './featureContext';

export function createActivityServices(context: FeatureContext): ActivityServices {
  return {};
}
