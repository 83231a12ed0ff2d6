/** Wraps `operation` so that its result resolves, and its exception rejects, a promise. */
export function toAsync<Args extends unknown[], Value>(
  operation: (...args: Args) => Value,
): (...args: Args) => Promise<Value> {
  return (...args) => new Promise((resolve) => resolve(operation(...args)));
}
