import type { ConcurrentlyCommandInput } from 'concurrently';

import { DEV_SERVER_PORT } from '../devAddresses';
import { SERVER_DIRECTORY } from './prerequisites';
import { EXPO_ENVIRONMENT, MANAGE_ARGUMENTS } from './subprocesses';

const MANAGE_COMMAND = `poetry ${MANAGE_ARGUMENTS.join(' ')}`;

/** A phone reaches the server and the git host over the local network. */
const LISTEN_HOST = process.env.SERVER_HOST ?? '0.0.0.0';

/** What `npm run dev` keeps running. `{@}` stands for the command's own arguments. */
export const DEV_PROCESSES: ConcurrentlyCommandInput[] = [
  {
    name: 'server',
    command: `${MANAGE_COMMAND} serve`,
    cwd: SERVER_DIRECTORY,
    env: { SERVER_HOST: LISTEN_HOST, SERVER_PORT: DEV_SERVER_PORT },
  },
  { name: 'worker', command: `${MANAGE_COMMAND} worker`, cwd: SERVER_DIRECTORY },
  { name: 'git', command: 'tsx dev/gitHost/main.ts', env: { GIT_HOST_ADDRESS: LISTEN_HOST } },
  { name: 'app', command: 'expo start dev {@}', env: EXPO_ENVIRONMENT },
];
