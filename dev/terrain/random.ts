/** Returns a value in [0, 1) that depends only on the integers `x`, `y` and `seed`. */
export function hashCoordinates(x: number, y: number, seed: number): number {
  let hash = Math.imul(x, 0x27d4eb2d) ^ Math.imul(y, 0x165667b1) ^ Math.imul(seed, 0x9e3779b1);
  hash = Math.imul(hash ^ (hash >>> 16), 0x85ebca6b);
  hash = Math.imul(hash ^ (hash >>> 13), 0xc2b2ae35);
  return ((hash ^ (hash >>> 16)) >>> 0) / 2 ** 32;
}

/** Returns a repeatable replacement for `Math.random`. */
export function createSeededRandom(seed: number): () => number {
  let callCount = 0;
  return () => hashCoordinates(callCount++, 0, seed);
}
