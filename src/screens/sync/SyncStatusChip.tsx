import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Chip } from '../../components';
import type { SyncState } from '../../domain/sync/status';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { SPACING, type Tone } from '../../theme';
import { getSyncStateLabel, SYNC_STATE_TILES } from './syncStatusLabels';

/** The gutters, the Ledger's title and the Settings button. A longer label takes a second line inside the chip. */
const RESERVED_HEADER_WIDTH = 178;
/** On a narrower screen, the longest labels fit on one line only without the icon. */
const MIN_WIDTH_FOR_ICON = 360;

const TONES_BY_STATE: Partial<Record<SyncState, Tone>> = {
  question: 'warning',
  error: 'negative',
  conflict: 'negative',
};

export function SyncStatusChip(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const status = useSyncStatus();
  const { state } = status;
  const label = getSyncStateLabel(status, t);
  const icon = status.isSyncing ? 'sync' : SYNC_STATE_TILES[state].icon;
  const widthLimit = { flexShrink: 1, marginLeft: -SPACING.xs, maxWidth: (width - RESERVED_HEADER_WIDTH) * fontScale };
  return (
    <View style={widthLimit}>
      <Chip
        label={label}
        accessibilityLabel={t('sync.statusLabel', { status: label })}
        tone={TONES_BY_STATE[state]}
        icon={width < MIN_WIDTH_FOR_ICON ? undefined : `${icon}-outline`}
        iconColor={state === 'synced' ? 'positive' : undefined}
        onPress={() => navigation.navigate(state === 'conflict' ? 'Conflicts' : 'Sync')}
      />
    </View>
  );
}
