import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, RowCard } from '../../components';
import { useObservable } from '../../hooks/useObservable';
import { useServices } from '../../hooks/useServices';
import { HUES } from '../../theme';

export function WaitingDraftsRow(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useObservable(useServices().drafts).drafts.length;
  if (count === 0) return null;
  return (
    <RowCard>
      <ListRow
        tile={{ icon: 'file-tray-full', color: HUES.yellow }}
        title={t('capture.drafts.waiting', { count })}
        subtitle={t('capture.drafts.notCounted')}
        hasChevron
        onPress={() => navigation.navigate('Drafts')}
      />
    </RowCard>
  );
}
