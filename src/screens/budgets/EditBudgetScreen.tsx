import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Header, LeaveConfirmationSheet, RowCard, Screen } from '../../components';
import { getBudgetFormValues, parseBudgetForm } from '../../domain/budgets/budgetForm';
import { endBudget, findDeletionMonth, saveBudget } from '../../domain/budgets/editBudgets';
import { findPeriod } from '../../domain/budgets/periods';
import { useAction } from '../../hooks/useAction';
import { useCommitToast } from '../../hooks/useCommitToast';
import { useFormatter } from '../../hooks/useFormatter';
import { useLeaveConfirmation } from '../../hooks/useLeaveConfirmation';
import { useLookups } from '../../hooks/useLookups';
import { useParsedForm } from '../../hooks/useParsedForm';
import { useQuery } from '../../hooks/useQuery';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../navigation/routeParams';
import { RecordHistoryRow } from '../activity/RecordHistoryRow';
import { DeleteRecordRow } from '../shared/DeleteRecordRow';
import { RecordConflictBanner } from '../sync/RecordConflictBanner';
import { BudgetFormFields } from './BudgetFormFields';

export function EditBudgetScreen({ navigation, route }: ScreenProps<'EditBudget'>): ReactElement {
  const { month, categoryId = '' } = route.params;
  const { t } = useTranslation();
  const services = useServices();
  const { decimalMark, formatMonth } = useFormatter();
  const { monthStartDay } = useLookups();
  const showCommitToast = useCommitToast();
  const [original] = useState(() => findPeriod(services.budgets.listPeriods(), categoryId, month)?.budget);
  const deletionMonth = useQuery(findDeletionMonth, { categoryId, month });
  const { control, formState, setValue, submitFields } = useParsedForm(
    useQuery(getBudgetFormValues, { categoryId, month, decimalMark }),
    (values) => parseBudgetForm(values, decimalMark),
    { followsDefaults: original !== undefined },
  );
  const leave = useLeaveConfirmation(formState.isDirty);

  const save = useAction(() =>
    submitFields(async (fields) => {
      const commit = await saveBudget(services, fields);
      leave.leaveScreen();
      if (commit) showCommitToast(t('budgets.saved'), commit);
    }),
  );

  async function confirmDeletion(firstMonth: string): Promise<void> {
    showCommitToast(t('budgets.delete.done'), await endBudget(services, { categoryId, month: firstMonth }));
    leave.leaveScreen(navigation.popToTop);
  }

  return (
    <Screen
      header={<Header title={t(original ? 'budgets.edit' : 'budgets.add')} leading="close" />}
      footer={<Button label={t('common.actions.save')} isLoading={save.isRunning} onPress={save.run} />}
    >
      {original && <RecordConflictBanner kind="budget" id={original.id} />}
      <BudgetFormFields control={control} setValue={setValue} isCategoryLocked={categoryId !== ''} />
      {original && (
        <RowCard>
          <RecordHistoryRow kind="budget" id={original.id} />
        </RowCard>
      )}
      {original && deletionMonth !== undefined && (
        <RowCard>
          <DeleteRecordRow
            label={t('budgets.delete.action')}
            confirmTitle={t('budgets.delete.title')}
            confirmMessage={t('budgets.delete.message', { month: formatMonth(deletionMonth, monthStartDay) })}
            onConfirm={() => confirmDeletion(deletionMonth)}
          />
        </RowCard>
      )}
      <LeaveConfirmationSheet confirmation={leave} />
    </Screen>
  );
}
