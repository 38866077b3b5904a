import type { DatabaseDriver } from '../data/database/database';
import type { PlatformAdapters } from '../domain/platform/adapters';

export interface Adapters extends PlatformAdapters {
  databaseDriver: DatabaseDriver;
}
