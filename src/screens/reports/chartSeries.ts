export const SPENDING_SERIES = { labelKey: 'ledger.spent', field: 'spentMinor', color: 'accent' } as const;

export const CASH_FLOW_SERIES = [
  { labelKey: 'ledger.moneyIn', field: 'incomeMinor', color: 'positive' },
  SPENDING_SERIES,
] as const;

export type ChartSeries = (typeof CASH_FLOW_SERIES)[number];
