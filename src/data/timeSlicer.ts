/** Leaves room for one more unit of work within a 50 ms frame budget. */
const TIME_SLICE_MS = 25;

export interface TimeSlicer {
  /** Yields to the event loop if the current time slice has expired. Await it between work units. */
  yieldIfExpired: () => Promise<void>;
}

/** Keeps a long job from blocking rendering and touch handling. */
export function createTimeSlicer(): TimeSlicer {
  let sliceStartMs = Date.now();
  return {
    async yieldIfExpired() {
      if (Date.now() - sliceStartMs < TIME_SLICE_MS) return;
      await new Promise((resolve) => setTimeout(resolve, 0));
      sliceStartMs = Date.now();
    },
  };
}
