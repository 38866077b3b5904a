import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useObservable } from '../../hooks/useObservable';
import { useServices } from '../../hooks/useServices';

/**
 * Opens the bill of a tapped reminder. A tap arrives just before the app becomes active, which may lock it and unmount
 * the navigator, so it is consumed only by a navigator that is mounted while the app is active.
 */
export function useOpenedReminders(): void {
  const navigation = useNavigation();
  const { lifecycle, reminders } = useServices();
  const { openedBillId } = useObservable(reminders);
  const isActive = useObservable(lifecycle).status === 'active';

  useEffect(() => {
    if (!openedBillId || !isActive) return;
    reminders.setOpenedBillId(undefined);
    navigation.navigate('BillDetail', { id: openedBillId });
  }, [isActive, navigation, openedBillId, reminders]);
}
