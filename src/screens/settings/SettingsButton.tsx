import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components';

export function SettingsButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton icon="settings-outline" label={t('settings.title')} onPress={() => navigation.navigate('Settings')} />
  );
}
