import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const directories: string[] = [];

afterAll(() => {
  for (const directory of directories) fs.rmSync(directory, { recursive: true, force: true });
});

/** Creates a directory that is deleted after the last test of the file. */
export function createTemporaryDirectory(): string {
  const directory = fs.mkdtempSync(join(tmpdir(), 'counterfoil-test-'));
  directories.push(directory);
  return directory;
}
