import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ConfirmSheet, EmptyState, Screen } from '../../components';
import { AppError } from '../../domain/errors';
import { useAction } from '../../hooks/useAction';
import { useDisclosure } from '../../hooks/useDisclosure';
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
  const { openSheet, sheetProps } = useDisclosure();
  const retry = useAction(onRetry);
  const cause = error instanceof AppError && error.code === 'ledger.damaged' ? 'history' : 'index';

  const footer = (
    <>
      <Button label={t('common.actions.retry')} isLoading={retry.isRunning} onPress={retry.run} />
      <Button variant="tinted" label={t(`recovery.${cause}.action`)} isDisabled={retry.isRunning} onPress={openSheet} />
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
        {...sheetProps}
        title={t(`recovery.${cause}.confirmTitle`)}
        message={t(`recovery.${cause}.confirmMessage`)}
        confirmLabel={t(`recovery.${cause}.confirm`)}
        isDestructive={cause === 'index'}
        onConfirm={cause === 'history' ? onRecoverLedger : onRebuildIndex}
      />
    </Screen>
  );
}
