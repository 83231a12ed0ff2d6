import TinyQueue from 'tinyqueue';

import { getCellIndex, getCellPoint, type Grid, type Point } from '../grid';
import { hashCoordinates } from '../random';
import { CELL_SIZE_M, SHEET_SIZE_CELLS } from '../sheet';

/** The sheet has no coast, so every river ends in a lake at one of these points. */
export const OUTLETS: Point[] = [
  [256, 240],
  [768, 384],
  [432, 768],
];

const NEIGHBOR_OFFSETS = [-1, 0, 1]
  .flatMap((x) => [-1, 0, 1].map((y) => ({ x, y, distanceCells: Math.hypot(x, y) })))
  .filter(({ distanceCells }) => distanceCells > 0);

export interface Drainage {
  /** Cell indices, each after its receiver. */
  upstreamOrder: number[];
  /** Index of the cell that each cell drains into. An outlet is its own receiver. */
  receivers: Int32Array;
  receiverDistancesM: Float32Array;
  catchmentsKm2: Float32Array;
}

/** Routes water by priority flood, which also leads it out of closed depressions. */
export function computeDrainage(elevation: Grid): Drainage {
  const { size, values } = elevation;
  const scale = SHEET_SIZE_CELLS / size;
  const cellSizeM = CELL_SIZE_M * scale;
  const upstreamOrder: number[] = [];
  const receivers = new Int32Array(values.length).fill(-1);
  const receiverDistancesM = new Float32Array(values.length);
  const receiverScores = new Float32Array(values.length).fill(-Infinity);
  const queue = new TinyQueue<number>([], (first, second) => values[first] - values[second]);
  for (const [x, y] of OUTLETS) {
    const index = getCellIndex(elevation, x / scale, y / scale);
    receivers[index] = index;
    receiverScores[index] = Infinity;
    queue.push(index);
  }

  for (let index = queue.pop(); index !== undefined; index = queue.pop()) {
    upstreamOrder.push(index);
    receiverScores[index] = Infinity;
    const [x, y] = getCellPoint(elevation, index);
    for (const offset of NEIGHBOR_OFFSETS) {
      const neighbor = getCellIndex(elevation, x + offset.x, y + offset.y);
      // The random factor keeps valleys from lining up with the eight grid directions.
      const randomFactor = 0.2 + hashCoordinates(index, neighbor, size);
      const score = (randomFactor * (values[neighbor] - values[index])) / offset.distanceCells;
      if (score <= receiverScores[neighbor]) continue;
      if (receivers[neighbor] === -1) queue.push(neighbor);
      receivers[neighbor] = index;
      receiverScores[neighbor] = score;
      receiverDistancesM[neighbor] = offset.distanceCells * cellSizeM;
    }
  }

  const catchmentsKm2 = new Float32Array(values.length).fill((cellSizeM / 1000) ** 2);
  for (const index of upstreamOrder.toReversed()) {
    if (receivers[index] !== index) catchmentsKm2[receivers[index]] += catchmentsKm2[index];
  }
  return { upstreamOrder, receivers, receiverDistancesM, catchmentsKm2 };
}
