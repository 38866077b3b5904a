import { screen } from '@testing-library/react-native';

import { createTestDevice } from '../utils/createTestDevice';
import { listWorkingTreeChanges, runGit } from '../utils/git';
import { capturePhrase, pressControl, renderApp } from '../utils/renderApp';

it('leaves no draft, no file and no commit', async () => {
  const { services, ledgerDirectory } = await renderApp((await createTestDevice()).adapters);
  const headId = runGit(ledgerDirectory, 'rev-parse', 'HEAD');
  await capturePhrase('£40 at Corner Shop');

  await pressControl('Discard');
  await screen.findByText('No transactions yet');

  expect(services.drafts.getState().drafts).toEqual([]);
  expect(listWorkingTreeChanges(ledgerDirectory)).toBe('');
  expect(runGit(ledgerDirectory, 'rev-parse', 'HEAD')).toBe(headId);
});
