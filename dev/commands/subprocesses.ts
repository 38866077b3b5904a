import { execFile, type ExecFileOptions } from 'node:child_process';

import { REPOSITORY_DIRECTORY } from './prerequisites';

/** Nothing here needs Expo's services, so its CLI behaves the same with and without a network. */
export const EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

/** Arguments of `poetry`, to be run in server/. */
export const MANAGE_ARGUMENTS = ['run', 'python', '../dev/server/manage.py'];

/** Runs a program silently. If it fails, the error's message is its output. */
export function runProgram(program: string, programArguments: string[], options: ExecFileOptions): Promise<void> {
  return new Promise((resolve, reject) => {
    execFile(program, programArguments, options, (error, stdout, stderr) => {
      if (error) reject(new Error(`${stdout}${stderr}`.trim() || error.message));
      else resolve();
    });
  });
}

export function runExpoExport(exportArguments: string[]): Promise<void> {
  return runProgram('npx', ['expo', 'export', '--max-workers=2', ...exportArguments], {
    cwd: REPOSITORY_DIRECTORY,
    env: { ...process.env, ...EXPO_ENVIRONMENT },
  });
}
