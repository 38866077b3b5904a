import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';

import type { Services } from '../domain/services';
import { useQuery } from '../hooks/useQuery';
import { ACCOUNT_SCREENS } from '../screens/accounts/routes';
import { ACTIVITY_SCREENS } from '../screens/activity/routes';
import { BACKUP_SCREENS } from '../screens/backup/routes';
import { BILL_SCREENS } from '../screens/bills/routes';
import { BUDGET_SCREENS } from '../screens/budgets/routes';
import { CAPTURE_SCREENS } from '../screens/capture/routes';
import { CATEGORY_SCREENS } from '../screens/categories/routes';
import { HELP_SCREENS } from '../screens/help/routes';
import { ChooseHomeCurrencyScreen } from '../screens/onboarding/ChooseHomeCurrencyScreen';
import { WelcomeScreen } from '../screens/onboarding/WelcomeScreen';
import { PLAN_SCREENS } from '../screens/plan/routes';
import { RATE_SCREENS } from '../screens/rates/routes';
import { SETTINGS_SCREENS } from '../screens/settings/routes';
import { STATEMENT_SCREENS } from '../screens/statements/routes';
import { SYNC_SCREENS } from '../screens/sync/routes';
import { TRANSACTION_SCREENS } from '../screens/transactions/routes';
import { useNavigationTheme } from '../theme';
import type { FeatureRouteParams, RouteParams, Screens } from './routeParams';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RouteParams>();

const FEATURE_SCREENS: Screens<FeatureRouteParams> = {
  ...ACCOUNT_SCREENS,
  ...ACTIVITY_SCREENS,
  ...BACKUP_SCREENS,
  ...BILL_SCREENS,
  ...BUDGET_SCREENS,
  ...CAPTURE_SCREENS,
  ...CATEGORY_SCREENS,
  ...HELP_SCREENS,
  ...PLAN_SCREENS,
  ...RATE_SCREENS,
  ...SETTINGS_SCREENS,
  ...STATEMENT_SCREENS,
  ...SYNC_SCREENS,
  ...TRANSACTION_SCREENS,
};

function isLedgerCreated({ ledger }: Services): boolean {
  return ledger.isCreated();
}

export function AppNavigator(): ReactElement {
  const isCreated = useQuery(isLedgerCreated);
  return (
    <NavigationContainer theme={useNavigationTheme()}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {isCreated ? (
          <Stack.Screen name="Tabs" component={TabNavigator} />
        ) : (
          <>
            <Stack.Screen name="Welcome" component={WelcomeScreen} />
            <Stack.Screen name="ChooseHomeCurrency" component={ChooseHomeCurrencyScreen} />
          </>
        )}
        {/* The key closes any of these screens that onboarding opened, once the ledger exists. */}
        <Stack.Group navigationKey={String(isCreated)}>
          {Object.entries(FEATURE_SCREENS).map(([name, component]) => (
            <Stack.Screen key={name} name={name as keyof FeatureRouteParams} component={component as ComponentType} />
          ))}
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
