import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';

import { describePlatform } from '@dev/testing/device/describePlatform';

import { createDocumentSource } from './documentSource';

jest.mock('expo-document-picker');

const BYTES = new Uint8Array([60, 103, 112, 120]);
const CONTENT_URI = 'content://com.example.mail/attachments/17';
const documentSource = createDocumentSource();

function createFile(uri: string) {
  const file = new File(uri);
  file.create({ intermediates: true, overwrite: true });
  file.write(BYTES);
  return file;
}

/** The result has no `size`, like that of many Android providers. */
function mockPickedFile(uri: string) {
  const assets = [{ uri, name: 'Ridge walk.gpx', lastModified: 0 }];
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });
  return createFile(uri);
}

afterEach(() => {
  jest.restoreAllMocks();
});

describe('pickDocument', () => {
  test('offers every file type and makes no copy of its own', async () => {
    mockPickedFile(CONTENT_URI);

    await documentSource.pickDocument();

    expect(getDocumentAsync).toHaveBeenCalledWith({ type: '*/*', copyToCacheDirectory: false });
  });

  test('returns the display name and the measured size', async () => {
    mockPickedFile(CONTENT_URI);

    const document = await documentSource.pickDocument();

    expect(document).toMatchObject({ fileName: 'Ridge walk.gpx', sizeBytes: 4 });
  });

  test('does not read the content', async () => {
    mockPickedFile(CONTENT_URI);
    const readBytes = jest.spyOn(File.prototype, 'bytes');

    await documentSource.pickDocument();

    expect(readBytes).not.toHaveBeenCalled();
  });

  test('resolves to null on cancel', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await documentSource.pickDocument()).toBeNull();
  });

  test('rejects while another picker is open', async () => {
    jest.mocked(getDocumentAsync).mockRejectedValue(new Error('Picking in progress'));

    await expect(documentSource.pickDocument()).rejects.toThrow('Picking in progress');
  });
});

describe('openDocument', () => {
  test('reads a content URI that has no extension', async () => {
    createFile(CONTENT_URI);

    const document = await documentSource.openDocument(CONTENT_URI);

    expect(await document.readBytes()).toEqual(BYTES);
  });

  test.each([
    'file:///container/Documents/Inbox/Ridge%20walk.gpx',
    'content://com.example.files/document/primary%3ADownload%2FRidge%20walk.gpx',
  ])('decodes the file name of %s', async (uri) => {
    createFile(uri);

    expect((await documentSource.openDocument(uri)).fileName).toBe('Ridge walk.gpx');
  });

  test('passes the escapes and the query of a content URI to the provider unchanged', async () => {
    const uri = 'content://com.example.Mail/me@example.com/%23thread%3A7%2F0.1?type=text%2Fxml';
    createFile(uri);
    const readBytes = jest.spyOn(File.prototype, 'bytes');

    await (await documentSource.openDocument(uri)).readBytes();

    expect(readBytes.mock.contexts).toMatchObject([{ uri }]);
  });

  test('rejects a URI whose file is gone', async () => {
    await expect(documentSource.openDocument(`${CONTENT_URI}0`)).rejects.toThrow('No readable');
  });

  test('rejects a URI of another scheme', async () => {
    await expect(documentSource.openDocument('asset:///app.config')).rejects.toThrow('scheme');
  });
});

describe('release', () => {
  test.each([
    CONTENT_URI,
    'file:///container/Documents/routes/points.bin',
    'file:///container/Documents/Inbox/..%2Froutes%2Fpoints.bin',
  ])('keeps %s, which is not a temporary copy', async (uri) => {
    const file = createFile(uri);
    const document = await documentSource.openDocument(uri);

    await document.release();

    expect(file.exists).toBe(true);
  });

  describePlatform('ios', () => {
    test('deletes the copy of a picked file', async () => {
      const file = mockPickedFile('file:///container/tmp/app.handrail.hiking-Inbox/walk.gpx');
      const document = await documentSource.pickDocument();

      await document?.release();

      expect(file.exists).toBe(false);
    });

    test('deletes the copy of an "Open with" file', async () => {
      const file = createFile('file:///container/Documents/Inbox/walk.gpx');
      const document = await documentSource.openDocument(file.uri);

      await document.release();

      expect(file.exists).toBe(false);
    });
  });
});

describe('a document whose provider does not know its size', () => {
  beforeEach(() => {
    createFile(CONTENT_URI);
    for (const entry of Paths.cache.list()) entry.delete();
    jest.spyOn(File.prototype, 'info').mockReturnValueOnce({ exists: true, size: 0 });
  });

  test('is measured through a copy', async () => {
    expect((await documentSource.openDocument(CONTENT_URI)).sizeBytes).toBe(4);
  });

  test('leaves no copy after release', async () => {
    const document = await documentSource.openDocument(CONTENT_URI);
    expect(Paths.cache.list()).toHaveLength(1);

    await document.release();

    expect(Paths.cache.list()).toHaveLength(0);
  });
});
