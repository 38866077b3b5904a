import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, FixedScreen, Header, LeaveConfirmationSheet, ProgressView, Screen } from '../../../components';
import {
  type ConnectionPreview,
  type ConnectionProgress,
  type ConnectionSettings,
  DEFAULT_BRANCH,
  parseConnectionForm,
} from '../../../domain/sync/connection';
import { isSyncError } from '../../../domain/sync/syncErrors';
import { useAction } from '../../../hooks/useAction';
import { useCancellation } from '../../../hooks/useCancellation';
import { useLeaveConfirmation } from '../../../hooks/useLeaveConfirmation';
import { useParsedForm } from '../../../hooks/useParsedForm';
import { useServices } from '../../../hooks/useServices';
import { useToast } from '../../../hooks/useToast';
import type { ScreenProps } from '../../../navigation/routeParams';
import { GitErrorCard } from '../GitErrorCard';
import { ConnectionFields } from './ConnectionFields';
import { ConnectionPreviewStep } from './ConnectionPreviewStep';

function ProgressStep({ progress, onCancel }: { progress: ConnectionProgress; onCancel(): void }): ReactElement {
  const { t } = useTranslation();
  // The later phases change the ledger and the remote, so they run to their end.
  const isCancellable = progress.phase === 'checkingAccess' || progress.phase === 'downloading';
  return (
    <FixedScreen header={<Header title={t('sync.connect.title')} leading="none" />}>
      <ProgressView
        title={t(`sync.connect.phases.${progress.phase}.title`)}
        message={t(`sync.connect.phases.${progress.phase}.message`)}
        fraction={progress.share}
        onCancel={isCancellable ? onCancel : undefined}
      />
    </FixedScreen>
  );
}

/** Onboarding opens it too, so nothing in it may need a ledger. */
export function ConnectRepositoryScreen({ navigation }: ScreenProps<'ConnectRepository'>): ReactElement {
  const { t } = useTranslation();
  const { configuration, ledger, preferences, sync } = useServices();
  const showToast = useToast();
  const { createSignal, cancelTask } = useCancellation();
  const [progress, setProgress] = useState<ConnectionProgress>();
  const [preview, setPreview] = useState<ConnectionPreview>();
  const form = useParsedForm(
    { url: '', token: '', authorName: preferences.getState().authorName, branch: DEFAULT_BRANCH, username: '' },
    (values) => parseConnectionForm(values, configuration.insecureGitOrigins),
  );
  const leave = useLeaveConfirmation(form.formState.isDirty);

  async function inspectRemote(settings: ConnectionSettings): Promise<void> {
    setPreview(await sync.inspectRemote(settings, { onProgress: setProgress, signal: createSignal() }));
  }

  async function completeConnection(confirmedPreview: ConnectionPreview): Promise<void> {
    await sync.completeConnection(confirmedPreview, setProgress);
    const isError = sync.getState().error !== undefined;
    showToast({ message: t(isError ? 'sync.connect.doneWithError' : 'sync.connect.done'), isError });
    // In onboarding, the navigator closes this screen by itself once the ledger exists.
    if (!ledger.isCreated()) leave.leaveScreen(() => navigation.replace('ChooseHomeCurrency'));
    else if (confirmedPreview.localLedger) leave.leaveScreen();
  }

  /** A step that fails or is cancelled ends on the form, which still holds what was typed. */
  async function runStep(performStep: () => Promise<unknown>): Promise<void> {
    try {
      await performStep();
    } catch (error) {
      setPreview(undefined);
      if (!isSyncError(error, 'cancelled')) throw error;
    } finally {
      setProgress(undefined);
    }
  }

  const step = useAction(runStep, { errorDisplay: 'inline' });
  const submitForm = (): Promise<void> => step.run(() => form.submitFields(inspectRemote));

  function changeBranch(branch: string): Promise<void> {
    form.setValue('branch', branch, { shouldDirty: true });
    return submitForm();
  }

  function renderStep(): ReactElement {
    if (progress) return <ProgressStep progress={progress} onCancel={cancelTask} />;
    if (preview) {
      return (
        <ConnectionPreviewStep
          preview={preview}
          onBack={() => setPreview(undefined)}
          onChangeBranch={changeBranch}
          onConfirm={() => step.run(() => completeConnection(preview))}
        />
      );
    }
    return (
      <Screen
        header={<Header title={t('sync.connect.title')} />}
        footer={<Button label={t('sync.connect.action')} onPress={submitForm} />}
      >
        {!!step.error && <GitErrorCard error={step.error} />}
        <ConnectionFields form={form} onSubmit={submitForm} />
      </Screen>
    );
  }

  return (
    <>
      {renderStep()}
      <LeaveConfirmationSheet confirmation={leave} />
    </>
  );
}
