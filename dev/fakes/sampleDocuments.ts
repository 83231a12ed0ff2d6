import type { DocumentSource } from '@services/documentSource';

import { createFakeDocument } from './fakeDocumentSource';
import { SAMPLE_ROUTES } from '../samples/sampleRoutes';

function getSampleUri(fileName: string): string {
  return `content://samples/${fileName}`;
}

/** Returns the path at which the app lands when the sample is opened with "Open with Handrail". */
export function getSampleImportPath(fileName: string): string {
  return `/import?uri=${encodeURIComponent(getSampleUri(fileName))}`;
}

/** Extends `source` so that it also opens the URIs of the sample routes. */
export function addSampleDocuments(source: DocumentSource): DocumentSource {
  return {
    ...source,
    async openDocument(uri) {
      const sample = SAMPLE_ROUTES.find(({ fileName }) => getSampleUri(fileName) === uri);
      if (!sample) return source.openDocument(uri);
      return createFakeDocument(sample.fileName, sample.createGpx());
    },
  };
}
