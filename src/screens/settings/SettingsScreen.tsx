import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Header, RowCard, Screen, SectionHeader } from '../../components';
import { ExportSettingsRow } from '../backup/ExportSettingsRow';
import { RestoreSettingsRow } from '../backup/RestoreSettingsRow';
import { RemindersSettingsRow } from '../bills/RemindersSettingsRow';
import { MonthStartSettingsRow } from '../budgets/MonthStartSettingsRow';
import { AgentSettingsRow } from '../capture/AgentSettingsRow';
import { CategoriesSettingsRow } from '../categories/CategoriesSettingsRow';
import { PlanPanel } from '../plan/PlanPanel';
import { HomeCurrencySettingsRow } from '../rates/HomeCurrencySettingsRow';
import { ImportSettingsRow } from '../statements/ImportSettingsRow';
import { SyncSettingsCard } from '../sync/SyncSettingsCard';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<Header title={t('settings.title')} />}>
      <PlanPanel />
      <RowCard>
        <AgentSettingsRow />
      </RowCard>
      <SectionHeader title={t('settings.sections.sync')} />
      <SyncSettingsCard />
      <SectionHeader title={t('settings.sections.ledger')} />
      <RowCard>
        <HomeCurrencySettingsRow />
        <MonthStartSettingsRow />
        <CategoriesSettingsRow />
        <RemindersSettingsRow />
      </RowCard>
      <SectionHeader title={t('settings.sections.data')} />
      <RowCard>
        <ImportSettingsRow />
        <ExportSettingsRow />
        <RestoreSettingsRow />
      </RowCard>
    </Screen>
  );
}
