import { getTechnicalMessage } from '../../src/domain/errors';

/** Runs the body of a command. A failure prints its message, without a stack, and sets the exit code. */
export function runCommand(main: () => Promise<void>): void {
  main().catch((error: unknown) => {
    console.error(getTechnicalMessage(error));
    process.exitCode = 1;
  });
}
