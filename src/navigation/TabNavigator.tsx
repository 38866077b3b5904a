import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FloatingButton, TabBar } from '../components';
import { AccountsScreen } from '../screens/accounts/AccountsScreen';
import { BillsScreen } from '../screens/bills/BillsScreen';
import { useOpenedReminders } from '../screens/bills/useOpenedReminders';
import { BudgetsScreen } from '../screens/budgets/BudgetsScreen';
import { LedgerScreen } from '../screens/ledger/LedgerScreen';
import { ReportsScreen } from '../screens/reports/ReportsScreen';
import type { ScreenProps, TabRouteParams } from './routeParams';

const Tab = createBottomTabNavigator<TabRouteParams>();

const TAB_ICONS = {
  Ledger: 'receipt',
  Budgets: 'pie-chart',
  Bills: 'calendar',
  Accounts: 'wallet',
  Reports: 'stats-chart',
} as const;

export function TabNavigator({ navigation }: ScreenProps<'Tabs'>): ReactElement {
  const { t } = useTranslation();
  useOpenedReminders();
  return (
    <>
      {/* A frozen tab runs no queries, so a save refreshes only the visible one. */}
      <Tab.Navigator
        screenOptions={{ headerShown: false, freezeOnBlur: true }}
        tabBar={(props) => <TabBar {...props} icons={TAB_ICONS} />}
      >
        <Tab.Screen name="Ledger" component={LedgerScreen} options={{ title: t('ledger.title') }} />
        <Tab.Screen name="Budgets" component={BudgetsScreen} options={{ title: t('budgets.title') }} />
        <Tab.Screen name="Bills" component={BillsScreen} options={{ title: t('bills.title') }} />
        <Tab.Screen name="Accounts" component={AccountsScreen} options={{ title: t('accounts.title') }} />
        <Tab.Screen name="Reports" component={ReportsScreen} options={{ title: t('reports.title') }} />
      </Tab.Navigator>
      <FloatingButton label={t('ledger.newTransaction')} onPress={() => navigation.navigate('Capture')} />
    </>
  );
}
