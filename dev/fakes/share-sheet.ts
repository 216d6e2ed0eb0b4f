import type { ShareSheet } from '@/lib/platform/share-sheet';

export interface FakeShareSheet extends ShareSheet {
  /** The arguments of each `share` call. */
  sharedFiles: { path: string; kind: 'pdf' | 'epub' }[];
}

export function createFakeShareSheet({ isAvailable = true } = {}): FakeShareSheet {
  const sharedFiles: FakeShareSheet['sharedFiles'] = [];
  return {
    sharedFiles,
    isAvailable: async () => isAvailable,
    async share(path, kind) {
      sharedFiles.push({ path, kind });
    },
  };
}
