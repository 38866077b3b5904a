import { createActivity } from '../../data/activity/createActivity';
import type { ActivityServices } from '../../domain/activity/services';
import type { FeatureContext } from './featureContext';

export function createActivityServices({ store }: FeatureContext): ActivityServices {
  return { activity: createActivity(store) };
}
