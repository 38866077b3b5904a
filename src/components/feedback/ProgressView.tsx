import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useTheme } from '../../theme';
import { Button } from '../controls/Button';
import { ProgressBar } from './ProgressBar';
import { StateLayout } from './StateLayout';
import { useAnnouncement } from './useAnnouncement';

interface ProgressViewProps {
  title: string;
  message?: string;
  /** From 0 to 1. Omit it while the total is unknown. */
  fraction?: number;
  onCancel?(): unknown;
}

export function Spinner({ size }: { size?: 'small' | 'large' }): ReactElement {
  const { t } = useTranslation();
  return <ActivityIndicator size={size} color={useTheme().colors.accent} aria-label={t('common.loading')} />;
}

export function ProgressView({ title, message, fraction, onCancel }: ProgressViewProps): ReactElement {
  const { t } = useTranslation();
  useAnnouncement(title);
  return (
    <StateLayout graphic={<Spinner size="large" />} title={title} message={message}>
      {fraction !== undefined && <ProgressBar label={title} fraction={fraction} />}
      {onCancel && <Button variant="plain" label={t('common.actions.cancel')} onPress={onCancel} />}
    </StateLayout>
  );
}
