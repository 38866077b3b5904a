import { memoizeByText } from '../../collections';
import { buildDefaultCategories } from '../../categories/defaultCategories';
import { deriveId } from '../../records/ids';
import type { Category } from '../../records/schemas';
import type { Services } from '../../services';
import { normalizeText } from '../../text';
import type { StatementRow } from '../types';

/** A column with more unknown names than this holds something other than categories. */
const MAX_NEW_CATEGORY_COUNT = 200;

export interface FileCategories {
  /** The categories that the file names and the ledger lacks. */
  unknownCategories: Category[];
  findCategoryId(name: string | undefined): string | undefined;
}

export interface CategoryOptions {
  /** The ledger's categories under the names that the user sees, if those are translated. */
  displayedCategories?: readonly Category[];
  createsCategories: boolean;
}

/** Depends only on its arguments, so that two devices that import one file write the same record. */
function buildCategory(name: string, inflowSurplus: number): Category {
  const id = deriveId('importedCategory', normalizeText(name));
  const colors = buildDefaultCategories().map(({ color }) => color);
  const color = colors[parseInt(id.slice(0, 4), 16) % colors.length] ?? '';
  return { id, name, color, icon: 'pricetag', kind: inflowSurplus > 0 ? 'income' : 'expense' };
}

/** Returns, for each category name, how many more of its rows are inflows than outflows. */
function countInflowSurpluses(rows: readonly StatementRow[]): Map<string, number> {
  const surpluses = new Map<string, number>();
  for (const row of rows) {
    for (const { amount, categoryName: name } of row.splits ?? [row]) {
      if (name) surpluses.set(name, (surpluses.get(name) ?? 0) + (amount.startsWith('-') ? -1 : 1));
    }
  }
  return surpluses;
}

export function matchFileCategories(
  { ledger }: Pick<Services, 'ledger'>,
  rows: readonly StatementRow[],
  { displayedCategories = [], createsCategories }: CategoryOptions,
): FileCategories {
  const categories = [...displayedCategories, ...ledger.listRecords('category')];
  const idsByName = new Map(categories.map(({ id, name }) => [normalizeText(name), id]));
  /** "Food:Groceries" is the category with that whole name, else Groceries, else Food. */
  const findKnownId = memoizeByText((name) =>
    [name, ...name.split(':').reverse()].map((part) => idsByName.get(normalizeText(part))).find(Boolean),
  );
  const unknownNames = [...countInflowSurpluses(rows)].filter(([name]) => !findKnownId(name));
  const unknownCategories = new Map<string, Category>();
  const derivedIdsByName = new Map<string, string>();
  for (const [name, inflowSurplus] of unknownNames.length > MAX_NEW_CATEGORY_COUNT ? [] : unknownNames) {
    const category = buildCategory(name, inflowSurplus);
    const wasRenamed = ledger.findRecord('category', category.id) !== undefined;
    if (!wasRenamed) unknownCategories.set(category.id, category);
    if (wasRenamed || createsCategories) derivedIdsByName.set(name, category.id);
  }
  return {
    unknownCategories: [...unknownCategories.values()],
    findCategoryId: (name) => (name ? (findKnownId(name) ?? derivedIdsByName.get(name)) : undefined),
  };
}
