import type { DocumentSource } from '@services/documentSource';

import { SAMPLE_ROUTES } from './sampleRoutes';
import { createFakeDocument } from '../fakes/fakeDocumentSource';

function getSampleUri(fileName: string): string {
  return `content://samples/${fileName}`;
}

/** Returns the path that "Open with Handrail" navigates to for the sample `fileName`. */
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
