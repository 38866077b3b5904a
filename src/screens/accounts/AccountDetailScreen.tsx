import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, Header, IconButton, Row, SectionHeader, Stack, SummaryCard } from '../../components';
import { type AccountBalance, listBalances } from '../../domain/accounts/balances';
import { getRunningBalances } from '../../domain/accounts/getRunningBalances';
import { MAX_DATE } from '../../domain/dates/calendar';
import { buildDraft } from '../../domain/drafts/manageDrafts';
import type { Account } from '../../domain/records/schemas';
import type { TransactionListItem } from '../../domain/transactions/queries';
import { useFormatter } from '../../hooks/useFormatter';
import { useLookups } from '../../hooks/useLookups';
import { useQuery } from '../../hooks/useQuery';
import { useServices } from '../../hooks/useServices';
import { useTransactionPages } from '../../hooks/useTransactionPages';
import type { ScreenProps } from '../../navigation/routeParams';
import { MonthGroupList } from '../ledger/MonthGroupList';
import { type RowAmount, TransactionRow } from '../ledger/TransactionRow';
import { useMissingRateLabel } from '../rates/useMissingRateLabel';
import { MissingRecordScreen } from '../shared/MissingRecordScreen';
import { useConflictIds } from '../sync/conflicts/useConflictIds';
import { RecordConflictBanner } from '../sync/RecordConflictBanner';
import { useBalanceNote } from './useBalanceNote';

interface AccountProps {
  account: Account;
  balance: AccountBalance;
}

function AccountSummary({ account: { id, currency, archived }, balance }: AccountProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const services = useServices();

  function addTransaction(): void {
    navigation.navigate('DraftReview', { draft: buildDraft(services, { input: 'manual', edits: { accountId: id } }) });
  }

  return (
    <Stack>
      <SummaryCard
        label={t(archived ? 'accounts.archive.done' : 'accounts.balanceToday')}
        minorUnits={balance.amountMinor}
        currency={currency}
        detailValue={useBalanceNote(balance)}
      />
      <RecordConflictBanner kind="account" id={id} />
      {!archived && (
        <Row>
          <Button flex={1} variant="tinted" icon="add" label={t('common.actions.add')} onPress={addTransaction} />
          <Button
            flex={1}
            variant="tinted"
            icon="checkmark-done"
            label={t('accounts.reconcile.title')}
            onPress={() => navigation.navigate('Reconcile', { id })}
          />
        </Row>
      )}
    </Stack>
  );
}

function AccountTransactions({ account, balance }: AccountProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney, formatMonth } = useFormatter();
  const lookups = useLookups();
  const getMissingRateLabel = useMissingRateLabel();
  const conflictIds = useConflictIds();
  const pages = useTransactionPages({ accountIds: [account.id] });
  const runningBalances = useQuery(getRunningBalances, { account, startDate: pages.items.at(-1)?.date ?? MAX_DATE });

  function getRowAmount(transaction: TransactionListItem): RowAmount {
    const { amountMinor = null, balanceMinor } = runningBalances.get(transaction.id) ?? {};
    if (amountMinor === null) {
      return {
        minorUnits: transaction.amountMinor,
        currency: transaction.currency,
        sign: 'always',
        note: getMissingRateLabel(transaction),
        isNoteWarning: true,
      };
    }
    const note = balanceMinor === undefined ? t('accounts.beforeOpening') : formatMoney(balanceMinor, account.currency);
    return { minorUnits: amountMinor, currency: account.currency, sign: 'always', note };
  }

  return (
    <MonthGroupList
      header={
        <Header title={lookups.getAccountName(account.id)}>
          <IconButton
            icon="create-outline"
            label={t('accounts.edit')}
            onPress={() => navigation.navigate('EditAccount', { id: account.id })}
          />
        </Header>
      }
      listHeader={<AccountSummary account={account} balance={balance} />}
      emptyState={<EmptyState icon="receipt" title={t('ledger.empty.title')} message={t('accounts.noTransactions')} />}
      pages={pages}
      renderMonthHeader={(month) => (
        <SectionHeader isListItem title={formatMonth(month, lookups.monthStartDay, 'heading')} />
      )}
      renderRow={(transaction) => (
        <TransactionRow
          transaction={transaction}
          lookups={lookups}
          hasConflict={conflictIds.includes(transaction.id)}
          {...getRowAmount(transaction)}
        />
      )}
    />
  );
}

export function AccountDetailScreen({ route }: ScreenProps<'AccountDetail'>): ReactElement {
  const balance = useQuery(listBalances).find(({ accountId }) => accountId === route.params.id);
  return balance?.account ? (
    <AccountTransactions account={balance.account} balance={balance} />
  ) : (
    <MissingRecordScreen />
  );
}
