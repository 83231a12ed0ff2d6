/** Wraps `operation` so that its result resolves, and its exception rejects, a promise. */
export function toAsync<Parameters extends unknown[], Value>(
  operation: (...parameters: Parameters) => Value,
): (...parameters: Parameters) => Promise<Value> {
  return (...parameters) => new Promise((resolve) => resolve(operation(...parameters)));
}
