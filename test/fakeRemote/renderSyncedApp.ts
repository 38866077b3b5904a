import { act } from '@testing-library/react-native';

import type { TestDevice } from '../utils/createTestDevice';
import { renderApp } from '../utils/renderApp';

/** Launches the app on a connected device, and resolves once the launch's sync has ended. */
export async function renderSyncedApp({ adapters }: TestDevice): Promise<TestDevice> {
  const device = await renderApp(adapters);
  await act(() => device.services.sync.syncNow());
  return device;
}
