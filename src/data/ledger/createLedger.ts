import { createStore } from 'zustand/vanilla';

import { AppError } from '../../domain/errors';
import type { Ledger, LedgerCommit } from '../../domain/ledger/ledger';
import { FORMAT_VERSION } from '../../domain/records/schemas';
import { hasSameUserFields } from '../../domain/records/userFields';
import { scaleProgress } from '../../domain/scheduling';
import { conflicts } from '../database/schema/conflicts';
import { readTreeId, type Signature } from '../git/commits';
import type { LedgerStore } from './ledgerStore';
import { stageChangeSet } from './stageChangeSet';

/** The share of a large commit's time that staging takes. The projection takes the rest. */
const STAGING_SHARE = 0.25;

export function createLedger(store: LedgerStore, getAuthor: () => Signature): Ledger {
  const { database, index, objects, trees } = store;
  const selectConflicts = database.select({ kind: conflicts.kind, id: conflicts.recordId }).from(conflicts).prepare();

  const damage = createStore<{ error?: unknown }>(() => ({}));

  function reportDamage(error: unknown): never {
    if (error instanceof AppError && error.code === 'ledger.damaged') damage.setState({ error });
    throw error;
  }

  function isReadOnly(): boolean {
    return (index.getState().context.settings?.formatVersion ?? FORMAT_VERSION) > FORMAT_VERSION;
  }

  function assertNoConflict({ records }: LedgerCommit): void {
    const conflictKeys = new Set(selectConflicts.all().map(({ kind, id }) => `${kind}/${id}`));
    for (const { kind, id, before, after } of records) {
      if (conflictKeys.has(`${kind}/${id}`) && !hasSameUserFields(kind, before, after)) {
        throw new AppError('ledger.recordInConflict', { kind, id });
      }
    }
  }

  return {
    damage,
    getState: store.getState,
    subscribe: store.subscribe,
    findRecord: index.findRecord,
    listRecords: index.listRecords,
    listInvalidFiles: index.listInvalidFiles,
    listConflictIds: () => selectConflicts.all().map(({ id }) => id),
    isCreated: () => index.getState().context.settings !== undefined,
    isReadOnly,
    getSettings() {
      const { settings } = index.getState().context;
      if (!settings) throw new Error('getSettings was called before the ledger was created');
      return { ...settings, monthStartDay: settings.monthStartDay ?? 1 };
    },
    async findBlobId(path) {
      return (await trees.findEntry(await readTreeId(objects, store.getState().headId), path))?.id;
    },
    commitChanges: (planChanges, onProgress) =>
      store
        .runExclusively(async ({ moveHead }) => {
          if (isReadOnly()) throw new AppError('ledger.readOnly');
          const changeSet = await planChanges();
          const commit = await stageChangeSet(
            store,
            changeSet,
            getAuthor(),
            scaleProgress(onProgress, 0, STAGING_SHARE),
          );
          if (!commit) return undefined;
          assertNoConflict(commit);
          await moveHead(commit.commitId, scaleProgress(onProgress, STAGING_SHARE, 1));
          return commit;
        })
        .catch(reportDamage),
  };
}
