import { getTileKey, listTiles } from '@core/tiles/tileRanges';
import { createFakeServices } from '@dev/fakes/fakeServices';

import { createTileRepository, type TileRepository } from './tileRepository';

const TILES = listTiles([{ z: 16, minX: 0, maxX: 9, minY: 0, maxY: 99 }]);

/** Each file operation moves the fake clock by 1 ms, as a synchronous native call would. */
function createSlowRepository(onOperation: () => void) {
  const { disk, fileStore } = createFakeServices();
  for (const tile of TILES) {
    disk.files.set(`tiles/${getTileKey(tile)}.png`, { bytes: new Uint8Array(10), modifiedAtMs: 0 });
  }
  function addLatency<Value>(operation: (path: string) => Promise<Value>) {
    return (path: string) => {
      jest.setSystemTime(Date.now() + 1);
      onOperation();
      return operation(path);
    };
  }
  return createTileRepository({
    ...fileStore,
    deleteFile: addLatency(fileStore.deleteFile),
    getFileInfo: addLatency(fileStore.getFileInfo),
  });
}

beforeEach(() => jest.useFakeTimers());

test.each([
  ['deleting', (repository: TileRepository) => repository.deleteTiles(TILES, () => true)],
  ['measuring', (repository: TileRepository) => repository.measureAllTiles()],
])('%s many tiles yields to the event loop within 50 ms', async (_name, runJob) => {
  const onOperation = jest.fn();
  const repository = createSlowRepository(onOperation);
  let operationCountAtYield = 0;
  setTimeout(() => (operationCountAtYield = onOperation.mock.calls.length), 0);

  await Promise.all([runJob(repository), jest.runAllTimersAsync()]);

  expect(operationCountAtYield).toBeGreaterThan(0);
  expect(operationCountAtYield).toBeLessThan(50);
  expect(onOperation).toHaveBeenCalledTimes(TILES.length);
});
