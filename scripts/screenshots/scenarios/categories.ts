import { buildTapScenario, type Scenario } from '../scenario';

const CATEGORIES_PATH = ['Settings', /^Categories/];

export const scenarios: Scenario[] = [
  { ...buildTapScenario('categories-list', [...CATEGORIES_PATH]), startState: 'emptyLedger' },
  { ...buildTapScenario('categories-edit', [...CATEGORIES_PATH, 'Eating out']), startState: 'emptyLedger' },
  buildTapScenario('categories-merge', [...CATEGORIES_PATH, 'Health', /^Merge into another/, 'Family']),
];
