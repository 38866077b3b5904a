import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import { dirname, join } from 'node:path';

const GIT_ENVIRONMENT = { PATH: process.env.PATH, GIT_CONFIG_GLOBAL: '/dev/null', GIT_CONFIG_NOSYSTEM: '1' };

/** Runs stock git and returns its trimmed output. It blocks, so it cannot call a server in this process. */
export function runGit(directory: string, ...args: string[]): string {
  const identity = ['-c', 'user.name=Laptop', '-c', 'user.email=laptop@example.invalid'];
  const options = { cwd: directory, env: GIT_ENVIRONMENT, encoding: 'utf8', stdio: 'pipe' } as const;
  return execFileSync('git', [...identity, ...args], options).trim();
}

/** Lists how the working tree differs from the head commit. */
export function listWorkingTreeChanges(directory: string): string {
  runGit(directory, 'read-tree', 'HEAD');
  return runGit(directory, 'status', '--porcelain');
}

/** Commits with stock git. An undefined content deletes the file. */
export function commitWithGit(directory: string, contentByPath: Record<string, string | Uint8Array | undefined>): void {
  runGit(directory, 'reset', '--quiet');
  for (const [path, content] of Object.entries(contentByPath)) {
    fs.mkdirSync(dirname(join(directory, path)), { recursive: true });
    if (content === undefined) fs.rmSync(join(directory, path));
    else fs.writeFileSync(join(directory, path), content);
  }
  runGit(directory, 'add', '--all');
  runGit(directory, 'commit', '--message', 'Edit by hand');
}
