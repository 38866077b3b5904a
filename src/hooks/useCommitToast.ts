import { useTranslation } from 'react-i18next';

import type { LedgerCommit } from '../domain/ledger/ledger';
import { useServices } from './useServices';
import { useToast } from './useToast';
import { useUndoCommit } from './useUndoCommit';

/** Returns the function that confirms a saved change with a haptic tick and a toast that offers Undo. */
export function useCommitToast(): (message: string, commit: LedgerCommit | undefined) => void {
  const { t } = useTranslation();
  const { system } = useServices();
  const showToast = useToast();
  const undoCommit = useUndoCommit();

  return (message, commit) => {
    system.playHaptic('success');
    showToast({ message, action: commit && { label: t('common.actions.undo'), onPress: () => undoCommit(commit) } });
  };
}
