import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components';
import type { AccountBalance } from '../../domain/accounts/balances';
import { useFormatter } from '../../hooks/useFormatter';
import { useLookups } from '../../hooks/useLookups';
import { useConflictBadge } from '../shared/useConflictBadge';
import { ACCOUNT_TILES } from './accountOptions';
import { useBalanceNote } from './useBalanceNote';

export function AccountRow({ balance }: { balance: AccountBalance }): ReactElement {
  const { accountId, account, currency, amountMinor, homeMinor, pendingCount } = balance;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney } = useFormatter();
  const title = useLookups().getAccountName(accountId);

  function openAccount(): void {
    if (account) navigation.navigate('AccountDetail', { id: accountId });
    else navigation.navigate('Transactions', { title, filter: { accountIds: [accountId] } });
  }

  return (
    <ListRow
      tile={account ? ACCOUNT_TILES[account.type] : { icon: 'help' }}
      title={title}
      subtitle={account ? `${t(`accounts.types.${account.type}`)} · ${currency}` : t('accounts.unknownHint')}
      value={formatMoney(amountMinor, currency)}
      subvalue={useBalanceNote(balance)}
      subvalueColor={homeMinor === null || pendingCount > 0 ? 'warning' : undefined}
      badge={useConflictBadge(accountId)}
      onPress={openAccount}
    />
  );
}
