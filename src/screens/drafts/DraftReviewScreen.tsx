import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ConfirmSheet, Header, IconButton, InlineError, Screen } from '../../components';
import { fileDraft } from '../../domain/drafts/fileDraft';
import { listMissingFields } from '../../domain/drafts/getDraftFormValues';
import { discardDraft } from '../../domain/drafts/manageDrafts';
import type { TransactionFields } from '../../domain/transactions/transactionForm';
import { useAction } from '../../hooks/useAction';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useCommitToast } from '../../hooks/useCommitToast';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../navigation/routeParams';
import { ReceiptCard } from '../receipts/ReceiptCard';
import { TransactionFormFields } from '../transactions/form/TransactionFormFields';
import { DraftStatusBanner } from './DraftStatusBanner';
import { VoiceNoteCard } from './VoiceNoteCard';

export function DraftReviewScreen({ navigation, route }: ScreenProps<'DraftReview'>): ReactElement {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const services = useServices();
  const showCommitToast = useCommitToast();
  const { draft, form } = useDraftForm(route.params?.draft);
  const discardSheet = useDisclosure();
  const isNewEntry = route.params === undefined;
  const hasMedia = !!(draft.imagePath ?? draft.audioPath);

  async function fileFields(fields: TransactionFields): Promise<void> {
    const commit = await fileDraft(services, { draft, fields });
    closeScreen();
    showCommitToast(t(commit ? 'transactions.filed' : 'transactions.alreadyFiled'), commit);
  }

  const file = useAction(() => form.submitFields(fileFields), { errorDisplay: 'inline' });
  const discard = useAction(async () => {
    await discardDraft(services, draft.id);
    closeScreen();
  });

  const header = (
    <Header title={t(isNewEntry ? 'ledger.newTransaction' : 'transactions.reviewDraft')} leading="close">
      {!!draft.imagePath && (
        <IconButton
          icon="receipt-outline"
          label={t('capture.receipt.view')}
          onPress={() => navigation.navigate('Receipt', { draft })}
        />
      )}
    </Header>
  );
  const footer = (
    <>
      <InlineError message={file.errorMessage} />
      <Button label={t('transactions.file')} isLoading={file.isRunning} onPress={file.run} />
      <Button
        variant="plain"
        label={t('common.actions.discard')}
        isDisabled={file.isRunning}
        onPress={hasMedia ? discardSheet.openSheet : discard.run}
      />
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      <DraftStatusBanner draft={draft} />
      {!!draft.audioPath && <VoiceNoteCard audioPath={draft.audioPath} />}
      <TransactionFormFields
        control={form.control}
        missingFields={listMissingFields(draft)}
        isAmountFocused={isNewEntry}
      >
        <ReceiptCard owner={{ draft }} />
      </TransactionFormFields>
      <ConfirmSheet
        {...discardSheet.sheetProps}
        title={t('transactions.discard.title')}
        message={t('transactions.discard.message')}
        confirmLabel={t('common.actions.discard')}
        isDestructive
        onConfirm={discard.run}
      />
    </Screen>
  );
}
