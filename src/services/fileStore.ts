export interface FileInfo {
  sizeBytes: number;
  modifiedAtMs: number;
}

export interface DirectoryEntry {
  name: string;
  isDirectory: boolean;
}

/** The app's private files. Every path is relative to the documents directory. */
export interface FileStore {
  /** Rejects when the file does not exist. */
  readBytes: (path: string) => Promise<Uint8Array>;
  /** Creates parent directories. Not atomic: an interruption can leave a partial file. */
  writeBytes: (path: string, bytes: Uint8Array) => Promise<void>;
  /** Creates parent directories. An existing destination is deleted first, in a separate step. */
  moveFile: (sourcePath: string, destinationPath: string) => Promise<void>;
  /** Has no effect when the file does not exist. */
  deleteFile: (path: string) => Promise<void>;
  /** Recursive, and blocks the JS thread. Has no effect when the directory does not exist. */
  deleteDirectory: (path: string) => Promise<void>;
  /** Resolves to null when the file does not exist. */
  getFileInfo: (path: string) => Promise<FileInfo | null>;
  /** Resolves to an empty array when the directory does not exist. */
  listDirectory: (path: string) => Promise<DirectoryEntry[]>;
  /** Returns null when the platform does not report free space. */
  getFreeSpaceBytes: () => number | null;
  /** Returns the absolute URI, without a trailing slash. It can change between launches. */
  getUri: (path: string) => string;
}
