import type { TFunction } from 'i18next';

import type { IconName } from '../../components';
import type { RemoteLocation, SyncState, SyncStatus } from '../../domain/sync/status';
import { isSyncError } from '../../domain/sync/syncErrors';
import { HUES } from '../../theme';

export const SYNC_STATE_TILES = {
  localOnly: { icon: 'phone-portrait', color: HUES.orange },
  question: { icon: 'pause-circle', color: HUES.yellow },
  error: { icon: 'alert-circle', color: HUES.pink },
  conflict: { icon: 'git-compare', color: HUES.pink },
  offline: { icon: 'cloud-offline', color: HUES.grey },
  pending: { icon: 'cloud-upload', color: HUES.blue },
  synced: { icon: 'cloud-done', color: HUES.green },
} as const satisfies Record<SyncState, { icon: IconName; color: string }>;

export function getSyncStateLabel({ state, pendingCount: count }: SyncStatus, t: TFunction): string {
  if (state === 'offline' && count > 0) return t('sync.states.offlinePending', { count });
  return t(`sync.states.${state}`, { count });
}

/** Splits the URL into `github.com` and `owner/name`. */
export function getRemoteLabels({ url }: RemoteLocation): { host: string; name: string } {
  const [host = '', ...segments] = url.replace(/^\w+:\/\/|\.git$/g, '').split('/');
  return { host, name: segments.join('/') };
}

/** Returns whether another token is the remedy for `error`. */
export function isTokenError(error: unknown): boolean {
  return isSyncError(error, 'accessDenied', 'tokenRejected', 'tokenRequired', 'writeDenied');
}
