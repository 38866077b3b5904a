import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../components';
import { HUES } from '../../../theme';
import { useInvalidFiles } from './useInvalidFiles';

export function SyncIssuesRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useInvalidFiles().length;
  return (
    <ListRow
      tile={count > 0 ? { icon: 'warning', color: HUES.yellow } : { icon: 'document-text', color: HUES.grey }}
      title={t('sync.issues.title')}
      subtitle={count > 0 ? t('sync.issues.count', { count }) : t('sync.issues.none.title')}
      hasChevron
      onPress={() => navigation.navigate('SyncIssues')}
    />
  );
}
