import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ProgressView, Screen } from '../../components';
import type { Progress } from '../../domain/scheduling';

export function RepairScreen({ progress }: { progress: Progress }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <ProgressView
        title={t('recovery.repair.title')}
        message={t('recovery.repair.message')}
        fraction={progress.completedCount / progress.totalCount}
      />
    </Screen>
  );
}

export function ErasingScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <ProgressView title={t('settings.erase.running')} />
    </Screen>
  );
}
