/** Needs Jest's fake timers. */
export async function flushPromises(): Promise<void> {
  await jest.advanceTimersByTimeAsync(0);
}

/** Returns a slow `operation`, whose effect happens `delayMs` after the call. */
export function delayOperation<Args extends unknown[], Value>(
  operation: (...args: Args) => Value | Promise<Value>,
  delayMs: number,
): (...args: Args) => Promise<Value> {
  return async (...args) => {
    await new Promise((resolve) => setTimeout(resolve, delayMs));
    return operation(...args);
  };
}
