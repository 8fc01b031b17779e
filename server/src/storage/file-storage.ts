/** A key is a relative path that the server builds from validated ids. */
export interface FileStorage {
  /** Atomic, also across a crash. The caller serializes the writes to one `key`. */
  writeFile: (key: string, data: Buffer) => Promise<void>;
  readFile: (key: string) => Promise<Buffer<ArrayBuffer>>;
  /** The keys of the files in `directoryKey`, which need not exist. */
  listFiles: (directoryKey: string) => Promise<string[]>;
  /** Also resolves if there is no such file. */
  deleteFile: (key: string) => Promise<void>;
}
