import { type Browser, chromium } from 'playwright-core';

import { findExecutable } from '../../../dev/commands/prerequisites';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const CHROMIUM_FLAGS = [
  '--disable-gpu',
  '--disable-quic',
  '--no-first-run',
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
];

export function findChromium(): string {
  const executablePath = process.env.CHROMIUM_PATH ?? EXECUTABLE_NAMES.map(findExecutable).find(Boolean);
  if (!executablePath) throw new Error('Chromium is required: put it on PATH, or set CHROMIUM_PATH.');
  return executablePath;
}

/** The caller closes the browser, after a signal too. */
export function launchChromium(extraFlags: string[] = []): Promise<Browser> {
  return chromium.launch({
    executablePath: findChromium(),
    args: [...CHROMIUM_FLAGS, ...extraFlags],
    handleSIGINT: false,
    handleSIGTERM: false,
  });
}
