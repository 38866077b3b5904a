import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, FieldRow, type PickerOption, PickerSheet } from '../../components';
import { useServices } from '../../hooks/useServices';
import { useAccountOptions } from '../accounts/accountOptions';

interface AccountFieldProps {
  label: string;
  /** Null means that the rows are left out. */
  accountId: string | null | undefined;
  /** The only section cannot be left out, and its picker opens at once. */
  isOnlySection: boolean;
  onChange(accountId: string | null): unknown;
}

export function AccountField({ label, accountId, isOnlySection, onChange }: AccountFieldProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { ledger } = useServices();
  const [isOpen, setIsOpen] = useState(isOnlySection && accountId === undefined);
  const options: PickerOption<string | null>[] = [
    ...useAccountOptions(),
    ...(isOnlySection
      ? []
      : [{ value: null, label: t('statements.account.exclude'), tile: { icon: 'remove-circle' } }]),
  ];

  /** Opens the account editor, and on return selects the account that it saved. */
  function addAccount(): void {
    const knownIds = ledger.listRecords('account').map(({ id }) => id);
    const removeListener = navigation.addListener('focus', () => {
      removeListener();
      const newAccount = ledger.listRecords('account').find(({ id }) => !knownIds.includes(id));
      if (newAccount) onChange(newAccount.id);
    });
    setIsOpen(false);
    navigation.navigate('EditAccount');
  }

  return (
    <>
      <FieldRow
        icon={isOnlySection ? 'wallet-outline' : undefined}
        label={label}
        value={options.find(({ value }) => value === accountId)?.label}
        isMissing={accountId === undefined}
        onPress={() => setIsOpen(true)}
      />
      <PickerSheet
        isOpen={isOpen}
        title={label}
        options={options}
        value={accountId}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
        footer={<Button variant="tinted" icon="add" label={t('statements.account.add')} onPress={addAccount} />}
      />
    </>
  );
}
