import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { DEV_GIT_TOKEN } from '../../../dev/gitHost/login';
import { GIT_ENVIRONMENT } from '../../../dev/gitHost/runHttpBackend';
import { type GitHost, startGitHost } from '../../../dev/gitHost/startGitHost';
import type { BrowserDevice } from './openDevice';

const PARTNER_SIGNATURE = `Sam <sam@example.invalid> ${Date.parse('2027-01-19T08:47Z') / 1000} +0000`;

/** An undefined content deletes the file. */
export type ContentByPath = Record<string, string | undefined>;

export interface TemporaryGitHost extends GitHost {
  /** Commits to `main` as another member of the household. `parent` defaults to the head of `main`. */
  commitFiles(contentByPath: ContentByPath, parent?: string): void;
}

/** Writes to the bare repository with git-fast-import(1). */
function commitFiles({ repositoryDirectory }: GitHost, contentByPath: ContentByPath, parent = 'main^0'): void {
  const options = { cwd: repositoryDirectory, env: GIT_ENVIRONMENT };
  const hasBranch = execFileSync('git', ['branch', '--list', 'main'], options).length > 0;
  const commands = [
    'commit refs/heads/main',
    `committer ${PARTNER_SIGNATURE}`,
    'data 0',
    ...(hasBranch ? [`from ${parent}`] : []),
    ...Object.entries(contentByPath).map(([path, content]) =>
      content === undefined ? `D ${path}` : `M 100644 inline ${path}\ndata ${Buffer.byteLength(content)}\n${content}`,
    ),
  ];
  execFileSync('git', ['fast-import', '--quiet', '--force'], { ...options, input: `${commands.join('\n')}\n` });
}

/** Runs `task` beside a git host with an empty repository, then stops the host and deletes its data. */
export async function runWithGitHost(task: (host: TemporaryGitHost) => Promise<void>): Promise<void> {
  const directory = fs.mkdtempSync(join(tmpdir(), 'counterfoil-git-'));
  const host = await startGitHost({ directory });
  try {
    await task({ ...host, commitFiles: (contentByPath, parent) => commitFiles(host, contentByPath, parent) });
  } finally {
    await host.stopHost();
    fs.rmSync(directory, { recursive: true, force: true });
  }
}

export async function submitConnectionForm(
  { fillField, tap }: BrowserDevice,
  { url, authorName = 'Alex', token = DEV_GIT_TOKEN }: { url: string; authorName?: string; token?: string },
): Promise<void> {
  await fillField('Repository address', url);
  await fillField('Access token', token);
  await fillField('Your name', authorName);
  await tap('Connect');
}
