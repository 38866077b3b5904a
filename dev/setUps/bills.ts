import type { SetUpContext } from '../browser/pageApi';

export async function denyNotifications({ fakes, services }: SetUpContext): Promise<void> {
  fakes.permissions.setStatus('notifications', 'denied');
  await services.reminders.refreshPermission();
}
