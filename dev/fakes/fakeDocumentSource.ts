import type { DocumentSource, ExternalDocument } from '@services/documentSource';

import { toAsync } from './toAsync';

interface FakeDocument extends ExternalDocument {
  readCount: number;
  isReleased: boolean;
}

/** Encodes a string `content` as UTF-8. */
export function createFakeDocument(fileName: string, content: string | Uint8Array): FakeDocument {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  const document: FakeDocument = {
    fileName,
    sizeBytes: bytes.length,
    readCount: 0,
    isReleased: false,
    readBytes: toAsync(() => {
      document.readCount += 1;
      return bytes;
    }),
    release: toAsync(() => {
      document.isReleased = true;
    }),
  };
  return document;
}

export interface FakeDocumentSource extends DocumentSource {
  /** The outcome of `pickDocument`: a document, null for cancel, or an error to reject with. */
  pickResult: ExternalDocument | Error | null;
  /** `openDocument` rejects for any other URI. */
  documentsByUri: Map<string, ExternalDocument>;
}

export function createFakeDocumentSource(): FakeDocumentSource {
  let isPickerOpen = false;
  const fake: FakeDocumentSource = {
    pickResult: null,
    documentsByUri: new Map(),
    async pickDocument() {
      if (isPickerOpen) throw new Error('pickDocument was called while the picker is open');
      isPickerOpen = true;
      const result = await Promise.resolve(fake.pickResult);
      isPickerOpen = false;
      if (result instanceof Error) throw result;
      return result;
    },
    openDocument: toAsync((uri) => {
      const document = fake.documentsByUri.get(uri);
      if (!document) throw new Error(`No document exists at uri ${uri}`);
      return document;
    }),
  };
  return fake;
}
