import fs from 'node:fs/promises';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import type { FileStore } from '@/lib/platform/file-store';

/** `importFile` copies here, because its sources are the developer's own files and not cache copies. */
export function createNodeFileStore(rootDirectory: string): FileStore {
  const resolvePath = (relativePath: string) => path.join(rootDirectory, relativePath);

  async function prepareDestination(relativePath: string): Promise<string> {
    await fs.mkdir(path.dirname(resolvePath(relativePath)), { recursive: true });
    return resolvePath(relativePath);
  }

  const fileStore: FileStore = {
    getUri: (filePath) => pathToFileURL(resolvePath(filePath)).href,
    exists: async (filePath) => existsSync(resolvePath(filePath)),
    read: async (filePath) => new Uint8Array(await fs.readFile(resolvePath(filePath))),
    async readRange(filePath, offset, length) {
      const handle = await fs.open(resolvePath(filePath));
      const { buffer, bytesRead } = await handle.read(new Uint8Array(length), 0, length, offset);
      await handle.close();
      return buffer.slice(0, bytesRead);
    },
    write: async (filePath, bytes) => fs.writeFile(await prepareDestination(filePath), bytes),
    async openWriter(filePath) {
      const handle = await fs.open(await prepareDestination(filePath), 'w');
      return { write: (bytes) => handle.appendFile(bytes), close: () => handle.close() };
    },
    importFile: async (sourceUri, filePath) =>
      fs.copyFile(fileURLToPath(sourceUri), await prepareDestination(filePath)),
    move: async (sourcePath, destinationPath) =>
      fs.rename(resolvePath(sourcePath), await prepareDestination(destinationPath)),
    delete: (filePath) => fs.rm(resolvePath(filePath), { recursive: true, force: true }),
    async list(directoryPath) {
      if (!existsSync(resolvePath(directoryPath))) return [];
      const entries = await fs.readdir(resolvePath(directoryPath), { withFileTypes: true });
      return entries.map((entry) => ({ name: entry.name, isDirectory: entry.isDirectory() }));
    },
    async getSize(filePath) {
      if (!existsSync(resolvePath(filePath))) return 0;
      const stats = await fs.stat(resolvePath(filePath));
      if (stats.isFile()) return stats.size;
      const entries = await fileStore.list(filePath);
      const sizes = await Promise.all(
        entries.map(({ name }) => fileStore.getSize(path.join(filePath, name))),
      );
      return sizes.reduce((total, size) => total + size, 0);
    },
    async getFreeByteCount() {
      const { bavail, bsize } = await fs.statfs(rootDirectory);
      return bavail * bsize;
    },
  };
  return fileStore;
}
