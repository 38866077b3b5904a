import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, ErrorState, type LabeledAction } from '../../components';
import { useAction } from '../../hooks/useAction';
import { useAsyncValue } from '../../hooks/useAsyncValue';
import { useObservable } from '../../hooks/useObservable';
import { useServices } from '../../hooks/useServices';

const ICONS = { camera: 'camera', microphone: 'mic' } as const;

interface PermissionGateProps {
  kind: keyof typeof ICONS;
  /** What the user can do without the permission. */
  alternative: LabeledAction;
  children: ReactElement;
}

/** Renders `children` once the permission is granted. It checks again when the app returns from the system settings. */
export function PermissionGate({ kind, alternative, children }: PermissionGateProps): ReactElement | null {
  const { t } = useTranslation();
  const { lifecycle, permissions, system } = useServices();
  const lifecycleStatus = useObservable(lifecycle).status;
  const { value: status, error, reloadValue } = useAsyncValue(() => permissions.getStatus(kind), lifecycleStatus);
  const request = useAction(() => permissions.requestPermission(kind).then(reloadValue));
  const openSettings = useAction(() => system.openSettings());

  if (error) return <ErrorState error={error} onRetry={reloadValue} />;
  if (!status) return null;
  if (status === 'granted') return children;
  const isDenied = status === 'denied';
  return (
    <EmptyState
      icon={ICONS[kind]}
      tone={isDenied ? 'warning' : 'accent'}
      title={t(`capture.permissions.${kind}.${status}.title`)}
      message={t(`capture.permissions.${kind}.${status}.message`)}
      action={
        isDenied
          ? { label: t('common.actions.openSettings'), onPress: openSettings.run }
          : { label: t('common.actions.continue'), onPress: request.run }
      }
      secondaryAction={alternative}
    />
  );
}
