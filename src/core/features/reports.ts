import { createDismissalStore } from '../../data/queries/createDismissalStore';
import { createObservationQueries } from '../../data/queries/observationQueries';
import { createReportQueries } from '../../data/queries/reportQueries';
import type { ReportServices } from '../../domain/reports/services';
import type { FeatureContext } from './featureContext';

export function createReportServices({ store: { database } }: FeatureContext): ReportServices {
  return {
    dismissals: createDismissalStore(database),
    observations: createObservationQueries(database),
    reports: createReportQueries(database),
  };
}
