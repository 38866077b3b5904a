import { deriveId } from '../records/ids';
import type { Category } from '../records/schemas';

/** Part of the file format: every release and device must write these with identical bytes. */
const DEFAULT_FIELDS = {
  groceries: { name: 'Groceries', color: '#3B7A4E', icon: 'basket', kind: 'expense' },
  eatingOut: { name: 'Eating out', color: '#B85A1E', icon: 'restaurant', kind: 'expense' },
  transport: { name: 'Transport', color: '#2C6CA8', icon: 'bus', kind: 'expense' },
  home: { name: 'Home', color: '#7A52A8', icon: 'home', kind: 'expense' },
  utilities: { name: 'Utilities', color: '#94700A', icon: 'flash', kind: 'expense' },
  health: { name: 'Health', color: '#B23F62', icon: 'medkit', kind: 'expense' },
  shopping: { name: 'Shopping', color: '#1F7A72', icon: 'bag-handle', kind: 'expense' },
  entertainment: { name: 'Entertainment', color: '#B23F62', icon: 'film', kind: 'expense' },
  travel: { name: 'Travel', color: '#2C6CA8', icon: 'airplane', kind: 'expense' },
  family: { name: 'Family', color: '#B85A1E', icon: 'people', kind: 'expense' },
  gifts: { name: 'Gifts', color: '#7A52A8', icon: 'gift', kind: 'expense' },
  other: { name: 'Other', color: '#6B645C', icon: 'shapes', kind: 'expense' },
  salary: { name: 'Salary', color: '#1F7A72', icon: 'briefcase', kind: 'income' },
  otherIncome: { name: 'Other income', color: '#3B7A4E', icon: 'cash', kind: 'income' },
} satisfies Record<string, Omit<Category, 'id'>>;

export type DefaultCategoryKey = keyof typeof DEFAULT_FIELDS;

const DEFAULT_KEYS = Object.keys(DEFAULT_FIELDS) as DefaultCategoryKey[];

export function getDefaultCategoryId(key: DefaultCategoryKey): string {
  return deriveId('category', key);
}

const KEYS_BY_ID = new Map(DEFAULT_KEYS.map((key) => [getDefaultCategoryId(key), key]));

export function buildDefaultCategories(): Category[] {
  return [...KEYS_BY_ID].map(([id, key]) => ({ id, ...DEFAULT_FIELDS[key] }));
}

/** Returns the key under which the name is translated, or undefined for the user's own or a renamed category. */
export function findDefaultCategoryKey({ id, name }: Category): DefaultCategoryKey | undefined {
  const key = KEYS_BY_ID.get(id);
  return key && DEFAULT_FIELDS[key].name === name ? key : undefined;
}
