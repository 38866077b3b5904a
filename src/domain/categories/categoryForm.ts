import { AppError } from '../errors';
import { parseFields, parseRequiredText } from '../forms';
import type { Category } from '../records/schemas';
import { normalizeText } from '../text';

const MAX_NAME_LENGTH = 40;

export const CATEGORY_KINDS = ['expense', 'income'] as const;

export type CategoryFields = Required<Pick<Category, 'name' | 'color' | 'icon' | 'kind'>>;

export interface CategoryFormContext {
  /** The record that is being edited, as it is stored. */
  original?: Category;
  /** Every category, with its name as the user sees it. */
  displayedCategories: readonly Pick<Category, 'id' | 'name'>[];
}

function parseName(text: string, { original, displayedCategories }: CategoryFormContext): string {
  // The form shows a default name in translation, which must not be saved as a rename.
  const displayedName = displayedCategories.find(({ id }) => id === original?.id)?.name;
  if (original && text.trim() === displayedName) return original.name;

  const name = parseRequiredText(text, MAX_NAME_LENGTH);
  const duplicate = displayedCategories.find(
    (category) => category.id !== original?.id && normalizeText(category.name) === normalizeText(name),
  );
  if (duplicate) throw new AppError('categories.duplicateName', { name: duplicate.name });
  return name;
}

/** @throws FormError */
export function parseCategoryForm(values: CategoryFields, context: CategoryFormContext): CategoryFields {
  return { ...values, ...parseFields({ name: () => parseName(values.name, context) }) };
}
