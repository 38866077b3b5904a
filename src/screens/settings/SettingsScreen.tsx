import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Header, ListRow, RowCard, Screen, SectionHeader } from '../../components';
import type { ScreenProps } from '../../navigation/routeParams';
import { HUES } from '../../theme';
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
import { DisplaySettingsCard } from './DisplaySettingsCard';
import { EraseSettingsRow } from './EraseSettingsRow';
import { PrivacySettingsCard } from './PrivacySettingsCard';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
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
        <ListRow
          tile={{ icon: 'time', color: HUES.yellow }}
          title={t('activity.title')}
          subtitle={t('activity.description')}
          hasChevron
          onPress={() => navigation.navigate('Activity')}
        />
      </RowCard>
      <SectionHeader title={t('settings.sections.privacy')} />
      <PrivacySettingsCard />
      <SectionHeader title={t('settings.sections.display')} />
      <DisplaySettingsCard />
      <SectionHeader title={t('common.appName')} />
      <RowCard>
        <ListRow
          tile={{ icon: 'help-buoy', color: HUES.pink }}
          title={t('help.title')}
          hasChevron
          onPress={() => navigation.navigate('Help')}
        />
        <ListRow
          tile={{ icon: 'information-circle', color: HUES.grey }}
          title={t('help.about.title')}
          hasChevron
          onPress={() => navigation.navigate('About')}
        />
      </RowCard>
      <RowCard>
        <EraseSettingsRow />
      </RowCard>
    </Screen>
  );
}
