import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction } from '../../hooks/useAction';
import { Button } from '../controls/Button';
import { Text } from '../text/Text';
import { type BaseSheetProps, Sheet } from './Sheet';

interface ConfirmSheetProps extends BaseSheetProps {
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** `onClose` follows once this resolves. If it rejects, the sheet stays open and a toast shows the error. */
  onConfirm(): unknown;
  children?: ReactNode;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onConfirm,
  children,
  ...sheetProps
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();
  const confirmation = useAction(async () => {
    await onConfirm();
    sheetProps.onClose();
  });
  const footer = (
    <>
      <Button
        variant={isDestructive ? 'destructive' : 'primary'}
        label={confirmLabel}
        isLoading={confirmation.isRunning}
        onPress={confirmation.run}
      />
      <Button
        variant="plain"
        label={cancelLabel ?? t('common.actions.cancel')}
        isDisabled={confirmation.isRunning}
        onPress={sheetProps.onClose}
      />
    </>
  );
  return (
    <Sheet {...sheetProps} footer={footer}>
      {!!message && <Text color="secondaryText">{message}</Text>}
      {children}
    </Sheet>
  );
}
