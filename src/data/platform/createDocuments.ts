import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { Documents } from '../../domain/platform/documents';
import type { FileSystem } from '../../domain/platform/storage';
import { consumeTemporaryFile } from './temporaryFiles';

/** In points. `margins` applies to iOS only; Android takes them from the HTML's `@page` rule. */
const A4_PAGE = { width: 595, height: 842, margins: { top: 36, right: 36, bottom: 36, left: 36 } };

export function createDocuments(fileSystem: FileSystem): Documents {
  return {
    async pickFile() {
      // No type filter: providers report statement files under arbitrary MIME types.
      const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
      const asset = assets?.[0];
      if (!asset) return undefined;
      let bytes: Promise<Uint8Array> | undefined;
      return {
        name: asset.name,
        byteCount: new File(asset.uri).size,
        readBytes: () => (bytes ??= consumeTemporaryFile(asset.uri)),
      };
    },

    async shareFile(path, mimeType) {
      await shareAsync(await fileSystem.getUri(path), { mimeType });
    },

    async writePdf(path, html) {
      const { uri } = await printToFileAsync({ html, ...A4_PAGE });
      await fileSystem.writeFile(path, await consumeTemporaryFile(uri));
    },
  };
}
