import { listTransactionIds } from '../transactions/listTransactionIds';
import { listCategoryBudgets } from '../budgets/editBudgets';
import { planBudgetMerge } from '../budgets/planBudgetMerge';
import { AppError } from '../errors';
import { getRecord, putRecord } from '../ledger/changes';
import type { Ledger, LedgerCommit, RecordChange } from '../ledger/ledger';
import type { Bill } from '../records/schemas';
import { createYielder, type ProgressListener } from '../scheduling';
import type { Services } from '../services';

export interface CategoryMerge {
  sourceId: string;
  targetId: string;
}

export interface CategoryUsage {
  transactionCount: number;
  billCount: number;
  hasBudget: boolean;
}

function listCategoryBills(ledger: Ledger, categoryId: string): Bill[] {
  return ledger.listRecords('bill').filter((bill) => bill.categoryId === categoryId);
}

export function getCategoryUsage(
  { ledger, transactions }: Pick<Services, 'ledger' | 'transactions'>,
  categoryId: string,
): CategoryUsage {
  return {
    transactionCount: transactions.countTransactions({ categoryIds: [categoryId] }),
    billCount: listCategoryBills(ledger, categoryId).length,
    hasBudget: listCategoryBudgets(ledger, categoryId).length > 0,
  };
}

function replaceCategoryId<Item extends { categoryId?: string | null }>(item: Item, merge: CategoryMerge): Item {
  return item.categoryId === merge.sourceId ? { ...item, categoryId: merge.targetId } : item;
}

async function planTransactionMoves(
  { clock, ledger, transactions }: Pick<Services, 'clock' | 'ledger' | 'transactions'>,
  merge: CategoryMerge,
): Promise<RecordChange[]> {
  const yieldIfDue = createYielder();
  const updatedAt = clock.getNow().toISOString();
  const changes: RecordChange[] = [];
  for (const id of await listTransactionIds({ transactions }, { categoryIds: [merge.sourceId] })) {
    const transaction = replaceCategoryId(getRecord(ledger, 'transaction', id), merge);
    const splits = transaction.splits?.map((split) => replaceCategoryId(split, merge));
    changes.push(putRecord('transaction', { ...transaction, splits, updatedAt }));
    await yieldIfDue();
  }
  return changes;
}

/**
 * Moves the source category's transactions, splits, bills and budget to the target, in one commit. The source is
 * archived rather than deleted, because a draft or a device that has not synced may still refer to it.
 *
 * @throws AppError `categories.sameCategory` or `budgets.awaitingRate`.
 */
export function mergeCategories(
  services: Pick<Services, 'budgets' | 'clock' | 'ledger' | 'transactions'>,
  merge: CategoryMerge,
  onProgress?: ProgressListener,
): Promise<LedgerCommit | undefined> {
  const { ledger } = services;
  return ledger.commitChanges(async () => {
    if (merge.sourceId === merge.targetId) throw new AppError('categories.sameCategory');
    const source = getRecord(ledger, 'category', merge.sourceId);
    const target = getRecord(ledger, 'category', merge.targetId);
    return {
      message: `Merge category ${source.name} into ${target.name}`,
      records: [
        putRecord('category', { ...source, archived: true }),
        ...planBudgetMerge(services, merge),
        ...listCategoryBills(ledger, source.id).map((bill) => putRecord('bill', replaceCategoryId(bill, merge))),
        ...(await planTransactionMoves(services, merge)),
      ],
    };
  }, onProgress);
}
