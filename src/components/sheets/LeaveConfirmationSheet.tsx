import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { LeaveConfirmation } from '../../hooks/useLeaveConfirmation';
import { ConfirmSheet } from './ConfirmSheet';

export function LeaveConfirmationSheet({ confirmation }: { confirmation: LeaveConfirmation }): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      isOpen={confirmation.isConfirming}
      isDestructive
      title={t('common.leave.title')}
      message={t('common.leave.message')}
      confirmLabel={t('common.leave.confirm')}
      cancelLabel={t('common.leave.cancel')}
      onConfirm={confirmation.confirmLeave}
      onClose={confirmation.cancelLeave}
    />
  );
}
