/** Cells along each axis that contribute to one interpolated value. */
const KERNEL_SIZE = 4;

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
  const columns = createKernels(left, step, count);
  const rows = createKernels(top, step, count);
  const firstColumn = columns.starts[0];
  const rowValues = new Float64Array(columns.starts[count - 1] + KERNEL_SIZE - firstColumn);
  const samples = new Float32Array(count * count);
  for (let row = 0; row < count; row += 1) {
    rowValues.fill(0);
    for (let tap = 0; tap < KERNEL_SIZE; tap += 1) {
      const weight = rows.weights[KERNEL_SIZE * row + tap];
      for (let index = 0; index < rowValues.length; index += 1) {
        rowValues[index] +=
          weight * getCellValue(grid, firstColumn + index, rows.starts[row] + tap);
      }
    }
    interpolateRow(rowValues, columns, samples.subarray(row * count));
  }
  return samples;
}

/** For each sample along one axis, the first cell that it reads and `KERNEL_SIZE` weights. */
interface Kernels {
  starts: Int32Array;
  weights: number[];
}

function createKernels(firstPosition: number, step: number, count: number): Kernels {
  const starts = new Int32Array(count);
  const weights: number[] = [];
  for (let index = 0; index < count; index += 1) {
    const position = firstPosition + index * step;
    const fraction = position - Math.floor(position);
    const remainder = 1 - fraction;
    starts[index] = Math.floor(position) - 1;
    weights.push(
      (remainder * remainder * remainder) / 6,
      fraction * fraction * (fraction / 2 - 1) + 2 / 3,
      remainder * remainder * (remainder / 2 - 1) + 2 / 3,
      (fraction * fraction * fraction) / 6,
    );
  }
  return { starts, weights };
}

function interpolateRow(
  values: Float64Array,
  { starts, weights }: Kernels,
  output: Float32Array,
): void {
  for (let index = 0; index < starts.length; index += 1) {
    const start = starts[index] - starts[0];
    const offset = KERNEL_SIZE * index;
    output[index] =
      weights[offset] * values[start] +
      weights[offset + 1] * values[start + 1] +
      weights[offset + 2] * values[start + 2] +
      weights[offset + 3] * values[start + 3];
  }
}
