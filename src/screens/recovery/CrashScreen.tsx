import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, Screen } from '../../components';
import { TechnicalDetail } from './TechnicalDetail';

export function CrashScreen({ error, onRetry }: { error: unknown; onRetry(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen footer={<Button label={t('recovery.crash.reopen')} onPress={onRetry} />}>
      <EmptyState
        icon="bandage"
        tone="warning"
        title={t('recovery.crash.title')}
        message={t('recovery.crash.message')}
      />
      <TechnicalDetail error={error} />
    </Screen>
  );
}
