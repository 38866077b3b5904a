import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ConfirmSheet, EmptyState, Screen } from '../../components';
import { AppError } from '../../domain/errors';
import { useAction } from '../../hooks/useAction';
import { TechnicalDetail } from './TechnicalDetail';

interface RecoveryScreenProps {
  error: unknown;
  onRetry(): Promise<void>;
  onRecoverLedger(): Promise<void>;
  onRebuildIndex(): Promise<void>;
}

/** Shown when the ledger cannot be opened. It changes nothing until the user confirms a remedy. */
export function RecoveryScreen({ error, onRetry, onRecoverLedger, onRebuildIndex }: RecoveryScreenProps): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const retry = useAction(onRetry);
  const cause = error instanceof AppError && error.code === 'ledger.damaged' ? 'history' : 'index';

  const footer = (
    <>
      <Button label={t('common.actions.retry')} isLoading={retry.isRunning} onPress={retry.run} />
      <Button
        variant="tinted"
        label={t(`recovery.${cause}.action`)}
        isDisabled={retry.isRunning}
        onPress={() => setIsConfirming(true)}
      />
    </>
  );
  return (
    <Screen footer={footer}>
      <EmptyState
        icon="construct"
        tone="warning"
        title={t('recovery.title')}
        message={t(`recovery.${cause}.message`)}
      />
      <TechnicalDetail error={error} />
      <ConfirmSheet
        isOpen={isConfirming}
        title={t(`recovery.${cause}.confirmTitle`)}
        message={t(`recovery.${cause}.confirmMessage`)}
        confirmLabel={t(`recovery.${cause}.confirm`)}
        isDestructive={cause === 'index'}
        onConfirm={cause === 'history' ? onRecoverLedger : onRebuildIndex}
        onClose={() => setIsConfirming(false)}
      />
    </Screen>
  );
}
