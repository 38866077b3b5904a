import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { useEffect } from 'react';

import { App } from '../../src/core/App';
import type { Services } from '../../src/domain/services';
import { useServices } from '../../src/hooks/useServices';
import { createTestAdapters, type TestAdapters } from './createTestAdapters';
import { getLedgerDirectory, type TestDevice } from './createTestDevice';
import { createTestViews } from './createTestViews';

type Name = string | RegExp;

function ServicesProbe({ onServices }: { onServices(services: Services): void }) {
  const services = useServices();
  useEffect(() => onServices(services), [onServices, services]);
  return null;
}

/**
 * Launches the whole app on `adapters`, by default those of a fresh install, and resolves once its first screen shows.
 * From then on use the returned services, not those with which the test prepared the device.
 */
export async function renderApp(adapters: TestAdapters = createTestAdapters()): Promise<TestDevice> {
  const onServices = jest.fn();
  await adapters.databaseDriver.closeDatabase();
  render(
    // A copy, because the app launches only once for each set of adapters.
    <App adapters={{ ...adapters }} views={createTestViews(adapters)}>
      <ServicesProbe onServices={onServices} />
    </App>,
  );
  await waitFor(() => expect(onServices).toHaveBeenCalled());
  return { adapters, services: onServices.mock.calls[0][0], ledgerDirectory: getLedgerDirectory(adapters) };
}

export async function pressControl(name: Name, role = 'button'): Promise<void> {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

export async function enterText(label: Name, text: string): Promise<void> {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

/** Goes from a tab to Draft review through typed capture. */
export async function capturePhrase(phrase: string): Promise<void> {
  await pressControl('New transaction');
  await enterText('What did you spend?', phrase);
  await pressControl('Review draft');
}
