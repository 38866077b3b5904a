// `npm run export`: builds the release's iOS and Android bundles, and checks which modules they contain.
import fs from 'node:fs';
import { join, relative } from 'node:path';

import { REPOSITORY_DIRECTORY } from '../dev/commands/prerequisites';
import { runCommand } from '../dev/commands/runCommand';
import { runExpoExport } from '../dev/commands/subprocesses';

const PLATFORMS = ['ios', 'android'];
const OUTPUT_DIRECTORY = join(REPOSITORY_DIRECTORY, 'dist');
const FORBIDDEN_MODULE_PATTERN = /^\/(dev|scripts|test)\//;

function checkBundle(platform: string): void {
  const directory = join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const bundleName = fs.readdirSync(directory).find((name) => name.endsWith('.hbc'));
  if (!bundleName) throw new Error(`${directory} holds no Hermes bundle.`);
  const bundlePath = join(directory, bundleName);

  const { sources }: { sources: string[] } = JSON.parse(fs.readFileSync(`${bundlePath}.map`, 'utf8'));
  if (!sources.includes('/index.ts')) throw new Error(`The ${platform} source map does not list /index.ts.`);
  const forbiddenModules = sources.filter((source) => FORBIDDEN_MODULE_PATTERN.test(source));
  if (forbiddenModules.length > 0) throw new Error(`The ${platform} bundle contains ${forbiddenModules.join(', ')}.`);

  const megabytes = (fs.statSync(bundlePath).size / 1e6).toFixed(1);
  console.log(`${relative(REPOSITORY_DIRECTORY, bundlePath)}: ${sources.length} modules, ${megabytes} MB`);
}

runCommand(async () => {
  await runExpoExport([
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    '--output-dir',
    OUTPUT_DIRECTORY,
    '--source-maps',
  ]);
  PLATFORMS.forEach(checkBundle);
});
