/** The system's share sheet. */
export interface ShareSheet {
  isAvailable(): Promise<boolean>;
  /** `path` is a FileStore path. */
  share(path: string, kind: 'pdf' | 'epub'): Promise<void>;
}
