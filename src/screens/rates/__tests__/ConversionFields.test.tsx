import { screen } from '@testing-library/react-native';

import { createTestDevice } from '../../../../test/utils/createTestDevice';
import { buildAccount, commitRecords, fileTransaction } from '../../../../test/utils/records';
import { pressControl, renderApp } from '../../../../test/utils/renderApp';

/** Opens the editor of a 100.00 EUR purchase from Cash, and returns the function that saves it. */
async function openEuroPurchase(fields) {
  const device = await createTestDevice();
  await commitRecords(device.services, 'account', buildAccount(), buildAccount({ name: 'Travel', currency: 'USD' }));
  const { id } = await fileTransaction(device.services, { amount: '-100.00', currency: 'EUR', ...fields });
  const { services } = await renderApp(device.adapters);
  await pressControl(/^Corner Shop/);
  await pressControl('Edit');

  return async () => {
    await pressControl('Save');
    await screen.findByRole('button', { name: 'Undo' });
    return services.ledger.findRecord('transaction', id)!;
  };
}

it("drops the user's rate when the currency changes", async () => {
  const savePurchase = await openEuroPurchase({ rate: '0.86' });

  await pressControl('Currency, EUR');
  await pressControl(/USD/, 'radio');

  expect(await savePurchase()).toMatchObject({ currency: 'USD', homeAmount: null });
});

it('drops the charged amount when the new account has another currency', async () => {
  const savePurchase = await openEuroPurchase({ accountAmount: '-86.00' });

  await pressControl('Account, Cash');
  await pressControl(/^Travel/, 'radio');

  expect((await savePurchase()).accountAmount).toBeUndefined();
});

it('keeps the charged amount when the new account has the same currency', async () => {
  const savePurchase = await openEuroPurchase({ accountAmount: '-86.00' });

  await pressControl('Account, Cash');
  await pressControl(/^Joint/, 'radio');

  expect((await savePurchase()).accountAmount).toBe('-86.00');
});
