import { buildTapScenario, type Scenario } from '../scenario';

const ACTIVITY_STEPS = {
  'activity-list': ['Settings', /^Activity/, /^Deleted Parking/, 'Back'],
  'activity-edit': ['Settings', /^Activity/, /^Edited Garden Centre/],
  'activity-deleted': ['Settings', /^Activity/, /^Deleted Parking/],
  'activity-record': [/^Garden Centre/, 'History'],
};

export const scenarios: Scenario[] = [
  buildTapScenario('settings', ['Settings']),
  buildTapScenario('settings-language', ['Settings', /^Language/]),
  buildTapScenario('settings-lock', ['Settings', /^App lock/]),
  buildTapScenario('settings-help', ['Settings', 'Help']),
  buildTapScenario('settings-help-topic', ['Settings', 'Help', 'What leaves my phone?']),
  buildTapScenario('settings-erase', ['Settings', /^Erase data/]),
  buildTapScenario('settings-about', ['Settings', 'About']),
  { ...buildTapScenario('activity-empty', ['Settings', /^Activity/]), startState: 'emptyLedger' },
  ...Object.entries(ACTIVITY_STEPS).map(([name, controlNames]) =>
    buildTapScenario(name, controlNames, 'settings.addActivity'),
  ),
  buildTapScenario('system-locked', [], 'settings.lockApp'),
  buildTapScenario('system-recovery', [], 'settings.reportDamage'),
  buildTapScenario('system-recovery-confirm', ['Recover my records'], 'settings.reportDamage'),
];
