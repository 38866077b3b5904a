import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, LargeHeader, Screen, SegmentedControl } from '../../components';
import { getCurrentMonth } from '../../domain/budgets/budgetMonth';
import { getPeriodReport } from '../../domain/reports/periodReport';
import type { PeriodSelection } from '../../domain/reports/periods';
import { useIsLedgerEmpty } from '../../hooks/useIsLedgerEmpty';
import { useQuery } from '../../hooks/useQuery';
import { SettingsButton } from '../settings/SettingsButton';
import { CashFlowReport } from './CashFlowReport';
import { NetWorthReport } from './NetWorthReport';
import { SharePdfButton } from './pdf/SharePdfButton';
import { SpendingReport } from './SpendingReport';

const TABS = ['spending', 'cashFlow', 'netWorth'] as const;

function EmptyReports(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="stats-chart"
      title={t('reports.empty.title')}
      message={t('reports.empty.message')}
      action={{ label: t('reports.empty.action'), onPress: () => navigation.navigate('Capture') }}
    />
  );
}

export function ReportsScreen(): ReactElement {
  const { t } = useTranslation();
  const [tab, setTab] = useState<(typeof TABS)[number]>('spending');
  // Until the user selects a period, the screen follows the current month.
  const [selection, setSelection] = useState<PeriodSelection>();
  const currentMonth = useQuery(getCurrentMonth);
  const report = useQuery(getPeriodReport, selection ?? { unit: 'month', startMonth: currentMonth });
  const isEmpty = useIsLedgerEmpty();

  const header = (
    <LargeHeader title={t('reports.title')}>
      {!isEmpty && <SharePdfButton period={report.period} />}
      <SettingsButton />
    </LargeHeader>
  );
  if (isEmpty) {
    return (
      <Screen header={header}>
        <EmptyReports />
      </Screen>
    );
  }
  return (
    <Screen header={header}>
      <SegmentedControl
        label={t('reports.title')}
        options={TABS.map((value) => ({ value, label: t(`reports.tabs.${value}`) }))}
        value={tab}
        onChange={(value) => setTab(value)}
      />
      {tab === 'spending' && <SpendingReport report={report} onSelect={setSelection} />}
      {tab === 'cashFlow' && <CashFlowReport report={report} onSelect={setSelection} />}
      {tab === 'netWorth' && <NetWorthReport />}
    </Screen>
  );
}
