/** Runs a synchronous native call at once, and reports an exception as a rejection. */
export function runAsPromise<Value>(operation: () => Value): Promise<Value> {
  return new Promise((resolve) => resolve(operation()));
}
