import type { Screens } from '../../navigation/routeParams';
import { ImportStatementScreen } from './ImportStatementScreen';

export type StatementRouteParams = { ImportStatement: undefined };

export const STATEMENT_SCREENS: Screens<StatementRouteParams> = { ImportStatement: ImportStatementScreen };
