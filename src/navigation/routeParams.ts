import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

import type { AccountRouteParams } from '../screens/accounts/routes';
import type { ActivityRouteParams } from '../screens/activity/routes';
import type { BackupRouteParams } from '../screens/backup/routes';
import type { BillRouteParams } from '../screens/bills/routes';
import type { BudgetRouteParams } from '../screens/budgets/routes';
import type { CaptureRouteParams } from '../screens/capture/routes';
import type { CategoryRouteParams } from '../screens/categories/routes';
import type { HelpRouteParams } from '../screens/help/routes';
import type { PlanRouteParams } from '../screens/plan/routes';
import type { RateRouteParams } from '../screens/rates/routes';
import type { SettingsRouteParams } from '../screens/settings/routes';
import type { StatementRouteParams } from '../screens/statements/routes';
import type { SyncRouteParams } from '../screens/sync/routes';
import type { TransactionRouteParams } from '../screens/transactions/routes';

export type TabRouteParams = {
  Ledger: undefined;
  Budgets: undefined;
  Bills: undefined;
  Accounts: undefined;
  Reports: undefined;
};

export type FeatureRouteParams = AccountRouteParams &
  ActivityRouteParams &
  BackupRouteParams &
  BillRouteParams &
  BudgetRouteParams &
  CaptureRouteParams &
  CategoryRouteParams &
  HelpRouteParams &
  PlanRouteParams &
  RateRouteParams &
  SettingsRouteParams &
  StatementRouteParams &
  SyncRouteParams &
  TransactionRouteParams;

export type RouteParams = FeatureRouteParams & {
  Welcome: undefined;
  ChooseHomeCurrency: undefined;
  Tabs: NavigatorScreenParams<TabRouteParams> | undefined;
};

export type ScreenProps<Name extends keyof RouteParams> = NativeStackScreenProps<RouteParams, Name>;

/** The screen of each route in `Params`. */
export type Screens<Params> = { [Name in keyof Params & keyof RouteParams]: ComponentType<ScreenProps<Name>> };

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- React Navigation reads this interface.
    interface RootParamList extends RouteParams {}
  }
}
