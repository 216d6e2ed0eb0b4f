/** Files are served at this URL prefix by the service worker in `workers/file-server.ts`. */
export const FILE_URL_PREFIX = '/files/';

const ROOT_DIRECTORY_NAME = 'documents';

/** Opens the directory at `segments` below the app's root in the origin private file system. */
export async function openDirectory(segments: string[], create = false): Promise<FileSystemDirectoryHandle> {
  const originRoot = await navigator.storage.getDirectory();
  let directory = await originRoot.getDirectoryHandle(ROOT_DIRECTORY_NAME, { create: true });
  for (const segment of segments) directory = await directory.getDirectoryHandle(segment, { create });
  return directory;
}

export function splitPath(path: string): string[] {
  return path.split('/').filter(Boolean);
}

export async function openFile(path: string, create = false): Promise<FileSystemFileHandle> {
  const segments = splitPath(path);
  const directory = await openDirectory(segments.slice(0, -1), create);
  return directory.getFileHandle(segments[segments.length - 1], { create });
}

export async function readFile(path: string): Promise<File> {
  return (await openFile(path)).getFile();
}
