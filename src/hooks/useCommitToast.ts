import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import type { LedgerCommit } from '../domain/ledger/ledger';
import { undoCommit } from '../domain/ledger/undoCommit';
import { useServices } from './useServices';
import { useToast } from './useToast';

/** Returns the function that confirms a saved change with a haptic tick and a toast that offers Undo. */
export function useCommitToast(): (message: string, commit: LedgerCommit | undefined) => void {
  const { t } = useTranslation();
  const services = useServices();
  const showToast = useToast();

  return useCallback(
    (message, commit) => {
      async function undoChange(change: LedgerCommit): Promise<void> {
        const { skippedCount } = await undoCommit(services, change);
        showToast({
          message: skippedCount > 0 ? t('ledger.undo.skipped', { count: skippedCount }) : t('ledger.undo.done'),
        });
      }

      services.system.playHaptic('success');
      showToast({ message, action: commit && { label: t('common.actions.undo'), onPress: () => undoChange(commit) } });
    },
    [services, showToast, t],
  );
}
