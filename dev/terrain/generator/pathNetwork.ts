import TinyQueue from 'tinyqueue';

import { visitDisk } from './cellQueries';
import { type CostFunction, type PathKind, type Step, STEPS } from './stepCost';
import type { MapLine } from '../features';
import { getCellIndex, type Grid, type Point } from '../grid';
import { computeDistanceCells } from '../sheet';

/** Makes a new path join an existing one rather than run beside it. */
const REUSE_COST_FACTOR = 0.6;

/** Applies within `AVOIDANCE_RADIUS_CELLS` of an avoided point. */
const AVOIDANCE_COST_FACTOR = 8;
const AVOIDANCE_RADIUS_CELLS = 3;

interface PathRequest {
  kind: PathKind;
  start: Point;
  end: Point;
  avoidedCells: Set<number>;
}

interface SearchNode {
  point: Point;
  cost: number;
  priority: number;
  /** The step from `parent`. */
  step?: Step;
  parent?: SearchNode;
}

export interface PathNetwork {
  /** The segments of all paths, without duplicates. */
  lines: MapLine[];
  /** Adds a low-cost path from `start` to `end` to `lines`, and returns its points. */
  addPath: (kind: PathKind, start: Point, end: Point, avoidedPoints?: Point[]) => Point[];
}

export function createPathNetwork(grid: Grid, computeStepCost: CostFunction): PathNetwork {
  const lines: MapLine[] = [];
  const linkedCells = new Map<number, number[]>();

  /** A* search inside an ellipse around both ends, which doubles until it holds a path. */
  function findPath(request: PathRequest, maxDetourCells: number): Point[] {
    const { kind, start, end, avoidedCells } = request;
    const costs = new Float64Array(grid.values.length).fill(Infinity);
    const queue = new TinyQueue<SearchNode>(
      [{ point: start, cost: 0, priority: 0 }],
      (first, second) => first.priority - second.priority,
    );
    for (let node = queue.pop(); node; node = queue.pop()) {
      const index = getCellIndex(grid, ...node.point);
      if (index === getCellIndex(grid, ...end)) return listPathPoints(node);
      const detourCells =
        computeDistanceCells(start, node.point) + computeDistanceCells(node.point, end);
      if (node.cost > costs[index] || detourCells > maxDetourCells) continue;
      const linkedIndices = linkedCells.get(index);
      for (const step of STEPS) {
        const point: Point = [node.point[0] + step.x, node.point[1] + step.y];
        const nextIndex = getCellIndex(grid, point[0], point[1]);
        if (node.cost >= costs[nextIndex]) continue;
        const factor =
          (linkedIndices?.includes(nextIndex) ? REUSE_COST_FACTOR : 1) *
          (avoidedCells.has(nextIndex) ? AVOIDANCE_COST_FACTOR : 1);
        const cost =
          node.cost + factor * computeStepCost(kind, node.point, step, node.step ?? step);
        if (cost >= costs[nextIndex]) continue;
        costs[nextIndex] = cost;
        const priority = cost + computeDistanceCells(point, end);
        queue.push({ point, cost, priority, step, parent: node });
      }
    }
    if (maxDetourCells < grid.size) return findPath(request, 2 * maxDetourCells);
    throw new Error(`No ${kind} connects start ${start.join()} to end ${end.join()}`);
  }

  function addPath(kind: PathKind, start: Point, end: Point, avoidedPoints: Point[] = []): Point[] {
    const avoidedCells = new Set<number>();
    for (const point of avoidedPoints) {
      visitDisk(grid, point, AVOIDANCE_RADIUS_CELLS, (index) => avoidedCells.add(index));
    }
    const points = findPath(
      { kind, start, end, avoidedCells },
      1.3 * computeDistanceCells(start, end) + 10,
    );
    let line: MapLine | null = null;
    for (let pointIndex = 1; pointIndex < points.length; pointIndex += 1) {
      const fromIndex = getCellIndex(grid, ...points[pointIndex - 1]);
      const toIndex = getCellIndex(grid, ...points[pointIndex]);
      if (linkedCells.get(fromIndex)?.includes(toIndex)) {
        line = null;
        continue;
      }
      linkedCells.set(fromIndex, [...(linkedCells.get(fromIndex) ?? []), toIndex]);
      linkedCells.set(toIndex, [...(linkedCells.get(toIndex) ?? []), fromIndex]);
      if (!line) {
        line = { kind, points: [points[pointIndex - 1]] };
        lines.push(line);
      }
      line.points.push(points[pointIndex]);
    }
    return points;
  }

  return { lines, addPath };
}

function listPathPoints({ parent, point }: SearchNode): Point[] {
  return parent ? [...listPathPoints(parent), point] : [point];
}
