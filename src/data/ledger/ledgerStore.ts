import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

import type { Observable } from '../../domain/observable';
import type { ProgressListener } from '../../domain/scheduling';
import { HEAD_REF, writeRef } from '../git/refs';
import { projectCommit } from './projectCommit';
import { repairRepository } from './repairRepository';
import { createRepository, type Repository, type Storage } from './repository';

export interface HeadWriter {
  /** The head when the lock was taken. The index reflects it. */
  headId: string | undefined;
  /** Flushes the staged objects, moves the branch to `commitId`, and updates the working tree and the index. */
  moveHead(commitId: string, onProgress?: ProgressListener): Promise<void>;
}

export interface LedgerStoreState {
  revision: number;
  headId: string | undefined;
}

export interface LedgerStore extends Repository, Observable<LedgerStoreState> {
  /** Runs `task` under the one lock that serializes writes. It must not use the network. */
  runExclusively<Result>(task: (writer: HeadWriter) => Promise<Result>): Promise<Result>;
}

/** @throws AppError `ledger.damaged` */
export async function openLedgerStore(storage: Storage, onRepairProgress?: ProgressListener): Promise<LedgerStore> {
  const repository = createRepository(storage);
  const { fileSystem, index, objects } = repository;
  let headId = await repairRepository(repository, onRepairProgress);
  const mutex = new Mutex();
  const { getState, setState, subscribe } = createStore<LedgerStoreState>(() => ({ revision: 0, headId }));

  async function projectHead(onProgress?: ProgressListener): Promise<void> {
    if (!headId || headId === index.getState().commitId) return;
    await projectCommit(repository, headId, onProgress);
    setState(({ revision }) => ({ revision: revision + 1, headId }));
  }

  async function moveHead(commitId: string, onProgress?: ProgressListener): Promise<void> {
    await objects.flushObjects();
    await writeRef(fileSystem, HEAD_REF, commitId);
    headId = commitId;
    await projectHead(onProgress);
  }

  return {
    ...repository,
    getState,
    subscribe,
    runExclusively: (task) =>
      mutex.runExclusive(async () => {
        try {
          // Completes a projection that failed earlier, as on a full disk.
          await projectHead();
          return await task({ headId, moveHead });
        } finally {
          objects.releaseStagedObjects();
        }
      }),
  };
}
