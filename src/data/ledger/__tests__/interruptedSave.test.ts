import { SAMPLE_JPEG } from '../../../../dev/fakes/sampleJpeg';
import { createTestDevice, launchDevice } from '../../../../test/utils/createTestDevice';
import { expectConsistentStorage } from '../../../../test/utils/expectConsistentStorage';
import { interruptWrites } from '../../../../test/utils/interruptWrites';
import { buildTransactionRecord, commitRecords, fileTransaction } from '../../../../test/utils/records';
import { deleteRecord, putRecord } from '../../../domain/ledger/changes';

const KEPT = buildTransactionRecord({ id: 'kept' });
const EDITED = buildTransactionRecord({ id: 'edited', date: '2026-11-05' });

const CHANGE_SETS = {
  'an added transaction with a receipt': {
    records: [putRecord('transaction', buildTransactionRecord({ id: 'added', receiptPath: 'receipts/added.jpg' }))],
    files: [{ path: 'receipts/added.jpg', content: SAMPLE_JPEG }],
  },
  'a move to another month': { records: [putRecord('transaction', { ...EDITED, date: '2027-01-02' })] },
  'a deletion': { records: [deleteRecord('transaction', EDITED.id)] },
  'a new month start day': {
    records: [putRecord('settings', { formatVersion: 1, homeCurrency: 'GBP', monthStartDay: 25 })],
  },
};

async function createInterruptibleDevice() {
  const { adapters, services } = await createTestDevice();
  await commitRecords(services, 'transaction', KEPT, EDITED);
  const interrupter = interruptWrites(adapters);
  return { adapters, interrupter, device: await launchDevice(interrupter.adapters) };
}

it.each(Object.entries(CHANGE_SETS))('survives a stop at each write of %s', async (_, changeSet) => {
  let writeCount = 0;
  for (let hasStopped = true; hasStopped; writeCount++) {
    const { adapters, interrupter, device } = await createInterruptibleDevice();
    const [{ kind, id, record }] = changeSet.records;
    const oldRecord = device.services.ledger.findRecord(kind, id);

    interrupter.stopAfter(writeCount);
    const [outcome] = await Promise.allSettled([
      device.services.ledger.commitChanges(() => ({ message: 'Save', ...changeSet })),
    ]);
    hasStopped = interrupter.hasStopped();
    const restarted = await launchDevice(adapters);

    expect(outcome.status).toBe(hasStopped ? 'rejected' : 'fulfilled');
    expect(hasStopped ? [oldRecord, record] : [record]).toContainEqual(restarted.services.ledger.findRecord(kind, id));
    expect(restarted.services.ledger.findRecord('transaction', KEPT.id)).toEqual(KEPT);
    await expectConsistentStorage(restarted);
  }
  expect(writeCount).toBeGreaterThan(15);
});

it('saves again without a restart once a full disk has room, whichever write failed', async () => {
  const { interrupter, device } = await createInterruptibleDevice();
  for (let writeCount = 0, hasStopped = true; hasStopped; writeCount++) {
    interrupter.stopAfter(writeCount);
    await Promise.allSettled([fileTransaction(device.services)]);
    hasStopped = interrupter.hasStopped();
    interrupter.resumeWrites();

    await expect(fileTransaction(device.services)).resolves.toMatchObject({ payee: 'Corner Shop' });
  }
  await expectConsistentStorage(device);
});
