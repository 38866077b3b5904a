import { screen, waitFor } from '@testing-library/react-native';

import { createBillingDevice } from '../../../../test/utils/billingDevices';
import { buildEntitlement } from '../../../../test/utils/billingServer';
import { createReaderDevice } from '../../../../test/utils/readerDevices';
import { SAMPLE_DESCRIPTION } from '../../../../test/utils/readerServer';
import { pressControl, renderApp } from '../../../../test/utils/renderApp';

async function openPlanScreen({ entitlement, storeBehavior = 'completed' } = {}) {
  const { adapters, server } = await createBillingDevice(entitlement);
  adapters.storeClient.setBehavior(storeBehavior);
  await renderApp(adapters);
  await pressControl('Settings');
  await pressControl(/^Your plan, /);
  return { adapters, server };
}

it('states the trial and the price of the chosen plan', async () => {
  await openPlanScreen();

  await pressControl(/^Monthly/, 'radio');

  expect(screen.getByText('7 days free, then £3.99 a month until you cancel.')).toBeOnTheScreen();
});

it('shows the prices without registering the install', async () => {
  const { server } = await openPlanScreen();

  await screen.findByRole('radio', { name: 'Yearly, £29.99 a year, About £2.50 a month, Save 37%' });

  expect(server.listBodies('POST /installs')).toEqual([]);
});

it('does not promise voice if the server reads only photos', async () => {
  const { adapters, server } = await createReaderDevice();
  server.setReply('/reader', { body: { ...SAMPLE_DESCRIPTION, inputKinds: ['photo'] } });
  await renderApp(adapters);
  await pressControl('Settings');

  await pressControl('See AI plans');

  await screen.findByText('Skip the typing');
  await waitFor(() => expect(screen.queryAllByText('Or just say what you spent').length).toBe(0));
});

it('loads the prices again once the store is back', async () => {
  const { adapters } = await openPlanScreen({ storeBehavior: 'unavailable' });
  await screen.findByText('Prices couldn’t be loaded');
  adapters.storeClient.setBehavior('completed');

  await pressControl('Try again');

  expect(await screen.findByRole('button', { name: 'Start free trial' })).toBeOnTheScreen();
});

it('offers no second purchase while the first is unconfirmed', async () => {
  const { server } = await openPlanScreen();
  server.failRoute('POST /purchases', 503, 'store_unavailable');

  await pressControl('Start free trial');

  await screen.findByText('Confirming your purchase');
  expect(screen.queryByRole('button', { name: 'Start free trial' })).toBeNull();
});

it('offers a subscriber the other plan without a trial', async () => {
  await openPlanScreen({ entitlement: buildEntitlement() });

  await pressControl(/^Yearly/, 'radio');

  expect(screen.getByText('£29.99 a year, from your next renewal.')).toBeOnTheScreen();
});

it('names the plan that starts at the next renewal', async () => {
  await openPlanScreen({ entitlement: buildEntitlement({ pendingPlan: 'yearly' }) });

  expect(screen.getByText(/^Your yearly plan starts then/)).toBeOnTheScreen();
});

it('offers to resume a paused plan, not to update its payment', async () => {
  await openPlanScreen({ entitlement: buildEntitlement({ status: 'on_hold', isPaused: true }) });

  expect(screen.getByRole('button', { name: 'Resume plan' })).toBeOnTheScreen();
  expect(screen.queryByText(/payment/)).toBeNull();
});
