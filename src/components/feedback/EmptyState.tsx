import type { ReactElement, ReactNode } from 'react';

import type { Tone } from '../../theme';
import { Button } from '../controls/Button';
import type { LabeledAction } from '../controls/Touchable';
import type { IconName } from '../text/Icon';
import { Illustration } from './Illustration';
import { StateLayout } from './StateLayout';

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  action?: LabeledAction;
  secondaryAction?: LabeledAction;
  children?: ReactNode;
}

export function EmptyState({
  icon,
  tone,
  title,
  message,
  action,
  secondaryAction,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <StateLayout graphic={<Illustration icon={icon} tone={tone} />} title={title} message={message}>
      {action && <Button {...action} />}
      {secondaryAction && <Button variant="plain" {...secondaryAction} />}
      {children}
    </StateLayout>
  );
}
