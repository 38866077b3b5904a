import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components';
import { HUES } from '../../theme';

export function RestoreSettingsRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      hasChevron
      tile={{ icon: 'archive', color: HUES.orange }}
      title={t('backup.restore.title')}
      subtitle={t('backup.restore.subtitle')}
      onPress={() => navigation.navigate('RestoreBackup')}
    />
  );
}
