import fs from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

import type { Scenario } from './scenario';

const SCENARIO_DIRECTORY = join(__dirname, 'scenarios');

/** Resolves to the scenarios whose name starts with one of `prefixes`. */
export async function loadScenarios(prefixes: string[]): Promise<Scenario[]> {
  const modules: { scenarios: Scenario[] }[] = await Promise.all(
    fs.readdirSync(SCENARIO_DIRECTORY).map((name) => import(pathToFileURL(join(SCENARIO_DIRECTORY, name)).href)),
  );
  const scenarios = modules
    .flatMap((module) => module.scenarios)
    .filter(({ name }) => prefixes.some((prefix) => name.startsWith(prefix)));
  if (scenarios.length === 0) throw new Error(`No scenario's name starts with ${prefixes.join(' or ')}.`);

  const duplicateName = scenarios.map(({ name }) => name).find((name, index, names) => names.indexOf(name) !== index);
  if (duplicateName) throw new Error(`Two scenarios have the name ${duplicateName}.`);
  return scenarios;
}
