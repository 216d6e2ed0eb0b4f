import { Directory, File, FileMode, Paths } from 'expo-file-system';

import type { FileStore } from '../file-store';

const getFile = (path: string) => new File(Paths.document, path);
const getDirectory = (path: string) => new Directory(Paths.document, path);

function findEntry(path: string): Directory | File | null {
  const { exists, isDirectory } = Paths.info(Paths.join(Paths.document, path));
  if (!exists) return null;
  return isDirectory ? getDirectory(path) : getFile(path);
}

function prepareDestination(path: string): File {
  const file = getFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

function createEmptyFile(path: string): File {
  const file = prepareDestination(path);
  file.create({ overwrite: true });
  return file;
}

export function createDeviceFileStore(): FileStore {
  return {
    getUri: (path) => getFile(path).uri,
    exists: async (path) => findEntry(path) !== null,
    read: async (path) => getFile(path).bytes(),
    async readRange(path, offset, length) {
      const handle = getFile(path).open(FileMode.ReadOnly);
      try {
        handle.offset = offset;
        return handle.readBytes(length);
      } finally {
        handle.close();
      }
    },
    write: async (path, bytes) => createEmptyFile(path).write(bytes),
    async openWriter(path) {
      const handle = createEmptyFile(path).open(FileMode.WriteOnly);
      return { write: async (bytes) => handle.writeBytes(bytes), close: async () => handle.close() };
    },
    importFile: async (sourceUri, path) =>
      new File(sourceUri).move(prepareDestination(path), { overwrite: true }),
    move: async (sourcePath, destinationPath) =>
      getFile(sourcePath).move(prepareDestination(destinationPath), { overwrite: true }),
    delete: async (path) => findEntry(path)?.delete(),
    async list(directoryPath) {
      const directory = getDirectory(directoryPath);
      if (!directory.exists) return [];
      return directory.list().map((entry) => ({ name: entry.name, isDirectory: entry instanceof Directory }));
    },
    getSize: async (path) => findEntry(path)?.size ?? 0,
    getFreeByteCount: async () => Paths.availableDiskSpace,
  };
}
