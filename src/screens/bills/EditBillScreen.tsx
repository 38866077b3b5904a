import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Header, LeaveConfirmationSheet, RowCard, Screen } from '../../components';
import { type BillFields, parseBillForm, toBillFormValues } from '../../domain/bills/billForm';
import { createBill, deleteBill, updateBill } from '../../domain/bills/editBills';
import { runInBackground } from '../../domain/scheduling';
import { useAction } from '../../hooks/useAction';
import { useCommitToast } from '../../hooks/useCommitToast';
import { useFormatter } from '../../hooks/useFormatter';
import { useLeaveConfirmation } from '../../hooks/useLeaveConfirmation';
import { useLookups } from '../../hooks/useLookups';
import { useParsedForm } from '../../hooks/useParsedForm';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../navigation/routeParams';
import { RecordHistoryRow } from '../activity/RecordHistoryRow';
import { DeleteRecordRow } from '../shared/DeleteRecordRow';
import { MissingRecordScreen } from '../shared/MissingRecordScreen';
import { RecordConflictBanner } from '../sync/RecordConflictBanner';
import { BillFormFields } from './BillFormFields';

export function EditBillScreen({ navigation, route }: ScreenProps<'EditBill'>): ReactElement {
  const id = route.params?.id;
  const { t } = useTranslation();
  const services = useServices();
  const { decimalMark, today } = useFormatter();
  const { homeCurrency } = useLookups();
  const showCommitToast = useCommitToast();
  const [original] = useState(() => (id ? services.ledger.findRecord('bill', id) : undefined));
  const initialValues = toBillFormValues(original ?? { currency: homeCurrency, dueDate: today }, decimalMark);
  const form = useParsedForm(initialValues, (values) => parseBillForm(values, decimalMark));
  const leave = useLeaveConfirmation(form.formState.isDirty);

  async function saveFields(fields: BillFields): Promise<void> {
    const commit = await (original ? updateBill(services, { original, fields }) : createBill(services, fields));
    leave.leaveScreen();
    if (commit) showCommitToast(t('bills.saved'), commit);
    runInBackground(services.reminders.requestPermission());
  }

  async function confirmDeletion(billId: string): Promise<void> {
    showCommitToast(t('bills.delete.done'), await deleteBill(services, billId));
    leave.leaveScreen(navigation.popToTop);
  }

  const save = useAction(() => form.submitFields(saveFields));
  if (id && !original) return <MissingRecordScreen />;

  return (
    <Screen
      header={<Header title={t(original ? 'bills.edit' : 'bills.add')} leading="close" />}
      footer={<Button label={t('common.actions.save')} isLoading={save.isRunning} onPress={save.run} />}
    >
      {original && <RecordConflictBanner kind="bill" id={original.id} />}
      <BillFormFields control={form.control} isAmountFocused={!original} />
      {original && (
        <>
          <RowCard>
            <RecordHistoryRow kind="bill" id={original.id} />
          </RowCard>
          <RowCard>
            <DeleteRecordRow
              label={t('bills.delete.action')}
              confirmTitle={t('bills.delete.title')}
              confirmMessage={t('bills.delete.message')}
              onConfirm={() => confirmDeletion(original.id)}
            />
          </RowCard>
        </>
      )}
      <LeaveConfirmationSheet confirmation={leave} />
    </Screen>
  );
}
