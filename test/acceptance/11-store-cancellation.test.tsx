import { screen, waitFor } from '@testing-library/react-native';

import { createBillingDevice } from '../utils/billingDevices';
import { buildEntitlement } from '../utils/billingServer';
import { pressControl, renderApp } from '../utils/renderApp';

it('shows the end date in the plan panel within 10 seconds, with no interaction', async () => {
  const { adapters, server } = await createBillingDevice(buildEntitlement());
  await renderApp(adapters);
  await pressControl('Settings');
  await screen.findByText('Renews on 19 February 2027');
  // The set-up, the launch and the socket's connection each fetch once. After that only the event can.
  await waitFor(() => expect(server.listBodies('GET /entitlement')).toHaveLength(3));

  server.setEntitlement(buildEntitlement({ autoRenew: false }));
  server.emitChange();

  expect(await screen.findByText('Ends on 19 February 2027', {}, { timeout: 10_000 })).toBeOnTheScreen();
});
