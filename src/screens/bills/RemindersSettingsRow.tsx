import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Divider, ListRow, SwitchRow } from '../../components';
import { useAction } from '../../hooks/useAction';
import { usePreferences } from '../../hooks/usePreferences';
import { useServices } from '../../hooks/useServices';
import { HUES } from '../../theme';
import { useAreRemindersBlocked } from './useAreRemindersBlocked';
import { useReminderTime } from './useReminderTime';

export function RemindersSettingsRow(): ReactElement {
  const { t } = useTranslation();
  const { preferences, reminders, system } = useServices();
  const { areRemindersEnabled } = usePreferences();
  const areRemindersBlocked = useAreRemindersBlocked();
  const time = useReminderTime();
  const openSettings = useAction(() => system.openSettings());
  const setEnabled = useAction(async (isEnabled: boolean) => {
    await preferences.updateState({ areRemindersEnabled: isEnabled });
    await reminders.requestPermission();
  });

  return (
    <>
      <SwitchRow
        tile={{ icon: 'notifications', color: HUES.pink }}
        label={t('bills.reminders.title')}
        description={t('bills.reminders.description', { time })}
        value={areRemindersEnabled}
        onChange={setEnabled.run}
      />
      {areRemindersBlocked && (
        <>
          <Divider isInset />
          <ListRow
            tile={{ icon: 'notifications-off', color: HUES.yellow }}
            title={t('bills.reminders.allow')}
            subtitle={t('bills.reminders.denied')}
            lineCount={0}
            hasChevron
            onPress={openSettings.run}
          />
        </>
      )}
    </>
  );
}
