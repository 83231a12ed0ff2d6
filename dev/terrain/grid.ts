/** A position in grid cells, with y pointing south. */
export type Point = [x: number, y: number];

/** A square raster in row order that repeats in both directions. `size` is a power of two. */
export interface Grid {
  size: number;
  values: Float32Array;
}

export function createGrid(size: number, getValue: (x: number, y: number) => number): Grid {
  const values = new Float32Array(size * size);
  for (let y = 0; y < size; y += 1) {
    for (let x = 0; x < size; x += 1) values[y * size + x] = getValue(x, y);
  }
  return { size, values };
}

/** Returns the index of the cell at the integers `x` and `y`, wrapped into the grid. */
export function getCellIndex({ size }: Grid, x: number, y: number): number {
  return (y & (size - 1)) * size + (x & (size - 1));
}

export function getCellPoint({ size }: Grid, index: number): Point {
  return [index % size, Math.floor(index / size)];
}

export function getCellValue(grid: Grid, x: number, y: number): number {
  return grid.values[getCellIndex(grid, x, y)];
}

/** Returns the interpolated value at a fractional position. */
export function samplePoint(grid: Grid, point: Point): number {
  return sampleSquare(grid, point, 1, 1)[0];
}

/**
 * Returns `count` × `count` values in row order, `step` cells apart, from the given corner.
 * Interpolation is a cubic B-spline, so slopes are continuous and the cells never show.
 */
export function sampleSquare(
  grid: Grid,
  [left, top]: Point,
  step: number,
  count: number,
): Float32Array {
  const firstColumn = Math.floor(left) - 1;
  const rowValues = new Float64Array(Math.ceil(count * step) + 4);
  const columnKernels = Array.from({ length: count }, (_, column) =>
    createKernel(left - firstColumn + column * step),
  );
  const samples = new Float32Array(count * count);
  for (let row = 0; row < count; row += 1) {
    const { start, weights } = createKernel(top + row * step);
    for (let index = 0; index < rowValues.length; index += 1) {
      const x = firstColumn + index;
      rowValues[index] =
        weights[0] * getCellValue(grid, x, start) +
        weights[1] * getCellValue(grid, x, start + 1) +
        weights[2] * getCellValue(grid, x, start + 2) +
        weights[3] * getCellValue(grid, x, start + 3);
    }
    for (let column = 0; column < count; column += 1) {
      samples[row * count + column] = applyKernel(columnKernels[column], rowValues);
    }
  }
  return samples;
}

/** B-spline weights of the four cells from `start`. */
interface Kernel {
  start: number;
  weights: number[];
}

function createKernel(position: number): Kernel {
  const fraction = position - Math.floor(position);
  const remainder = 1 - fraction;
  return {
    start: Math.floor(position) - 1,
    weights: [
      remainder ** 3 / 6,
      fraction ** 3 / 2 - fraction ** 2 + 2 / 3,
      remainder ** 3 / 2 - remainder ** 2 + 2 / 3,
      fraction ** 3 / 6,
    ],
  };
}

function applyKernel({ start, weights }: Kernel, values: Float64Array): number {
  return (
    weights[0] * values[start] +
    weights[1] * values[start + 1] +
    weights[2] * values[start + 2] +
    weights[3] * values[start + 3]
  );
}
