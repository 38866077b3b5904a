import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components';
import { useLookups } from '../../hooks/useLookups';
import { HUES } from '../../theme';

export function CategoriesSettingsRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useLookups().categories.filter(({ archived }) => !archived).length;
  return (
    <ListRow
      tile={{ icon: 'pricetags', color: HUES.orange }}
      title={t('categories.title')}
      subtitle={t('categories.count', { count })}
      hasChevron
      onPress={() => navigation.navigate('Categories')}
    />
  );
}
