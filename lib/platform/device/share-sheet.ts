import * as Sharing from 'expo-sharing';

import type { FileStore } from '../file-store';
import type { ShareSheet } from '../share-sheet';

/** Android chooses the receiving apps by `mimeType`. iOS derives the same `UTI` from the file's extension. */
const FILE_TYPES = {
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
  epub: { mimeType: 'application/epub+zip', UTI: 'org.idpf.epub-container' },
};

export function createDeviceShareSheet(fileStore: Pick<FileStore, 'getUri'>): ShareSheet {
  return {
    isAvailable: () => Sharing.isAvailableAsync(),
    share: (path, kind) => Sharing.shareAsync(fileStore.getUri(path), FILE_TYPES[kind]),
  };
}
