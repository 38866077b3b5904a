import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { findDefaultCategoryKey } from '../domain/categories/defaultCategories';
import { hasDefaultAccountName } from '../domain/ledger/initializeLedger';
import type { Account, Category } from '../domain/records/schemas';
import { useObservable } from './useObservable';
import { useServices } from './useServices';

export type CategoryLabel = Pick<Category, 'name'> & Partial<Pick<Category, 'color' | 'icon'>>;

/** For display only: default names are translated here, so never save these records. */
export interface Lookups {
  homeCurrency: string;
  monthStartDay: number;
  /** Ordered by name, archived ones included. */
  accounts: Account[];
  /** Ordered by name, archived ones included. */
  categories: Category[];
  findAccount(id: string | null | undefined): Account | undefined;
  getAccountName(id: string): string;
  /** Also labels no category, and one that the ledger lacks. */
  getCategoryLabel(id: string | null | undefined): CategoryLabel;
}

function sortByName<Item extends { name: string }>(items: Item[], language: string): Item[] {
  const collator = new Intl.Collator(language);
  return items.sort((left, right) => collator.compare(left.name, right.name));
}

export function useLookups(): Lookups {
  const { t, i18n } = useTranslation();
  const { ledger } = useServices();
  useObservable(ledger);
  const { homeCurrency, monthStartDay } = ledger.getSettings();
  const storedAccounts = ledger.listRecords('account');
  const storedCategories = ledger.listRecords('category');

  return useMemo(() => {
    const accounts = storedAccounts.map((account) =>
      hasDefaultAccountName(account) ? { ...account, name: t('accounts.types.cash') } : account,
    );
    const categories = storedCategories.map((category) => {
      const key = findDefaultCategoryKey(category);
      return key ? { ...category, name: t(`categories.defaults.${key}`) } : category;
    });
    const findAccount: Lookups['findAccount'] = (id) => accounts.find((account) => account.id === id);
    return {
      homeCurrency,
      monthStartDay,
      accounts: sortByName(accounts, i18n.language),
      categories: sortByName(categories, i18n.language),
      findAccount,
      getAccountName: (id) => findAccount(id)?.name ?? t('accounts.unknown'),
      getCategoryLabel: (id) =>
        categories.find((category) => category.id === id) ??
        (id ? { name: t('categories.unknown'), icon: 'help' } : { name: t('categories.none'), icon: 'pricetag' }),
    };
  }, [homeCurrency, i18n.language, monthStartDay, storedAccounts, storedCategories, t]);
}
