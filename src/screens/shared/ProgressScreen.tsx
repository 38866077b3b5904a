import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ProgressView, Screen } from '../../components';

interface ProgressScreenProps {
  title: string;
  fraction: number | undefined;
  onCancel?(): void;
}

export function ProgressScreen(props: ProgressScreenProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <ProgressView {...props} message={t('backup.keepOpen')} />
    </Screen>
  );
}
