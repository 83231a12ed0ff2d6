export function clamp(value: number, minimum: number, maximum: number): number {
  return Math.min(Math.max(value, minimum), maximum);
}

/** Returns a value in [0, `modulus`), also for a negative `value`. */
export function computeModulo(value: number, modulus: number): number {
  return ((value % modulus) + modulus) % modulus;
}

/** Returns `start` when `fraction` is 0 and `end` when it is 1. */
export function interpolate(start: number, end: number, fraction: number): number {
  return start + (end - start) * fraction;
}

/** Returns the last index whose value is at most `target`, or 0 when every value is greater. */
export function findFloorIndex(sortedValues: ArrayLike<number>, target: number): number {
  let lowIndex = 0;
  let highIndex = sortedValues.length - 1;
  while (lowIndex < highIndex) {
    const middleIndex = (lowIndex + highIndex + 1) >> 1;
    if (sortedValues[middleIndex] <= target) {
      lowIndex = middleIndex;
    } else {
      highIndex = middleIndex - 1;
    }
  }
  return lowIndex;
}
