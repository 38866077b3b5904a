// `npm run test:browser [-- FILE…]`: starts the preview and the server once, for all test files.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import { join } from 'node:path';

import { runCommand } from '../../../dev/commands/runCommand';
import { runWithCleanups } from './cleanups';
import { startStack } from './startStack';

const TEST_DIRECTORY = join(__dirname, '..');
const NODE_ARGUMENTS = ['--import=tsx', '--test', '--test-concurrency=1', '--test-reporter=spec'];

function listTestPaths(): string[] {
  const requestedPaths = process.argv.slice(2);
  if (requestedPaths.length > 0) return requestedPaths;
  const fileNames = fs.readdirSync(TEST_DIRECTORY).filter((name) => name.endsWith('.test.ts'));
  return fileNames.map((name) => join(TEST_DIRECTORY, name));
}

runCommand(() =>
  runWithCleanups(async (addCleanup) => {
    const { previewUrl, serverUrl } = await startStack(addCleanup);
    const testRunner = spawn(process.execPath, [...NODE_ARGUMENTS, ...listTestPaths()], {
      stdio: 'inherit',
      env: { ...process.env, PREVIEW_URL: previewUrl, SERVER_URL: serverUrl },
    });
    addCleanup(() => testRunner.kill());
    const [exitCode] = await once(testRunner, 'exit');
    process.exitCode = exitCode ?? 1;
  }),
);
