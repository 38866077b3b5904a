import type { Draft } from '../../domain/drafts/draft';
import type { TransactionFilter } from '../../domain/transactions/queries';
import type { Screens } from '../../navigation/routeParams';
import { DraftReviewScreen } from '../drafts/DraftReviewScreen';
import { DraftsScreen } from '../drafts/DraftsScreen';
import { EditTransactionScreen } from './EditTransactionScreen';
import { TransactionDetailScreen } from './TransactionDetailScreen';
import { TransactionsScreen } from './TransactionsScreen';

export type TransactionRouteParams = {
  /** Without a draft it is a manual entry. A draft that is not stored yet is stored at its first edit. */
  DraftReview: { draft: Draft } | undefined;
  Drafts: undefined;
  EditTransaction: { id: string };
  TransactionDetail: { id: string };
  /** The transactions behind a figure. */
  Transactions: { title: string; filter: TransactionFilter };
};

export const TRANSACTION_SCREENS: Screens<TransactionRouteParams> = {
  DraftReview: DraftReviewScreen,
  Drafts: DraftsScreen,
  EditTransaction: EditTransactionScreen,
  TransactionDetail: TransactionDetailScreen,
  Transactions: TransactionsScreen,
};
