import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import type { DocumentSource, ExternalDocument } from '@services/documentSource';

import { runAsPromise } from '../runAsPromise';
import { deleteIfPresent } from './fileStore';

const DOCUMENT_URI_PATTERN = /^(content|file):\/\//;

/** The directories into which iOS copies an "Open with" file and a picked file. */
const IOS_INBOX_URI_PATTERN = /\/(Documents\/Inbox|tmp\/[^/]+-Inbox)\/?$/;

export function createDocumentSource(): DocumentSource {
  return {
    async pickDocument() {
      const result = await getDocumentAsync({
        // GPX files often have no MIME type, and a narrower filter would disable them.
        type: '*/*',
        // Android would copy a file of any size on the main thread; iOS already makes a copy.
        copyToCacheDirectory: false,
      });
      if (result.canceled) return null;
      const [{ name, uri }] = result.assets;
      return { ...(await openDocument(uri)), fileName: name };
    },
    openDocument,
  };
}

async function openDocument(uri: string): Promise<ExternalDocument> {
  if (!DOCUMENT_URI_PATTERN.test(uri)) {
    throw new Error(`uri must use the content or file scheme, received ${uri}`);
  }
  const source = new File(uri);
  // An Android document provider reports 0 for a file whose size it does not know.
  const isSizeKnown = readSizeBytes(source) > 0 || uri.startsWith('file:');
  const file = isSizeKnown ? source : await copyToCache(source);
  const isTemporaryCopy = file !== source || isInboxFile(file);
  return {
    fileName: source.name,
    sizeBytes: readSizeBytes(file),
    readBytes: () => file.bytes(),
    release: () =>
      runAsPromise(() => {
        if (isTemporaryCopy) deleteIfPresent(file);
      }),
  };
}

function readSizeBytes(file: File): number {
  // Unlike `info`, `File.exists` is false on Android for a document without a MIME type.
  const { exists, size } = file.info();
  if (!exists) throw new Error(`No readable file at ${file.uri}`);
  return size ?? 0;
}

async function copyToCache(source: File): Promise<File> {
  // The provider's display name is untrusted, so it is never part of a path.
  const copy = new File(Paths.cache, `import-${randomUUID()}`);
  try {
    await source.copy(copy);
    return copy;
  } catch (error) {
    deleteIfPresent(copy);
    throw error;
  }
}

function isInboxFile(file: File): boolean {
  return Platform.OS === 'ios' && IOS_INBOX_URI_PATTERN.test(file.parentDirectory.uri);
}
