import { SAMPLE_JPEG } from '../../../../dev/fakes/sampleJpeg';
import { launchDevice } from '../../../../test/utils/createTestDevice';
import {
  createReaderDevice,
  installFakeTimers,
  readSamplePhoto,
  startQueue,
  waitForIdleQueue,
  waitUntil,
} from '../../../../test/utils/readerDevices';
import { INSTALL, SAMPLE_ANSWER, SAMPLE_DESCRIPTION } from '../../../../test/utils/readerServer';
import { DAY_IN_MS } from '../../dates/calendar';
import { capturePhoto, captureText, captureVoice } from '../captureDrafts';
import { requeueDraft, UNREACHABLE_RETRY_INTERVAL_MS } from '../draftQueue';
import { READ_TIMEOUT_MS } from '../requestFields';

describe('waiting', () => {
  it('reads an offline capture on reconnect, after a restart', async () => {
    const { adapters, services } = await createReaderDevice({ isEntitled: true });
    adapters.network.setOnline(false);
    await capturePhoto(services, SAMPLE_JPEG);
    const restarted = await launchDevice(adapters);
    startQueue(restarted.services);
    expect((await waitForIdleQueue(restarted.services)).status).toBe('queued');

    adapters.network.setOnline(true);

    expect(await waitForIdleQueue(restarted.services)).toMatchObject({ status: 'ready', parsed: SAMPLE_ANSWER });
  });

  it('reads a draft that the previous launch left in reading', async () => {
    const { adapters, services } = await createReaderDevice({ isEntitled: true });
    services.drafts.putDraft({ ...(await capturePhoto(services, SAMPLE_JPEG)), status: 'reading' });
    const restarted = await launchDevice(adapters);

    startQueue(restarted.services);

    expect((await waitForIdleQueue(restarted.services)).status).toBe('ready');
  });

  it('reads each of several queued drafts once', async () => {
    const { server, services } = await createReaderDevice({ isEntitled: true });
    for (let index = 0; index < 3; index += 1) await capturePhoto(services, Uint8Array.of(index));

    startQueue(services);
    await waitForIdleQueue(services);

    expect(
      server
        .listRequests('/read')
        .map(({ body }) => body[0])
        .sort(),
    ).toEqual([0, 1, 2]);
  });

  it('sends the date of capture, not the date of the read', async () => {
    const { adapters, server, services } = await createReaderDevice({ isEntitled: true });
    await capturePhoto(services, SAMPLE_JPEG);
    adapters.clock.advanceTime(2 * DAY_IN_MS);

    startQueue(services);
    await waitForIdleQueue(services);

    expect(server.listRequests('/read')[0].headers['x-client-date']).toBe('2027-01-19');
  });

  it('deletes only orphaned media at launch', async () => {
    const { services } = await createReaderDevice();
    const { imagePath } = await capturePhoto(services, SAMPLE_JPEG);
    await services.fileSystem.writeFile('drafts/orphan.m4a', SAMPLE_JPEG);

    startQueue(services);

    await waitUntil(async () => !(await services.fileSystem.getPathInfo('drafts/orphan.m4a')));
    expect(await services.fileSystem.getPathInfo(imagePath)).toBeDefined();
  });
});

describe('errors', () => {
  it.each([
    [503, 'reader_busy', 'queued', 'readerBusy'],
    [502, undefined, 'queued', 'unreachable'],
    [429, 'quota_exceeded', 'failed', 'quotaExceeded'],
    [422, 'reader_refused', 'failed', 'refused'],
    [403, 'subscription_required', 'failed', 'subscriptionRequired'],
    [500, 'internal_error', 'failed', 'readerFailed'],
  ])('after %s %s leaves the draft %s with the cause', async (status, code, expectedStatus, expectedReason) => {
    const { server, services } = await createReaderDevice({ isEntitled: true });
    server.setReply('/read', { status, body: { code } });

    const draft = await readSamplePhoto(services);

    expect(draft).toMatchObject({ status: expectedStatus, error: { code: `capture.${expectedReason}` } });
  });

  it('fails a photo in which nothing was found', async () => {
    const { server, services } = await createReaderDevice({ isEntitled: true });
    server.setReply('/read', { body: { amount: null, currency: null, payee: null, date: null } });

    expect((await readSamplePhoto(services)).error.code).toBe('capture.nothingFound');
  });

  it('leaves the draft queued at the deadline', async () => {
    const { server, services } = await createReaderDevice({ isEntitled: true });
    server.deferReply('/read');
    installFakeTimers();
    const draft = readSamplePhoto(services);
    await waitUntil(() => server.listRequests('/read').length > 0);

    jest.advanceTimersByTime(READ_TIMEOUT_MS);

    expect(await draft).toMatchObject({ status: 'queued', error: { code: 'capture.timeout' } });
  });

  it('retries an unreachable reader on a timer', async () => {
    const { server, services } = await createReaderDevice({ isEntitled: true });
    server.setReply('/read', { status: 502, body: 'Bad Gateway' });
    installFakeTimers();
    await readSamplePhoto(services);
    server.setReply('/read', { body: SAMPLE_ANSWER });

    jest.advanceTimersByTime(UNREACHABLE_RETRY_INTERVAL_MS);

    expect((await waitForIdleQueue(services)).status).toBe('ready');
  });

  it.each([
    ['reader_busy', 2],
    ['reader_refused', 1],
  ])('after %s and a return to the foreground has sent %s requests', async (code, expectedRequestCount) => {
    const { adapters, server, services } = await createReaderDevice({ isEntitled: true });
    server.setReply('/read', { status: 422, body: { code } });
    await readSamplePhoto(services);

    adapters.lifecycle.setStatus('background');
    adapters.lifecycle.setStatus('active');
    await waitForIdleQueue(services);

    expect(server.listRequests('/read')).toHaveLength(expectedRequestCount);
  });

  it('reads a failed draft with the other reader on request', async () => {
    const { server, services } = await createReaderDevice({ isEntitled: true, hasAgent: true });
    server.setReply('/read', { status: 422, body: { code: 'reader_refused' } });
    const { id } = await readSamplePhoto(services);

    requeueDraft(services, { id, reader: 'agent' });

    expect(await waitForIdleQueue(services)).toMatchObject({ status: 'ready', error: undefined });
  });
});

describe('reader selection', () => {
  it("uses hosted reading with the install's token while entitled", async () => {
    const { server, services } = await createReaderDevice({ isEntitled: true, hasAgent: true });

    await readSamplePhoto(services);

    expect(server.listRequests('/read')[0].headers.authorization).toBe(`Bearer ${INSTALL.token}`);
  });

  it('uses the own agent without an entitlement', async () => {
    const { server, services } = await createReaderDevice({ hasConsent: true, hasAgent: true });

    await readSamplePhoto(services);

    expect(server.listRequests('/agent')).toHaveLength(1);
  });

  it.each([
    ['was declined', 'declined'],
    ['reads no voice', { ...SAMPLE_DESCRIPTION, inputKinds: ['photo'] }],
  ])('uses the own agent for voice if hosted reading %s', async (_name, consent) => {
    const { server, services } = await createReaderDevice({ isEntitled: true, hasAgent: true });
    await services.readerSettings.updateState({ consent });
    startQueue(services);

    await captureVoice(services, Uint8Array.of(1));
    await waitForIdleQueue(services);

    expect(server.listRequests('/agent')).toHaveLength(1);
  });

  it('sends nothing before consent', async () => {
    const { server, services } = await createReaderDevice({ isEntitled: true, hasConsent: false });

    expect((await readSamplePhoto(services)).status).toBe('queued');
    expect(server.listRequests('/read')).toEqual([]);
  });

  it.each([{ providerName: 'Other AI' }, { retentionDays: 90 }])(
    'sends nothing and asks again when the server changes to %j',
    async (change) => {
      const { server, services } = await createReaderDevice({ isEntitled: true });
      server.setReply('/reader', { body: { ...SAMPLE_DESCRIPTION, ...change } });

      await readSamplePhoto(services);

      expect(server.listRequests('/read')).toEqual([]);
      expect(services.readerSettings.getState().consent).toBeUndefined();
    },
  );

  it.each([
    [{ amount: '-4.00', payee: 'Bakery' }, true, 'ready'],
    [{ amount: '-4.00' }, true, 'queued'],
    [{ payee: 'Bakery' }, true, 'queued'],
    [{ payee: 'Bakery' }, false, 'ready'],
  ])('stores a phrase with %j and isOnline %s as %s', async (parsed, isOnline, expectedStatus) => {
    const { adapters, services } = await createReaderDevice({ hasAgent: true });
    adapters.network.setOnline(isOnline);

    expect(captureText(services, { text: 'phrase', parsed }).status).toBe(expectedStatus);
  });
});
