import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '../../hooks/useErrorMessage';
import { EmptyState } from './EmptyState';
import { useAnnouncement } from './useAnnouncement';

interface ErrorStateProps {
  error: unknown;
  title?: string;
  onRetry?(): unknown;
}

export function ErrorState({ error, title, onRetry }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const message = getErrorMessage(error);
  useAnnouncement(message);
  return (
    <EmptyState
      icon="alert"
      tone="negative"
      title={title ?? t('common.errors.loadFailed')}
      message={message}
      action={onRetry && { label: t('common.actions.retry'), onPress: onRetry }}
    />
  );
}
