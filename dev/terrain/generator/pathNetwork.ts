import TinyQueue from 'tinyqueue';

import { findMaximumInDisk } from './cellQueries';
import type { Drainage } from './drainage';
import type { MapLine } from '../features';
import { getCellIndex, type Grid, type Point } from '../grid';
import { CELL_SIZE_M, computeDistanceCells } from '../sheet';

/** `grade` doubles the cost of a step, and `turnCost` is that of a right angle, in cells. */
const COST_PARAMETERS = {
  road: { grade: 0.1, turnCost: 10 },
  lane: { grade: 0.12, turnCost: 5 },
  footpath: { grade: 0.2, turnCost: 1.6 },
};

/** Makes a new path join an existing one rather than run beside it. */
const REUSE_COST_FACTOR = 0.45;

/** Steps in 32 directions: enough for a path to hold its grade across a slope. */
const STEPS = [-3, -2, -1, 0, 1, 2, 3]
  .flatMap((x, _, offsets) => offsets.map((y) => ({ x, y, length: Math.hypot(x, y) })))
  .filter(({ x, y }) => ![2, 3].some((divisor) => x % divisor === 0 && y % divisor === 0));

type Step = (typeof STEPS)[number];
type PathKind = keyof typeof COST_PARAMETERS;

export interface PathNetwork {
  /** Every stretch of every path, once. */
  lines: MapLine[];
  /** Adds the cheapest path from `start` to `end` to `lines`, and returns its points. */
  addPath: (kind: PathKind, start: Point, end: Point) => Point[];
}

export function createPathNetwork(
  elevation: Grid,
  waterMask: Grid,
  drainage: Drainage,
): PathNetwork {
  const { values } = elevation;
  const lines: MapLine[] = [];
  const linkedCells = new Map<number, number[]>();
  const costFactors = drainage.catchmentsKm2.map((catchmentKm2, index) => {
    if (findMaximumInDisk(waterMask, index, 1.5) > 0) return Infinity;
    return catchmentKm2 > 0.3 ? 3 : 1;
  });

  function computeStepCost(kind: PathKind, [x, y]: Point, step: Step): number {
    const start = getCellIndex(elevation, x, y);
    const end = getCellIndex(elevation, x + step.x, y + step.y);
    const nearMiddle = getCellIndex(
      elevation,
      x + Math.floor(step.x / 2),
      y + Math.floor(step.y / 2),
    );
    const farMiddle = getCellIndex(elevation, x + Math.ceil(step.x / 2), y + Math.ceil(step.y / 2));
    const middleM = (values[nearMiddle] + values[farMiddle]) / 2;
    const riseM = Math.abs(middleM - values[start]) + Math.abs(values[end] - middleM);
    const gradeRatio = riseM / (step.length * CELL_SIZE_M) / COST_PARAMETERS[kind].grade;
    const costFactor = Math.max(costFactors[nearMiddle], costFactors[farMiddle], costFactors[end]);
    return step.length * (costFactor + gradeRatio * gradeRatio * gradeRatio);
  }

  /** A* search. Switchbacks emerge because cost grows with the cube of the grade. */
  function findPath(kind: PathKind, start: Point, end: Point, maxDetourCells: number): Point[] {
    const costs = new Float64Array(values.length).fill(Infinity);
    const queue = new TinyQueue<SearchNode>(
      [{ point: start, cost: 0, priority: 0 }],
      (first, second) => first.priority - second.priority,
    );
    for (let node = queue.pop(); node; node = queue.pop()) {
      const index = getCellIndex(elevation, ...node.point);
      if (index === getCellIndex(elevation, ...end)) return listPathPoints(node);
      const detourCells =
        computeDistanceCells(start, node.point) + computeDistanceCells(node.point, end);
      if (node.cost > costs[index] || detourCells > maxDetourCells) continue;
      const linkedIndices = linkedCells.get(index);
      for (const step of STEPS) {
        const point: Point = [node.point[0] + step.x, node.point[1] + step.y];
        const nextIndex = getCellIndex(elevation, point[0], point[1]);
        if (node.cost >= costs[nextIndex]) continue;
        const turnCost = node.step
          ? COST_PARAMETERS[kind].turnCost * measureTurn(node.step, step)
          : 0;
        const factor = linkedIndices?.includes(nextIndex) ? REUSE_COST_FACTOR : 1;
        const cost = node.cost + factor * (computeStepCost(kind, node.point, step) + turnCost);
        if (cost >= costs[nextIndex]) continue;
        costs[nextIndex] = cost;
        const priority = cost + computeDistanceCells(point, end);
        queue.push({ point, cost, priority, step, parent: node });
      }
    }
    if (maxDetourCells < elevation.size) return findPath(kind, start, end, 2 * maxDetourCells);
    throw new Error(`no ${kind} connects start ${start.join()} to end ${end.join()}`);
  }

  function addPath(kind: PathKind, start: Point, end: Point): Point[] {
    const points = findPath(kind, start, end, 1.3 * computeDistanceCells(start, end) + 10);
    let line: MapLine | null = null;
    for (let position = 1; position < points.length; position += 1) {
      const fromIndex = getCellIndex(elevation, ...points[position - 1]);
      const toIndex = getCellIndex(elevation, ...points[position]);
      if (linkedCells.get(fromIndex)?.includes(toIndex)) {
        line = null;
        continue;
      }
      linkedCells.set(fromIndex, [...(linkedCells.get(fromIndex) ?? []), toIndex]);
      linkedCells.set(toIndex, [...(linkedCells.get(toIndex) ?? []), fromIndex]);
      if (!line) {
        line = { kind, points: [points[position - 1]] };
        lines.push(line);
      }
      line.points.push(points[position]);
    }
    return points;
  }

  return { lines, addPath };
}

interface SearchNode {
  point: Point;
  cost: number;
  priority: number;
  /** The step from `parent`. */
  step?: Step;
  parent?: SearchNode;
}

function listPathPoints({ parent, point }: SearchNode): Point[] {
  return parent ? [...listPathPoints(parent), point] : [point];
}

/** Returns 0 for no turn, 1 for a right angle and 2 for a reversal. */
function measureTurn(first: Step, second: Step): number {
  return 1 - (first.x * second.x + first.y * second.y) / (first.length * second.length);
}
