import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, Header } from '../../components';
import type { ScreenProps } from '../../navigation/routeParams';
import { TotalsCard } from '../ledger/TotalsCard';
import { TransactionList } from '../ledger/TransactionList';

export function TransactionsScreen({ route }: ScreenProps<'Transactions'>): ReactElement {
  const { t } = useTranslation();
  const { title, filter } = route.params;
  return (
    <TransactionList
      filter={filter}
      header={<Header title={title} />}
      listHeader={<TotalsCard filter={filter} />}
      emptyState={
        <EmptyState icon="receipt" title={t('transactions.none.title')} message={t('transactions.none.message')} />
      }
    />
  );
}
