import type { FileStore } from '@/lib/platform/file-store';
import type { ShareSheet } from '@/lib/platform/share-sheet';

/** The browser reads the object URL after `click` returns, and reports no end of the download. */
const OBJECT_URL_LIFETIME_MS = 60_000;

/** Stands in for the share sheet with a download. */
export function createBrowserShareSheet(fileStore: FileStore): ShareSheet {
  return {
    isAvailable: async () => true,
    async share(path) {
      const bytes = await fileStore.read(path);
      const link = document.createElement('a');
      link.href = URL.createObjectURL(new Blob([bytes.slice()]));
      link.download = path.slice(path.lastIndexOf('/') + 1);
      link.click();
      setTimeout(() => URL.revokeObjectURL(link.href), OBJECT_URL_LIFETIME_MS);
    },
  };
}
