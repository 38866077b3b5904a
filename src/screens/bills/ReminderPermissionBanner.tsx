import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components';
import { runInBackground } from '../../domain/scheduling';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { useAreRemindersBlocked } from './useAreRemindersBlocked';

/** Requests the notification permission if it was never requested, and shows a banner once it is denied. */
export function ReminderPermissionBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { reminders, system } = useServices();
  const openSettings = useAction(() => system.openSettings());
  const areRemindersBlocked = useAreRemindersBlocked();
  useFocusEffect(useCallback(() => runInBackground(reminders.requestPermission()), [reminders]));

  if (!areRemindersBlocked) return null;
  return (
    <Banner
      icon="notifications-off"
      message={t('bills.reminders.denied')}
      action={{ label: t('common.actions.openSettings'), onPress: openSettings.run }}
    />
  );
}
