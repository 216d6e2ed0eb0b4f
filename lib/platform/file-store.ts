export interface FileEntry {
  name: string;
  isDirectory: boolean;
}

export interface FileWriter {
  write(bytes: Uint8Array): Promise<void>;
  close(): Promise<void>;
}

/**
 * Files in the app's document directory. Every `path` is relative to it and uses `/`.
 * Writes create missing parent directories and replace an existing file.
 */
export interface FileStore {
  /** Returns a URI for image views and native modules. Never store it: the directory moves on iOS updates. */
  getUri(path: string): string;
  exists(path: string): Promise<boolean>;
  read(path: string): Promise<Uint8Array>;
  /** Reads up to `length` bytes from `offset`. */
  readRange(path: string, offset: number, length: number): Promise<Uint8Array>;
  write(path: string, bytes: Uint8Array): Promise<void>;
  openWriter(path: string): Promise<FileWriter>;
  /** Stores the file that the camera or a picker left at `sourceUri`. `sourceUri` is invalid afterwards. */
  importFile(sourceUri: string, path: string): Promise<void>;
  /** Moves a file. */
  move(sourcePath: string, destinationPath: string): Promise<void>;
  /** Deletes a file, or a directory with its contents. A missing `path` is not an error. */
  delete(path: string): Promise<void>;
  /** Returns no entries for a missing directory. */
  list(directoryPath: string): Promise<FileEntry[]>;
  /** Returns the size in bytes of a file or of a directory's contents; 0 for a missing `path`. */
  getSize(path: string): Promise<number>;
  getFreeByteCount(): Promise<number>;
}
