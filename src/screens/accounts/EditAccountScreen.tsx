import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Button,
  CurrencyPicker,
  FieldRow,
  Footnote,
  FormAmountField,
  FormDateField,
  FormSwitchRow,
  FormTextField,
  Header,
  LeaveConfirmationSheet,
  RowCard,
  Screen,
  SegmentedControl,
} from '../../components';
import { parseAccountForm, toAccountFormValues } from '../../domain/accounts/accountForm';
import { hasTransactions, saveAccount } from '../../domain/accounts/editAccounts';
import { type Account, ACCOUNT_TYPES } from '../../domain/records/schemas';
import { useAction } from '../../hooks/useAction';
import { useCommitToast } from '../../hooks/useCommitToast';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useFormatter } from '../../hooks/useFormatter';
import { useLeaveConfirmation } from '../../hooks/useLeaveConfirmation';
import { useLookups } from '../../hooks/useLookups';
import { useParsedForm } from '../../hooks/useParsedForm';
import { useQuery } from '../../hooks/useQuery';
import { useRecord } from '../../hooks/useRecord';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../navigation/routeParams';
import { MissingRecordScreen } from '../shared/MissingRecordScreen';
import { RecordConflictBanner } from '../sync/RecordConflictBanner';
import { AccountActions } from './AccountActions';

export function EditAccountScreen({ navigation, route }: ScreenProps<'EditAccount'>): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const { decimalMark } = useFormatter();
  const { findAccount, homeCurrency } = useLookups();
  const showCommitToast = useCommitToast();
  const [id] = useState(() => route.params?.id ?? services.cryptography.createId());
  const account = useRecord('account', route.params?.id);
  const isCurrencyLocked = useQuery(hasTransactions, id);
  const currencySheet = useDisclosure();
  const { control, formState, setValue, submitFields } = useParsedForm(
    toAccountFormValues(findAccount(id) ?? { currency: homeCurrency }, decimalMark),
    (values) => parseAccountForm(values, decimalMark),
    { followsDefaults: account !== undefined },
  );
  const { dirtyFields, isDirty } = formState;
  const type = useController({ control, name: 'type' }).field;
  const currency = useController({ control, name: 'currency' }).field;
  const isDeleted = route.params !== undefined && !account;
  const leave = useLeaveConfirmation(isDirty && !isDeleted);

  const save = useAction(() =>
    submitFields(async (fields) => {
      // The form shows a default name in translation, which must not be saved as a rename.
      const name = account && !dirtyFields.name ? account.name : fields.name;
      const commit = await saveAccount(services, { id, fields: { ...fields, name } });
      leave.leaveScreen();
      if (commit) showCommitToast(t('accounts.saved'), commit);
    }),
  );

  function changeType(newType: Account['type']): void {
    type.onChange(newType);
    if (!account && !dirtyFields.isOwed) setValue('isOwed', newType === 'card');
  }

  if (isDeleted) return <MissingRecordScreen />;

  return (
    <Screen
      header={<Header title={t(route.params ? 'accounts.edit' : 'accounts.add')} leading="close" />}
      footer={<Button label={t('common.actions.save')} isLoading={save.isRunning} onPress={save.run} />}
    >
      <RecordConflictBanner kind="account" id={id} />
      <SegmentedControl
        label={t('accounts.fields.type')}
        options={ACCOUNT_TYPES.map((value) => ({ value, label: t(`accounts.types.${value}`) }))}
        value={type.value}
        onChange={changeType}
      />
      <FormTextField
        control={control}
        name="name"
        label={t('accounts.fields.name')}
        placeholder={t('accounts.fields.nameExample')}
        autoFocus={!route.params}
      />
      <FormAmountField
        control={control}
        name="openingBalance"
        label={t('accounts.fields.openingBalance')}
        currency={currency.value}
      />
      <RowCard>
        <FormSwitchRow
          control={control}
          name="isOwed"
          icon="remove-circle-outline"
          label={t('accounts.fields.isOwed')}
        />
        <FieldRow
          icon="cash-outline"
          label={t('money.currency')}
          value={currency.value}
          onPress={isCurrencyLocked ? undefined : currencySheet.openSheet}
        />
        <FormDateField
          control={control}
          name="openingDate"
          label={t('accounts.fields.openingDate')}
          placeholder={t('common.fields.optional')}
          onClear={() => setValue('openingDate', '', { shouldDirty: true })}
        />
      </RowCard>
      <Footnote icon="calendar-outline" text={t('accounts.openingDateHint')} />
      {isCurrencyLocked && <Footnote icon="lock-closed-outline" text={t('accounts.errors.currencyLocked')} />}
      {account && (
        <AccountActions
          account={account}
          onArchived={navigation.popToTop}
          onDeleted={() => leave.leaveScreen(navigation.popToTop)}
        />
      )}
      <CurrencyPicker
        {...currencySheet.sheetProps}
        value={currency.value}
        suggestedCurrencies={[homeCurrency]}
        onSelect={currency.onChange}
      />
      <LeaveConfirmationSheet confirmation={leave} />
    </Screen>
  );
}
