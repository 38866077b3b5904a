import type { TestAdapters } from './createTestAdapters';

export interface WriteInterrupter {
  /** Launch the device with these. */
  adapters: TestAdapters;
  /** Lets `writeCount` more writes succeed. The next is left half done, and it and all later ones fail. */
  stopAfter(writeCount: number): void;
  resumeWrites(): void;
  hasStopped(): boolean;
}

/** Simulates a killed process, or a full disk, at any file or database write. */
export function interruptWrites(adapters: TestAdapters): WriteInterrupter {
  const { databaseDriver, fileSystem } = adapters;
  let remainingCount = Infinity;

  async function interruptFileWrite(writePartially?: () => Promise<void>): Promise<void> {
    if (--remainingCount >= 0) return;
    if (remainingCount === -1) await writePartially?.();
    throw new Error('ENOSPC: the write was interrupted');
  }

  function interruptStatements(connection): void {
    const prepare = connection.prepare.bind(connection);
    connection.prepare = (source: string) => {
      const statement = prepare(source);
      if (!/^(insert|update|delete)/.test(source)) return statement;
      for (const method of ['run', 'all']) {
        const execute = statement[method].bind(statement);
        statement[method] = (...values: unknown[]) => {
          if (--remainingCount < 0) throw new Error('SQLITE_FULL: database or disk is full');
          return execute(...values);
        };
      }
      return statement;
    };
  }

  return {
    stopAfter: (writeCount) => void (remainingCount = writeCount),
    resumeWrites: () => void (remainingCount = Infinity),
    hasStopped: () => remainingCount < 0,
    adapters: {
      ...adapters,
      databaseDriver: {
        ...databaseDriver,
        async openDatabase() {
          const database = await databaseDriver.openDatabase();
          interruptStatements(Reflect.get(database, '$client'));
          return database;
        },
      },
      fileSystem: {
        ...fileSystem,
        async writeFile(path, bytes) {
          await interruptFileWrite(() => fileSystem.writeFile(path, bytes.subarray(0, bytes.length >> 1)));
          await fileSystem.writeFile(path, bytes);
        },
        async movePath(sourcePath, targetPath) {
          await interruptFileWrite(() => fileSystem.deletePath(targetPath));
          await fileSystem.movePath(sourcePath, targetPath);
        },
        async deletePath(path) {
          await interruptFileWrite();
          await fileSystem.deletePath(path);
        },
      },
    },
  };
}
