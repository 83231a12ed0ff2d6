/**
 * A long computation that yields between short units of work, so that its runner can let the UI
 * respond. It may yield its progress, from 0 to 1.
 */
export type Task<Value> = Generator<number | undefined, Value, undefined>;

/** Number of indices in one unit of work; a few milliseconds on Hermes. */
const RANGE_LENGTH = 4096;

/** Runs `task` to its end without pausing. */
export function runTaskSync<Value>(task: Task<Value>): Value {
  let step = task.next();
  while (!step.done) step = task.next();
  return step.value;
}

/** Covers the indices from 0 to `count` with consecutive ranges. `endIndex` is exclusive. */
export function* forEachRange(
  count: number,
  processRange: (startIndex: number, endIndex: number) => void,
): Task<void> {
  for (let startIndex = 0; startIndex < count; startIndex += RANGE_LENGTH) {
    processRange(startIndex, Math.min(startIndex + RANGE_LENGTH, count));
    yield;
  }
}
