/** Temporary storage for exports and imported files. */
export interface MediaStore {
  put(name: string, bytes: Uint8Array): Promise<void>;
  /** Resolves to `null` when no file has that name. */
  get(name: string): Promise<Uint8Array | null>;
  remove(name: string): Promise<void>;
  clear(): Promise<void>;
}

export interface PickedFile {
  /** The name that the user knows the file by. */
  name: string;
  /** The name of its copy in the `MediaStore`. The caller removes the copy. */
  mediaName: string;
  byteCount: number;
}

export interface FilePicker {
  /** Resolves to `null` when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}

export interface FileSharer {
  /** Opens the share sheet for a file in the `MediaStore`. */
  shareFile(mediaName: string, mimeType: string): Promise<void>;
}
