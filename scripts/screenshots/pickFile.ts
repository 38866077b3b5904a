import type { BrowserDevice } from '../../test/browser/harness/openDevice';

/** Taps "Choose a file", and answers the browser's file chooser. */
export async function pickFile(
  { page, tap }: BrowserDevice,
  name: string,
  content: string | Uint8Array,
): Promise<void> {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap('Choose a file')]);
  await chooser.setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
}
