import { createTestDevice } from '../../../../test/utils/createTestDevice';
import { pressControl, renderApp } from '../../../../test/utils/renderApp';
import { buildDraft } from '../../../domain/drafts/manageDrafts';

it("plays a draft's recording", async () => {
  const { adapters, services } = await createTestDevice();
  await services.fileSystem.writeFile('drafts/note.m4a', new Uint8Array(8));
  services.drafts.putDraft(buildDraft(services, { input: 'voice', audioPath: 'drafts/note.m4a', status: 'queued' }));
  await renderApp(adapters);

  for (const name of [/^1 draft/, /^Voice note/, 'Voice note, Tap to listen']) await pressControl(name);

  expect(adapters.recorder.playedUris).toEqual([await services.fileSystem.getUri('drafts/note.m4a')]);
});
