import { useTranslation } from 'react-i18next';

import type { LedgerCommit } from '../domain/ledger/ledger';
import { undoCommit } from '../domain/ledger/undoCommit';
import type { ProgressListener } from '../domain/scheduling';
import { useServices } from './useServices';
import { useToast } from './useToast';

/** Returns the function that reverts a commit, and says in a toast whether any record was skipped. */
export function useUndoCommit(): (commit: LedgerCommit, onProgress?: ProgressListener) => Promise<void> {
  const { t } = useTranslation();
  const services = useServices();
  const showToast = useToast();

  return async (commit, onProgress) => {
    const { skippedCount } = await undoCommit(services, commit, onProgress);
    showToast({
      message: skippedCount > 0 ? t('ledger.undo.skipped', { count: skippedCount }) : t('ledger.undo.done'),
    });
  };
}
