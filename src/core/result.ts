/** Outcome of an operation with expected failures. A feature maps `code` to the hiker's words. */
export type Result<Value, Code extends string> =
  { ok: true; value: Value } | { ok: false; code: Code };
