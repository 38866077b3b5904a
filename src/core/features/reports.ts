import type { ReportServices } from '../../domain/reports/services';
import type { FeatureContext } from './featureContext';

export function createReportServices(context: FeatureContext): ReportServices {
  return {};
}
