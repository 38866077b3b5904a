import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createReaderDevice } from '../../../../test/utils/readerDevices';
import { fileTransaction } from '../../../../test/utils/records';
import { enterText, pressControl, renderApp } from '../../../../test/utils/renderApp';

async function launchApp(options) {
  const { adapters, server, services } = await createReaderDevice(options);
  await fileTransaction(services);
  adapters.permissions.setStatus('camera', 'granted');
  adapters.permissions.setStatus('microphone', 'granted');
  return { ...(await renderApp(adapters)), server };
}

async function photographReceipt() {
  await pressControl('New transaction');
  await pressControl('Camera', 'tab');
  await pressControl('Take photo');
  await pressControl('Use photo');
}

it('names the provider, and reads the receipt once that is allowed', async () => {
  await launchApp({ isEntitled: true, hasConsent: false });
  await photographReceipt();
  await screen.findByText('Acme AI may keep a capture for up to 30 days.');

  await pressControl('Allow');

  expect(await screen.findByRole('button', { name: 'Payee, Café Lumière' })).toBeOnTheScreen();
});

it('has no reader after consent is withdrawn in Settings', async () => {
  await launchApp({ isEntitled: true });
  await pressControl('Settings');
  await pressControl('Hosted reading, Read by Acme AI', 'switch');
  await pressControl('Back');

  await photographReceipt();

  expect(await screen.findByText('No reader yet')).toBeOnTheScreen();
});

it('shows the cause of a failure and offers the own agent', async () => {
  const { server } = await launchApp({ isEntitled: true, hasAgent: true });
  server.setReply('/read', { status: 429, body: { code: 'quota_exceeded' } });
  await photographReceipt();
  await screen.findByText(/used all of today’s hosted readings/);

  await pressControl('Use my own agent');

  expect(await screen.findByRole('button', { name: 'Payee, Café Lumière' })).toBeOnTheScreen();
});

it('tests an agent without saving it', async () => {
  const { server, services } = await launchApp();
  await pressControl('Settings');
  await pressControl(/^Your own AI agent/);
  await enterText('Endpoint', server.url);
  await enterText('Model', 'vision-1');

  await pressControl('Test');

  expect(await screen.findByText('Your agent works.')).toBeOnTheScreen();
  expect(services.readerSettings.getState().agent).toBeUndefined();
});

it('attaches a gallery image to a filed transaction', async () => {
  await launchApp();
  await pressControl(/^Corner Shop/);
  await pressControl('Add a receipt');
  await pressControl('Choose from photos');

  await pressControl('Use photo');

  expect(await screen.findByRole('button', { name: 'Receipt, Kept with your ledger' })).toBeOnTheScreen();
});

it("stops a screen reader's recording when the mode changes", async () => {
  const { adapters } = await launchApp();
  await pressControl('New transaction');
  await pressControl('Voice', 'tab');
  fireEvent(await screen.findByRole('button', { name: 'Record' }), 'accessibilityAction');
  await waitFor(() => expect(adapters.recorder.isRecording()).toBe(true));

  await pressControl('Type', 'tab');

  expect(adapters.recorder.isRecording()).toBe(false);
});
