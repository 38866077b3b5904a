import type { SetUpContext } from './pageApi';

type SetUpModule = Record<string, (context: SetUpContext, argument: unknown) => unknown>;

const setUpModules = require.context('../setUps', false, /\.ts$/);

export async function runSetUp(context: SetUpContext, name: string, argument: unknown): Promise<unknown> {
  const [fileName, functionName = ''] = name.split('.');
  const moduleKey = `./${fileName}.ts`;
  const setUp = setUpModules.keys().includes(moduleKey) && setUpModules<SetUpModule>(moduleKey)[functionName];
  if (!setUp) throw new Error(`dev/setUps/${fileName}.ts does not export a function "${functionName}"`);
  return setUp(context, argument);
}
