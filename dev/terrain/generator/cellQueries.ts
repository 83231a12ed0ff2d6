import { getCellIndex, getCellPoint, type Grid, type Point } from '../grid';

/** Calls `visit` for each cell within `radiusCells`, with its distance as a fraction of that. */
export function visitDisk(
  grid: Grid,
  [centerX, centerY]: Point,
  radiusCells: number,
  visit: (index: number, radiusFraction: number) => void,
): void {
  const extent = Math.floor(radiusCells);
  for (let y = -extent; y <= extent; y += 1) {
    for (let x = -extent; x <= extent; x += 1) {
      const radiusFraction = Math.sqrt(x * x + y * y) / radiusCells;
      if (radiusFraction < 1) visit(getCellIndex(grid, centerX + x, centerY + y), radiusFraction);
    }
  }
}

/** Returns the indices of the cells that satisfy `predicate`. */
export function filterCells(grid: Grid, predicate: (index: number) => boolean): number[] {
  return [...grid.values.keys()].filter(predicate);
}

export function findMaximumInDisk(grid: Grid, centerIndex: number, radiusCells: number): number {
  let maximum = -Infinity;
  visitDisk(grid, getCellPoint(grid, centerIndex), radiusCells, (index) => {
    maximum = Math.max(maximum, grid.values[index]);
  });
  return maximum;
}

/** Returns the best-scoring of `indices` that lie at least `spacingCells` apart, best first. */
export function selectSpacedCells(
  grid: Grid,
  indices: number[],
  spacingCells: number,
  getScore: (index: number) => number,
): Point[] {
  const isExcluded = new Uint8Array(grid.values.length);
  const candidates = indices
    .map((index) => ({ index, score: getScore(index) }))
    .sort((first, second) => second.score - first.score);
  const points: Point[] = [];
  for (const { index } of candidates) {
    if (isExcluded[index]) continue;
    const point = getCellPoint(grid, index);
    points.push(point);
    visitDisk(grid, point, spacingCells, (nearbyIndex) => (isExcluded[nearbyIndex] = 1));
  }
  return points;
}
