import { createStatements } from '../../data/import/createStatements';
import type { StatementServices } from '../../domain/statements/services';
import type { FeatureContext } from './featureContext';

export function createStatementServices({ services, store }: FeatureContext): StatementServices {
  return { statements: createStatements(store.database, services.keyValueStore) };
}
