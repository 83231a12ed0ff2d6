import { createFakeServices, relaunchFakeServices } from './fakeServices';

const BYTES = Uint8Array.of(1, 2, 3);

test('killAtWrite counts the writes of both stores', async () => {
  const { disk, fileStore, keyValueStore } = createFakeServices();
  disk.killAtWrite(2);

  await fileStore.writeBytes('a', BYTES);

  await expect(keyValueStore.setItem('key', 'value')).rejects.toThrow('interrupted');
});

test('cleanup after a kill changes nothing', async () => {
  const { disk, fileStore } = createFakeServices();
  disk.killAtWrite(1);

  await Promise.allSettled([fileStore.writeBytes('a', BYTES), fileStore.deleteFile('a')]);

  expect(await fileStore.getFileInfo('a')).toMatchObject({ sizeBytes: 0 });
});

test('the write after a failed one succeeds', async () => {
  const { disk, keyValueStore } = createFakeServices();
  disk.failAtWrite(1);

  await Promise.allSettled([keyValueStore.setItem('a', '1'), keyValueStore.setItem('b', '2')]);

  expect(await keyValueStore.listEntries('')).toEqual([['b', '2']]);
});

test('an interrupted move loses the destination and keeps the source', async () => {
  const { disk, fileStore } = createFakeServices();
  await fileStore.writeBytes('source', BYTES);
  await fileStore.writeBytes('destination', BYTES);
  disk.killAtWrite(1);

  await expect(fileStore.moveFile('source', 'destination')).rejects.toThrow('interrupted');

  expect(fileStore.listFilePaths()).toEqual(['source']);
});

test('a write is refused once earlier writes have used up freeSpaceBytes', async () => {
  const { disk, fileStore } = createFakeServices();
  disk.freeSpaceBytes = 5;

  await fileStore.writeBytes('a', BYTES);

  await expect(fileStore.writeBytes('b', BYTES)).rejects.toThrow('needs 3 bytes, 2 are free');
});

test('a relaunch sees only what was written before it', async () => {
  const fakes = createFakeServices();
  await fakes.fileStore.writeBytes('before', BYTES);

  const relaunched = relaunchFakeServices(fakes);
  await fakes.fileStore.writeBytes('after', BYTES);

  expect(relaunched.fileStore.listFilePaths()).toEqual(['before']);
});
