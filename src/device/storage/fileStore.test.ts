import { File, Paths } from 'expo-file-system';

import { createFileStore } from './fileStore';

// jest-expo supplies expo-file-system's own in-memory native module.

const TILE_PATH = 'tiles/14/8556/5795.png';
const BYTES = new Uint8Array([1, 2, 3]);
const fileStore = createFileStore();

afterEach(() => {
  jest.restoreAllMocks();
  for (const entry of Paths.document.list()) entry.delete();
});

test('reads back a file written into new directories', async () => {
  await fileStore.writeBytes(TILE_PATH, BYTES);

  expect(await fileStore.readBytes(TILE_PATH)).toEqual(BYTES);
});

test('rejects a read of a missing file', async () => {
  await expect(fileStore.readBytes(TILE_PATH)).rejects.toThrow();
});

test('reports a failure of the synchronous native write as a rejection', async () => {
  jest.spyOn(File.prototype, 'write').mockImplementation(() => {
    throw new Error('ENOSPC');
  });

  const write = fileStore.writeBytes(TILE_PATH, BYTES);

  await expect(write).rejects.toThrow('ENOSPC');
});

test('rejects a write that stored fewer bytes without an error', async () => {
  jest.spyOn(File.prototype, 'size', 'get').mockReturnValue(2);

  await expect(fileStore.writeBytes(TILE_PATH, BYTES)).rejects.toThrow('Wrote 2 of 3 bytes');
});

test('moves a file into new directories', async () => {
  await fileStore.writeBytes('tmp/1', BYTES);

  await fileStore.moveFile('tmp/1', TILE_PATH);

  expect(await fileStore.readBytes(TILE_PATH)).toEqual(BYTES);
  expect(await fileStore.getFileInfo('tmp/1')).toBeNull();
});

test('replaces the destination of a move', async () => {
  await fileStore.writeBytes(TILE_PATH, new Uint8Array([9]));
  await fileStore.writeBytes('tmp/1', BYTES);

  await fileStore.moveFile('tmp/1', TILE_PATH);

  expect(await fileStore.readBytes(TILE_PATH)).toEqual(BYTES);
});

test('deletes a file', async () => {
  await fileStore.writeBytes(TILE_PATH, BYTES);

  await fileStore.deleteFile(TILE_PATH);

  expect(await fileStore.getFileInfo(TILE_PATH)).toBeNull();
});

test('deletes a directory with its contents', async () => {
  await fileStore.writeBytes(TILE_PATH, BYTES);

  await fileStore.deleteDirectory('tiles');

  expect(await fileStore.getFileInfo(TILE_PATH)).toBeNull();
});

test.each(['deleteFile', 'deleteDirectory'] as const)('%s accepts a missing path', async (name) => {
  await expect(fileStore[name]('missing')).resolves.toBeUndefined();
});

test('reports the size and modification time of a file', async () => {
  await fileStore.writeBytes(TILE_PATH, BYTES);

  expect(await fileStore.getFileInfo(TILE_PATH)).toEqual({
    sizeBytes: 3,
    modifiedAtMs: new File(Paths.document, TILE_PATH).lastModified,
  });
});

test('lists the direct children of a directory', async () => {
  await fileStore.writeBytes(TILE_PATH, BYTES);
  await fileStore.writeBytes('tiles/index.bin', BYTES);

  expect(await fileStore.listDirectory('tiles')).toEqual([
    { name: '14', isDirectory: true },
    { name: 'index.bin', isDirectory: false },
  ]);
});

test('lists a missing directory as empty', async () => {
  expect(await fileStore.listDirectory('tiles')).toEqual([]);
});

test.each([0, 500_000_000, null])('reports a native free space of %s', (freeSpaceBytes) => {
  const nativePaths: { availableDiskSpace: number | null } = Paths;
  jest.spyOn(nativePaths, 'availableDiskSpace', 'get').mockReturnValue(freeSpaceBytes);

  expect(fileStore.getFreeSpaceBytes()).toBe(freeSpaceBytes);
});

test.each(['tiles', 'tiles/'])('returns the URI of %s without a trailing slash', (path) => {
  expect(fileStore.getUri(path)).toBe(`${Paths.document.uri}tiles`);
});
