import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Header, InlineError, LeaveConfirmationSheet, Screen } from '../../components';
import type { Transaction } from '../../domain/records/schemas';
import { updateTransaction } from '../../domain/transactions/editTransactions';
import { toFormValues, type TransactionFields } from '../../domain/transactions/transactionForm';
import { useAction } from '../../hooks/useAction';
import { useCommitToast } from '../../hooks/useCommitToast';
import { useFormatter } from '../../hooks/useFormatter';
import { useLeaveConfirmation } from '../../hooks/useLeaveConfirmation';
import { useServices } from '../../hooks/useServices';
import { useTransactionForm } from '../../hooks/useTransactionForm';
import type { ScreenProps } from '../../navigation/routeParams';
import { MissingRecordScreen } from '../shared/MissingRecordScreen';
import { RecordConflictBanner } from '../sync/RecordConflictBanner';
import { TransactionFormFields } from './form/TransactionFormFields';

function TransactionEditor({ original }: { original: Transaction }): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const { decimalMark } = useFormatter();
  const showCommitToast = useCommitToast();
  const { control, formState, submitFields } = useTransactionForm(toFormValues(original, decimalMark), original);
  const leave = useLeaveConfirmation(formState.isDirty);

  async function saveFields(fields: TransactionFields): Promise<void> {
    const commit = await updateTransaction(services, { original, fields });
    leave.leaveScreen();
    if (commit) showCommitToast(t('transactions.saved'), commit);
  }

  const save = useAction(() => submitFields(saveFields), { errorDisplay: 'inline' });
  const footer = (
    <>
      <InlineError message={save.errorMessage} />
      <Button label={t('common.actions.save')} isLoading={save.isRunning} onPress={save.run} />
    </>
  );
  return (
    <Screen header={<Header title={t('transactions.editTitle')} leading="close" />} footer={footer}>
      <RecordConflictBanner kind="transaction" id={original.id} />
      <TransactionFormFields control={control} original={original} />
      <LeaveConfirmationSheet confirmation={leave} />
    </Screen>
  );
}

export function EditTransactionScreen({ route }: ScreenProps<'EditTransaction'>): ReactElement {
  const { ledger } = useServices();
  // Read once: saving applies only what the user changed from this version.
  const [original] = useState(() => ledger.findRecord('transaction', route.params.id));
  return original ? <TransactionEditor original={original} /> : <MissingRecordScreen />;
}
