import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, FieldRow, type PickerOption, PickerSheet } from '../../components';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useServices } from '../../hooks/useServices';
import { useAccountOptions } from '../accounts/accountOptions';

interface AccountFieldProps {
  label: string;
  /** Null means that the rows are left out. */
  accountId: string | null | undefined;
  canExclude: boolean;
  onChange(accountId: string | null): unknown;
}

export function AccountField({ label, accountId, canExclude, onChange }: AccountFieldProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { ledger } = useServices();
  const { openSheet, sheetProps } = useDisclosure();
  const options: PickerOption<string | null>[] = [
    ...useAccountOptions(),
    ...(canExclude ? [{ value: null, label: t('statements.account.exclude'), tile: { icon: 'remove-circle' } }] : []),
  ];

  /** Opens the account editor, and on return selects the account that it saved. */
  function addAccount(): void {
    const knownIds = ledger.listRecords('account').map(({ id }) => id);
    const removeListener = navigation.addListener('focus', () => {
      removeListener();
      const newAccount = ledger.listRecords('account').find(({ id }) => !knownIds.includes(id));
      if (newAccount) onChange(newAccount.id);
    });
    sheetProps.onClose();
    navigation.navigate('EditAccount');
  }

  return (
    <>
      <FieldRow
        icon="wallet-outline"
        label={label}
        value={options.find(({ value }) => value === accountId)?.label}
        isMissing={accountId === undefined}
        onPress={openSheet}
      />
      <PickerSheet
        {...sheetProps}
        title={label}
        options={options}
        value={accountId}
        onSelect={onChange}
        footer={<Button variant="tinted" icon="add" label={t('statements.account.add')} onPress={addAccount} />}
      />
    </>
  );
}
