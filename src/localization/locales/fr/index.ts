import accounts from './accounts.json';
import activity from './activity.json';
import backup from './backup.json';
import bills from './bills.json';
import budgets from './budgets.json';
import capture from './capture.json';
import categories from './categories.json';
import common from './common.json';
import display from './display.json';
import help from './help.json';
import ledger from './ledger.json';
import lock from './lock.json';
import money from './money.json';
import onboarding from './onboarding.json';
import plan from './plan.json';
import rates from './rates.json';
import recovery from './recovery.json';
import reports from './reports.json';
import settings from './settings.json';
import statements from './statements.json';
import sync from './sync.json';
import transactions from './transactions.json';

export const fr = {
  accounts,
  activity,
  backup,
  bills,
  budgets,
  capture,
  categories,
  common,
  display,
  help,
  ledger,
  lock,
  money,
  onboarding,
  plan,
  rates,
  recovery,
  reports,
  settings,
  statements,
  sync,
  transactions,
};
