import { checkServerTools } from '../../../dev/commands/prerequisites';
import type { AddCleanup } from './cleanups';
import { findChromium } from './launchChromium';
import { startPreview } from './startPreview';
import { startServer } from './startServer';

export interface StackUrls {
  previewUrl: string;
  serverUrl: string;
}

/** Starts everything that a page of the preview talks to. */
export async function startStack(addCleanup: AddCleanup): Promise<StackUrls> {
  checkServerTools();
  findChromium();

  const startups = [startPreview(addCleanup), startServer(addCleanup)] as const;
  // If one fails, the other must still add its cleanups before they run.
  await Promise.allSettled(startups);
  const [previewUrl, serverUrl] = await Promise.all(startups);
  return { previewUrl, serverUrl };
}
