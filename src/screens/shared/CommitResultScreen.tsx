import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, Screen } from '../../components';
import type { LedgerCommit } from '../../domain/ledger/ledger';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useProgressAction } from '../../hooks/useProgressAction';
import { useServices } from '../../hooks/useServices';
import { useUndoCommit } from '../../hooks/useUndoCommit';
import { ProgressScreen } from './ProgressScreen';

export interface CommitResult {
  title: string;
  commit: LedgerCommit | undefined;
}

/** Confirms a large commit. Unlike a toast it stays, and its Undo shows progress. */
export function CommitResultScreen({ title, commit }: CommitResult): ReactElement {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const navigation = useNavigation();
  const services = useServices();
  const undoCommit = useUndoCommit();
  const undo = useProgressAction(async (onProgress, change: LedgerCommit) => {
    await undoCommit(change, onProgress);
    closeScreen();
  });
  useEffect(() => services.system.playHaptic('success'), [services]);

  if (undo.isRunning) return <ProgressScreen title={t('backup.undoing')} fraction={undo.fraction} />;
  const footer = (
    <>
      <Button
        label={t('common.actions.done')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Ledger' }, { pop: true })}
      />
      {commit && <Button variant="plain" label={t('common.actions.undo')} onPress={() => undo.run(commit)} />}
    </>
  );
  return (
    <Screen footer={footer}>
      <EmptyState icon="checkmark" tone="positive" title={title} message={commit && t('backup.oneChange')} />
    </Screen>
  );
}
