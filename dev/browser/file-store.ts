import type { FileStore } from '@/lib/platform/file-store';

import { FILE_URL_PREFIX, openDirectory, openFile, readFile, splitPath } from './private-files';

type EntryHandle = FileSystemFileHandle | FileSystemDirectoryHandle;

async function startFileServer(): Promise<void> {
  await navigator.serviceWorker.register('/workers/file-server.js', { scope: '/', type: 'module' });
  const { active } = await navigator.serviceWorker.ready;
  if (navigator.serviceWorker.controller) return;
  await new Promise((resolve) => {
    navigator.serviceWorker.addEventListener('controllerchange', resolve, { once: true });
    active?.postMessage('claim');
  });
}

/** Resolves to null when `lookup` finds no entry of the requested kind. */
function allowMissing<Result>(lookup: Promise<Result>): Promise<Result | null> {
  return lookup.catch((error: DOMException) => {
    if (error.name === 'NotFoundError' || error.name === 'TypeMismatchError') return null;
    throw error;
  });
}

async function findEntry(path: string): Promise<EntryHandle | null> {
  return (await allowMissing(openDirectory(splitPath(path)))) ?? allowMissing(openFile(path));
}

async function listEntries(directory: FileSystemDirectoryHandle): Promise<EntryHandle[]> {
  const entries: EntryHandle[] = [];
  for await (const entry of directory.values()) entries.push(entry);
  return entries;
}

async function measureEntry(entry: EntryHandle | null): Promise<number> {
  if (!entry) return 0;
  if (entry.kind === 'file') return (await allowMissing(entry.getFile()))?.size ?? 0;
  const sizes = await Promise.all((await listEntries(entry)).map(measureEntry));
  return sizes.reduce((total, size) => total + size, 0);
}

async function writeBlob(path: string, blob: Blob): Promise<void> {
  const stream = await (await openFile(path, true)).createWritable();
  await stream.write(blob);
  await stream.close();
}

async function deleteEntry(path: string): Promise<void> {
  const segments = splitPath(path);
  const parent = await allowMissing(openDirectory(segments.slice(0, -1)));
  if (parent) await allowMissing(parent.removeEntry(segments[segments.length - 1], { recursive: true }));
}

const createBlob = (bytes: Uint8Array) => new Blob([bytes as Uint8Array<ArrayBuffer>]);
const readBlob = async (blob: Blob) => new Uint8Array(await blob.arrayBuffer());

/** Keeps files in the browser's origin private file system, so they survive a reload. */
export async function startBrowserFileStore(): Promise<FileStore> {
  await startFileServer();
  return {
    getUri: (path) =>
      `${location.origin}${FILE_URL_PREFIX}${splitPath(path).map(encodeURIComponent).join('/')}`,
    exists: async (path) => (await findEntry(path)) !== null,
    read: async (path) => readBlob(await readFile(path)),
    readRange: async (path, offset, length) =>
      readBlob((await readFile(path)).slice(offset, offset + length)),
    write: (path, bytes) => writeBlob(path, createBlob(bytes)),
    async openWriter(path) {
      const stream = await (await openFile(path, true)).createWritable();
      return { write: (bytes) => stream.write(createBlob(bytes)), close: () => stream.close() };
    },
    importFile: async (sourceUri, path) => writeBlob(path, await (await fetch(sourceUri)).blob()),
    async move(sourcePath, destinationPath) {
      await writeBlob(destinationPath, await readFile(sourcePath));
      await deleteEntry(sourcePath);
    },
    delete: deleteEntry,
    async list(directoryPath) {
      const directory = await allowMissing(openDirectory(splitPath(directoryPath)));
      const entries = directory ? await listEntries(directory) : [];
      return entries.map(({ name, kind }) => ({ name, isDirectory: kind === 'directory' }));
    },
    getSize: async (path) => measureEntry(await findEntry(path)),
    async getFreeByteCount() {
      const { quota = 0, usage = 0 } = await navigator.storage.estimate();
      return quota - usage;
    },
  };
}
