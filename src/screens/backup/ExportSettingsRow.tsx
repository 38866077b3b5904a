import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components';
import { HUES } from '../../theme';

export function ExportSettingsRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      hasChevron
      tile={{ icon: 'share', color: HUES.teal }}
      title={t('backup.export.title')}
      subtitle={t('backup.export.subtitle')}
      onPress={() => navigation.navigate('Export')}
    />
  );
}
