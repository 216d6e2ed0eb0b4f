import type { FilePicker, PickedFile } from '@/lib/platform/file-picker';

/** Returns the given files on each call. Without files, it acts as a user who cancels. */
export function createFakeFilePicker({
  images = [],
  pdf = null,
}: { images?: PickedFile[]; pdf?: PickedFile | null } = {}): FilePicker {
  return { pickImages: async () => images, pickPdf: async () => pdf };
}
