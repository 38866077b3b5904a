import type { DatabaseDriver } from '../data/database/database';
import type { PlanAdapters } from '../domain/plan/adapters';
import type { PlatformAdapters } from '../domain/platform/adapters';

export interface Adapters extends PlatformAdapters, PlanAdapters {
  databaseDriver: DatabaseDriver;
}
