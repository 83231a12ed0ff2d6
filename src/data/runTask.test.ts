import type { Task } from '@core/task';

import { runTask } from './runTask';

/** Each unit of work advances the clock by 10 ms without running a timer. */
function* countUnits(unitCount: number, onUnit: () => void): Task<number> {
  for (let index = 0; index < unitCount; index += 1) {
    jest.setSystemTime(Date.now() + 10);
    onUnit();
    yield index / unitCount;
  }
  return unitCount;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('reports progress and resolves to the result of the task', async () => {
  const onProgress = jest.fn();

  const result = runTask(countUnits(4, jest.fn()), { onProgress });
  await jest.runAllTimersAsync();

  expect(await result).toBe(4);
  expect(onProgress.mock.calls).toEqual([[0], [0.25], [0.5], [0.75]]);
});

test('lets a pending event abort the task within 50 ms', async () => {
  const abortController = new AbortController();
  const onUnit = jest.fn();
  setTimeout(() => abortController.abort(), 0);

  const result = runTask(countUnits(1000, onUnit), { signal: abortController.signal });
  await jest.runAllTimersAsync();

  expect(await result).toBeNull();
  expect(onUnit.mock.calls.length).toBeLessThanOrEqual(5);
});
