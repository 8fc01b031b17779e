/** Files that the system never purges. A `path` is relative, with `/` between directories. */
export interface FileStore {
  /** Atomic. Creates missing directories. */
  writeFile: (path: string, bytes: Uint8Array<ArrayBuffer>) => Promise<void>;
  readFile: (path: string) => Promise<Uint8Array<ArrayBuffer> | null>;
  /** A URI for `Image`, or null if there is no such file. Valid for this launch only. */
  getFileUri: (path: string) => Promise<string | null>;
  /** Does nothing if there is no such file. */
  deleteFile: (path: string) => Promise<void>;
  /** Recursive. Does nothing if there is no such directory. */
  deleteDirectory: (path: string) => Promise<void>;
}

export interface SharedFile {
  name: string;
  mimeType: string;
  /** A string is written as UTF-8. */
  content: string | Uint8Array<ArrayBuffer>;
}

interface SharedDownload extends Omit<SharedFile, 'content'> {
  url: string;
  headers: Record<string, string>;
}

export interface ShareSheet {
  shareFile: (file: SharedFile) => Promise<void>;
  /** Streams `url` to a file, which can exceed the memory. Rejects unless the status is 2xx. */
  shareDownload: (download: SharedDownload) => Promise<void>;
  /** Deletes the app's own copies of the files that it has shared. */
  deleteSharedFiles: () => Promise<void>;
  /** Also resolves if the user cancels, which Android does not report. */
  shareText: (message: string) => Promise<void>;
}

export interface PickedDocument {
  name: string;
  sizeBytes: number;
  readBytes: () => Promise<Uint8Array>;
}
