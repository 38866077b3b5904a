// The habits of an invented two-person household. Amounts are in minor units.
import type { DefaultCategoryKey } from '../../src/domain/categories/defaultCategories';
import type { Account } from '../../src/domain/records/schemas';

export const MEMBERS = ['Alex', 'Sam'];

export const ACCOUNTS = {
  joint: { name: 'Joint', type: 'bank', currency: 'GBP', openingBalance: '2140.00' },
  euro: { name: 'Euro account', type: 'bank', currency: 'EUR', openingBalance: '1200.00' },
  cash: { name: 'Cash', type: 'cash', currency: 'GBP', openingBalance: '180.00' },
  visa: { name: 'Visa', type: 'card', currency: 'GBP', openingBalance: '0.00' },
  savings: { name: 'Rainy day', type: 'savings', currency: 'GBP', openingBalance: '3600.00' },
} satisfies Record<string, Omit<Account, 'id' | 'archived'>>;

export type AccountKey = keyof typeof ACCOUNTS;

export interface Payment {
  payee: string;
  category: DefaultCategoryKey;
  account: AccountKey;
}

export const MONTHLY_INCOME: (Payment & { day: number; amount: number })[] = [
  { payee: 'Harbour Studio', category: 'salary', account: 'joint', day: 14, amount: 285_000 },
  { payee: 'Savings interest', category: 'otherIncome', account: 'savings', day: 28, amount: 1_840 },
];

export const MONTHLY_BILLS: (Payment & { day: number; amount: number })[] = [
  { payee: 'Oak Lettings', category: 'home', account: 'joint', day: 1, amount: 95_000 },
  { payee: 'Fibrely Broadband', category: 'utilities', account: 'joint', day: 6, amount: 2_999 },
  { payee: 'Northern Energy', category: 'utilities', account: 'joint', day: 15, amount: 9_600 },
  { payee: 'Valley Water', category: 'utilities', account: 'joint', day: 17, amount: 3_450 },
  { payee: 'Dental plan', category: 'health', account: 'joint', day: 22, amount: 6_400 },
];

/** Repeats like a bill, but has none. */
export const SUBSCRIPTION = {
  payee: 'Reelbox',
  category: 'entertainment',
  account: 'visa',
  day: 9,
  amount: 1_099,
} as const;

export const HABITS: (Payment & { dailyChance: number; min: number; max: number })[] = [
  { payee: 'Greenway Market', category: 'groceries', account: 'joint', dailyChance: 0.15, min: 3_200, max: 8_900 },
  { payee: 'Corner Shop', category: 'groceries', account: 'cash', dailyChance: 0.15, min: 240, max: 1_450 },
  { payee: 'Millstone Bakery', category: 'groceries', account: 'visa', dailyChance: 0.1, min: 320, max: 1_100 },
  { payee: 'Daybreak Coffee', category: 'eatingOut', account: 'visa', dailyChance: 0.25, min: 310, max: 880 },
  { payee: 'Saffron Kitchen', category: 'eatingOut', account: 'visa', dailyChance: 0.06, min: 2_800, max: 6_400 },
  { payee: 'City Metro', category: 'transport', account: 'visa', dailyChance: 0.35, min: 280, max: 720 },
  { payee: 'Ridgeway Fuel', category: 'transport', account: 'joint', dailyChance: 0.05, min: 3_800, max: 6_200 },
  { payee: 'High Street Pharmacy', category: 'health', account: 'visa', dailyChance: 0.03, min: 450, max: 2_400 },
  { payee: 'Thread & Co', category: 'shopping', account: 'visa', dailyChance: 0.05, min: 1_800, max: 9_500 },
  { payee: 'Foxglove Books', category: 'shopping', account: 'visa', dailyChance: 0.04, min: 799, max: 2_800 },
  { payee: 'Regent Cinema', category: 'entertainment', account: 'visa', dailyChance: 0.04, min: 1_800, max: 3_400 },
  { payee: 'Little Otters Swimming', category: 'family', account: 'joint', dailyChance: 0.08, min: 1_200, max: 2_400 },
  { payee: 'Petal & Stem', category: 'gifts', account: 'visa', dailyChance: 0.02, min: 2_000, max: 4_500 },
];

export const HOLIDAY_HABITS: typeof HABITS = [
  { payee: 'Café Lumière', category: 'eatingOut', account: 'visa', dailyChance: 1, min: 900, max: 2_600 },
  { payee: 'Marché des Halles', category: 'groceries', account: 'euro', dailyChance: 0.4, min: 1_200, max: 3_800 },
  { payee: 'Hôtel du Port', category: 'travel', account: 'euro', dailyChance: 0.5, min: 8_900, max: 12_400 },
];

export const BUDGETS: { category: DefaultCategoryKey; monthlyLimit: string; isRolloverEnabled?: boolean }[] = [
  { category: 'groceries', monthlyLimit: '380.00' },
  { category: 'eatingOut', monthlyLimit: '120.00' },
  { category: 'transport', monthlyLimit: '150.00' },
  { category: 'health', monthlyLimit: '90.00' },
  { category: 'shopping', monthlyLimit: '135.00', isRolloverEnabled: true },
];
