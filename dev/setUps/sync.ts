import { putRecord } from '../../src/domain/ledger/changes';
import type { LedgerRecord, RecordKind } from '../../src/domain/records/schemas';
import type { SetUpContext } from '../browser/pageApi';
import { connectToGitHost, type GitHostLogin } from '../connectToGitHost';

export function connectDevice({ services }: SetUpContext, login: GitHostLogin): Promise<void> {
  return connectToGitHost(services, login);
}

export async function setOffline({ fakes }: SetUpContext): Promise<void> {
  fakes.network.setOnline(false);
}

export function syncOnline({ fakes, services }: SetUpContext): Promise<void> {
  fakes.network.setOnline(true);
  return services.sync.syncNow();
}

export async function commitRecords(
  { services }: SetUpContext,
  { message, kind, records }: { message: string; kind: RecordKind; records: LedgerRecord[] },
): Promise<void> {
  await services.ledger.commitChanges(() => ({ message, records: records.map((record) => putRecord(kind, record)) }));
}

export function showBackupNotice({ services }: SetUpContext): Promise<void> {
  return services.preferences.updateState({ isBackupNoticeDismissed: false });
}
