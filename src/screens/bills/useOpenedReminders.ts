import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useServices } from '../../hooks/useServices';

/** Opens the bill of a tapped reminder. The system holds a tap until the navigator mounts, as after the app lock. */
export function useOpenedReminders(): void {
  const navigation = useNavigation();
  const { notifications } = useServices();
  useEffect(
    () => notifications.subscribeToOpenedReminders((id) => navigation.navigate('BillDetail', { id })),
    [navigation, notifications],
  );
}
