/** A file from outside the app. */
export interface ExternalDocument {
  fileName: string;
  /** Known before the content is read, so that an oversized file is never loaded. */
  sizeBytes: number;
  readBytes: () => Promise<Uint8Array>;
  /** Deletes the app's temporary copy, if there is one. The original is never touched. */
  release: () => Promise<void>;
}

export interface DocumentSource {
  /** Opens the system file picker; resolves to null on cancel. Rejects while one is open. */
  pickDocument: () => Promise<ExternalDocument | null>;
  /** Opens the `file:` or `content:` URI of an "Open with" request. */
  openDocument: (uri: string) => Promise<ExternalDocument>;
}
