import { type ReactElement, useSyncExternalStore } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useServices } from '../../hooks/useServices';
import { useTheme } from '../../theme';
import { useSyncAction } from './useSyncAction';

/** Returns the pull-to-refresh control of a list, or undefined for a local-only ledger. */
export function useSyncRefreshControl(): ReactElement<RefreshControlProps> | undefined {
  const { sync } = useServices();
  const { colors } = useTheme();
  // Not the whole status, which would render the list again at each start and end of a sync.
  const isConnected = useSyncExternalStore(sync.subscribe, () => sync.getState().remote !== undefined);
  const refresh = useSyncAction();
  if (!isConnected) return undefined;
  return (
    <RefreshControl
      refreshing={refresh.isRunning}
      onRefresh={refresh.run}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.card}
    />
  );
}
