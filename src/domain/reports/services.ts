import type { DismissalStore, ObservationQueries } from '../observations/queries';
import type { ReportQueries } from './queries';

export interface ReportServices {
  dismissals: DismissalStore;
  observations: ObservationQueries;
  reports: ReportQueries;
}
