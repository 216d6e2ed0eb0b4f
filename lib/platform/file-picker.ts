export interface PickedFile {
  /** For `FileStore.importFile`. */
  uri: string;
  name: string;
}

/** The system's pickers. */
export interface FilePicker {
  /** Returns the images in the order picked, or none when the user cancels. */
  pickImages(): Promise<PickedFile[]>;
  /** Returns null when the user cancels. */
  pickPdf(): Promise<PickedFile | null>;
}
