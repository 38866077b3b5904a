import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import { delimiter, join, resolve } from 'node:path';

export const REPOSITORY_DIRECTORY = resolve(__dirname, '../..');
export const SERVER_DIRECTORY = join(REPOSITORY_DIRECTORY, 'server');

export function findExecutable(name: string): string | undefined {
  const directories = (process.env.PATH ?? '').split(delimiter);
  return directories.map((directory) => join(directory, name)).find((path) => fs.existsSync(path));
}

/** Throws a one-line error that names the first missing tool. `manage.py` checks PostgreSQL and Redis itself. */
export function checkServerTools(): void {
  if (!findExecutable('git')) throw new Error('git is required, and is not on PATH.');
  if (!findExecutable('poetry')) throw new Error('Poetry is required, and is not on PATH.');
  const { status } = spawnSync('poetry', ['run', 'python', '-c', 'import counterfoil, flask'], {
    cwd: SERVER_DIRECTORY,
  });
  if (status !== 0) throw new Error("The server's packages are required: run `poetry -C server install`.");
}
