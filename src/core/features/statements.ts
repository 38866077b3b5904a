import type { StatementServices } from '../../domain/statements/services';
import type { FeatureContext } from './featureContext';

export function createStatementServices(context: FeatureContext): StatementServices {
  return {};
}
