import snapshot from './areas.json';
import { restoreSnapshot } from './restoreSnapshot';
import { createFakeServices } from '../../fakes/fakeServices';
import { launchOfflineMaps } from '../drivers/offlineMapDriver';

const [{ data: STORED_AREA }] = Object.values(snapshot.items);

test('an area of format version 1 is still complete after its tiles have been verified', async () => {
  jest.useFakeTimers();
  const fakes = createFakeServices();
  await restoreSnapshot(fakes, snapshot);

  const driver = await launchOfflineMaps(fakes);
  await jest.runAllTimersAsync();

  expect(driver.getState()).toMatchObject({
    areas: [{ ...STORED_AREA, status: 'complete' }],
    unreadableAreaIds: [],
  });
});
