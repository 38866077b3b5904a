import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components';
import { HUES } from '../../theme';

export function ImportSettingsRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      hasChevron
      tile={{ icon: 'download', color: HUES.blue }}
      title={t('statements.title')}
      subtitle={t('statements.subtitle')}
      onPress={() => navigation.navigate('ImportStatement')}
    />
  );
}
