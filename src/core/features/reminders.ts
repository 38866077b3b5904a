import { createStore } from 'zustand/vanilla';

import { planReminders } from '../../domain/bills/planReminders';
import type { ReminderServices, ReminderState } from '../../domain/bills/services';
import type { Unsubscribe } from '../../domain/observable';
import type { PermissionStatus } from '../../domain/platform/device';
import { combineSubscriptions, subscribeToForeground } from '../../domain/platform/events';
import type { Reminder } from '../../domain/platform/notifications';
import { coalesceRuns, runInBackground } from '../../domain/scheduling';
import type { Services } from '../../domain/services';
import { createFormatter } from '../../localization/createFormatter';
import { createI18n } from '../../localization/createI18n';
import type { FeatureContext } from './featureContext';

interface Schedule {
  reminders: Reminder[];
  channelName: string;
}

export function createReminderServices({ services: { permissions, preferences } }: FeatureContext): ReminderServices {
  const { getState, setState, subscribe } = createStore<ReminderState>(() => ({}));
  let pendingRequest: Promise<void> | undefined;

  async function refreshPermission(): Promise<PermissionStatus> {
    const permission = await permissions.getStatus('notifications');
    setState({ permission });
    return permission;
  }

  async function promptIfUndetermined(): Promise<void> {
    if (!preferences.getState().areRemindersEnabled || (await refreshPermission()) !== 'undetermined') return;
    setState({ permission: await permissions.requestPermission('notifications') });
  }

  function requestPermission(): Promise<void> {
    pendingRequest ??= promptIfUndetermined().finally(() => {
      pendingRequest = undefined;
    });
    return pendingRequest;
  }

  return {
    reminders: {
      getState,
      subscribe,
      refreshPermission,
      requestPermission,
    },
  };
}

/** The text has no amount, because it shows on the lock screen. */
function buildSchedule(services: Services): Schedule {
  const preferences = services.preferences.getState();
  const today = services.today.getState().date;
  const { formatDate, language } = createFormatter({ preferences, deviceLocale: services.system.getLocale(), today });
  const { t } = createI18n(language);
  const isAllowed = preferences.areRemindersEnabled && services.reminders.getState().permission === 'granted';
  const bills = isAllowed ? services.ledger.listRecords('bill') : [];
  return {
    channelName: t('bills.reminders.title'),
    reminders: planReminders(bills, services.clock.getNow()).map(({ bill, dueDate, fireAt }) => ({
      id: `${bill.id}:${dueDate}`,
      billId: bill.id,
      title: bill.payee,
      body:
        bill.remindDaysBefore === 0
          ? t('bills.reminders.dueToday')
          : t('bills.reminders.dueIn', { count: bill.remindDaysBefore, date: formatDate(dueDate, 'weekday') }),
      fireAt,
    })),
  };
}

/** Returns a function that rebuilds the schedule. Calls run in turn, and an unchanged schedule is not sent again. */
function createRescheduler(services: Services): () => void {
  let appliedScheduleKey: string | undefined;

  async function applySchedule(): Promise<void> {
    if (services.reminders.getState().permission === undefined) return;
    const schedule = buildSchedule(services);
    const scheduleKey = JSON.stringify(schedule);
    if (scheduleKey === appliedScheduleKey) return;
    // A failure leaves the system's schedule unknown.
    appliedScheduleKey = undefined;
    await services.notifications.replaceReminders(schedule.reminders, schedule.channelName);
    appliedScheduleKey = scheduleKey;
  }

  return coalesceRuns(applySchedule);
}

/** Runs outside React, so that it also schedules while the app is locked. */
export function startReminders(services: Services): Unsubscribe {
  const { ledger, lifecycle, preferences, reminders } = services;
  const rescheduleReminders = createRescheduler(services);
  let lastBills = ledger.listRecords('bill');

  function handleLedgerChange(): void {
    // `listRecords` returns the same array after a commit that changes only transactions.
    const bills = ledger.listRecords('bill');
    if (bills !== lastBills) rescheduleReminders();
    lastBills = bills;
  }

  /** The permission, the time zone and the system language may all have changed. */
  function handleForeground(): void {
    runInBackground(reminders.refreshPermission().then(rescheduleReminders));
  }

  // The first read of the permission is a change, which builds the first schedule.
  runInBackground(reminders.refreshPermission());
  return combineSubscriptions([
    subscribeToForeground(lifecycle, handleForeground),
    ledger.subscribe(handleLedgerChange),
    preferences.subscribe(rescheduleReminders),
    reminders.subscribe(({ permission }, previous) => {
      if (permission !== previous.permission) rescheduleReminders();
    }),
  ]);
}
