import { contours } from 'd3-contour';

/** Grid cells traced beyond each edge, so that the lines closing each ring stay out of view. */
const MARGIN_CELLS = 3;

interface ContourOptions {
  width: number;
  height: number;
  cellSize: number;
  levels: number[];
  getValue: (x: number, y: number) => number;
}

/** Returns SVG path data for the smooth contour lines of `getValue` at each of `levels`. */
export function traceContourLines({
  width,
  height,
  cellSize,
  levels,
  getValue,
}: ContourOptions): string {
  const columnCount = Math.ceil(width / cellSize) + 2 * MARGIN_CELLS;
  const rowCount = Math.ceil(height / cellSize) + 2 * MARGIN_CELLS;
  const convertToUserUnits = (gridCoordinate: number): number =>
    (gridCoordinate - MARGIN_CELLS) * cellSize;
  const values = Array.from({ length: columnCount * rowCount }, (_, index) =>
    getValue(
      convertToUserUnits((index % columnCount) + 0.5),
      convertToUserUnits(Math.floor(index / columnCount) + 0.5),
    ),
  );

  return contours()
    .size([columnCount, rowCount])
    .thresholds(levels)(values)
    .flatMap((contour) => contour.coordinates.flat())
    .map((ring) => removeRedundantVertices(ring).map((vertex) => vertex.map(convertToUserUnits)))
    .filter((ring) => ring.length > 4)
    .map(formatSmoothRing)
    .join('');
}

/** Drops vertices within one cell of the previous one, and those inside a run along the border. */
function removeRedundantVertices(ring: number[][]): number[][] {
  const keptVertices = [ring[0]];
  for (let index = 1; index < ring.length - 1; index += 1) {
    const [previousX, previousY] = keptVertices[keptVertices.length - 1];
    const [x, y] = ring[index];
    const [nextX, nextY] = ring[index + 1];
    const isCollinear = (previousX === x && x === nextX) || (previousY === y && y === nextY);
    if (!isCollinear && Math.hypot(x - previousX, y - previousY) >= 1) keptVertices.push([x, y]);
  }
  return keptVertices;
}

/** Formats a closed quadratic B-spline with the vertices of `ring` as control points. */
function formatSmoothRing(ring: number[][]): string {
  const formatPoint = (point: number[]): string =>
    point.map((value) => Number(value.toFixed(1))).join(' ');
  const midpoints = ring.map(([x, y], index) => {
    const [nextX, nextY] = ring[(index + 1) % ring.length];
    return formatPoint([(x + nextX) / 2, (y + nextY) / 2]);
  });
  const curves = ring.map((vertex, index) => `Q${formatPoint(vertex)} ${midpoints[index]}`);
  return `M${midpoints[midpoints.length - 1]}${curves.join('')}`;
}
