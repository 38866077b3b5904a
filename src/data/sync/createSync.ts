import type { RateCache } from '../../domain/rates/rateCache';
import { RECEIPT_DIRECTORY } from '../../domain/records/paths';
import type { BaseServices } from '../../domain/services';
import type { Sync } from '../../domain/sync/services';
import { buildSignature, readTreeId } from '../git/commits';
import { listNewObjects } from '../git/listNewObjects';
import { createObjectPacker } from '../git/objectPacker';
import { isDirectoryMode } from '../git/treeFormat';
import type { LedgerStore } from '../ledger/ledgerStore';
import { describeConflict, listOpenConflicts } from './conflicts/listConflicts';
import { resolveConflict } from './conflicts/resolveConflict';
import { deleteResolvedConflicts } from './conflicts/storeConflicts';
import { createConnection } from './createConnection';
import { createDownloads } from './createDownloads';
import { createLocalHistory } from './localHistory';
import { openRemoteSettings } from './remoteSettings';
import { createStatusStore } from './statusStore';
import type { SyncContext } from './syncContext';
import { createSyncRunner } from './syncRunner';

/** The head's commit and trees stay loose so that a launch and a save open no pack, and its receipts are not read. */
async function listUnpackableIds(store: LedgerStore): Promise<Set<string>> {
  const { objects, trees } = store;
  const { headId } = store.getState();
  if (!headId) return new Set();
  const rootId = await readTreeId(objects, headId);
  const { treeIds } = await listNewObjects(trees, undefined, rootId);
  const directory = await trees.findEntry(rootId, RECEIPT_DIRECTORY);
  const receipts = directory && isDirectoryMode(directory.mode) ? await trees.readTree(directory.id) : [];
  return new Set([headId, ...treeIds, ...receipts.map(({ id }) => id)]);
}

export async function createSync(services: BaseServices, store: LedgerStore, rates: RateCache): Promise<Sync> {
  const { clock, ledger, network, preferences } = services;
  const context: SyncContext = {
    history: createLocalHistory(store),
    ledger,
    rates,
    store,
    getAuthor: () => buildSignature(preferences.getState().authorName, clock.getNow()),
  };
  const settings = await openRemoteSettings(services);
  const status = createStatusStore(context, settings, network);
  const dependencies = { clock, context, network, settings, status };
  const runner = createSyncRunner(dependencies);
  if (settings.getState().remote) {
    await store.runExclusively(() => deleteResolvedConflicts(store));
    await status.refreshCounts();
  }

  return {
    getState: status.getState,
    subscribe: status.subscribe,
    ...createConnection({ ...dependencies, preferences, runner }),
    ...createDownloads(dependencies),
    syncNow: runner.requestSync,
    answerQuestion(answer) {
      const { question } = status.getState();
      return runner.runSync({ decision: question && { question, answer } });
    },
    listConflicts: () => listOpenConflicts(store).map((conflict) => describeConflict(context, conflict)),
    resolveConflict: (conflict, choice) => resolveConflict(context, conflict, choice).finally(status.refreshCounts),
    packLooseObjects: createObjectPacker({ ...store, listExcludedIds: () => listUnpackableIds(store) }),
  };
}
