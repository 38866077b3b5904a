// `npm run dev`. Its arguments go to `expo start`.
import concurrently from 'concurrently';

import { DEV_PROCESSES } from './devProcesses';
import { checkServerTools, SERVER_DIRECTORY } from './prerequisites';
import { runCommand } from './runCommand';
import { MANAGE_ARGUMENTS, runProgram } from './subprocesses';

runCommand(async () => {
  checkServerTools();
  await runProgram('poetry', [...MANAGE_ARGUMENTS, 'migrate'], { cwd: SERVER_DIRECTORY });

  // `raw` leaves the terminal to Expo, for its QR code and key commands.
  const { result } = concurrently(DEV_PROCESSES, {
    raw: true,
    killOthersOn: ['success', 'failure'],
    successCondition: 'first',
    additionalArguments: process.argv.slice(2),
  });
  await result.catch(([{ command, exitCode }]) => {
    throw new Error(`The ${command.name} process ended with ${exitCode}.`);
  });
});
