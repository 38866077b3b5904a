import { useNavigation } from '@react-navigation/native';

import type { TransactionFilter } from '../../domain/transactions/queries';

/** Returns the function that opens the transactions behind a figure. */
export function useOpenTransactions(): (titleParts: string[], filter: TransactionFilter) => void {
  const navigation = useNavigation();
  return (titleParts, filter) => navigation.navigate('Transactions', { title: titleParts.join(' · '), filter });
}
