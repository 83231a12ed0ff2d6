import type { DocumentSource, ExternalDocument } from '@services/documentSource';

function showFilePicker(): Promise<File | undefined> {
  const input = document.createElement('input');
  input.type = 'file';
  return new Promise((resolve) => {
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

function createFileDocument(file: File): ExternalDocument {
  return {
    fileName: file.name,
    sizeBytes: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    release: () => Promise.resolve(),
  };
}

/** Picks real files. A browser has no "Open with", so no URI opens. */
export function createBrowserDocumentSource(): DocumentSource {
  return {
    async pickDocument() {
      const file = await showFilePicker();
      return file ? createFileDocument(file) : null;
    },
    openDocument: (uri) => Promise.reject(new Error(`No document exists at uri ${uri}`)),
  };
}
