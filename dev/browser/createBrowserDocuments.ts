import type { Documents } from '../../src/domain/platform/documents';
import type { FileSystem } from '../../src/domain/platform/storage';
import { chooseFile, readBlob } from './chooseFile';

function printHtml(html: string): void {
  const frame = Object.assign(document.createElement('iframe'), { hidden: true, srcdoc: html });
  frame.addEventListener('load', () => {
    frame.contentWindow?.addEventListener('afterprint', () => frame.remove());
    frame.contentWindow?.print();
  });
  document.body.append(frame);
}

/** Sharing downloads the file. A page cannot make a PDF, so its HTML is stored and shared through the print dialog. */
export function createBrowserDocuments(fileSystem: FileSystem): Documents {
  return {
    async pickFile() {
      const file = await chooseFile();
      return file && { name: file.name, byteCount: file.size, readBytes: () => readBlob(file) };
    },
    async shareFile(path, mimeType) {
      if (mimeType === 'application/pdf') {
        printHtml(new TextDecoder().decode(await fileSystem.readFile(path)));
        return;
      }
      const href = await fileSystem.getUri(path);
      Object.assign(document.createElement('a'), { href, download: path.split('/').at(-1) }).click();
    },
    writePdf: (path, html) => fileSystem.writeFile(path, new TextEncoder().encode(html)),
  };
}
