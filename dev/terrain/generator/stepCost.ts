import { findMaximumInDisk } from './cellQueries';
import type { Drainage } from './drainage';
import { MIN_BROOK_CATCHMENT_KM2 } from './water';
import { getCellIndex, type Grid, type Point } from '../grid';
import { createNoiseGrid } from '../noise';
import { CELL_SIZE_M } from '../sheet';

/** A step at `grade` costs twice its length, and a right angle costs `turnCost` cells. */
const COST_PARAMETERS = {
  road: { grade: 0.1, turnCost: 10 },
  lane: { grade: 0.14, turnCost: 2 },
  footpath: { grade: 0.22, turnCost: 0.15 },
};

/** Keeps paths on the bank, except to cross. */
const WATERCOURSE_COST_FACTOR = 3;

/** Steps in 32 directions: enough for a path to hold its grade across a slope. */
export const STEPS = [-3, -2, -1, 0, 1, 2, 3]
  .flatMap((x, _, offsets) => offsets.map((y) => ({ x, y, length: Math.hypot(x, y) })))
  .filter(({ x, y }) => ![2, 3].some((divisor) => x % divisor === 0 && y % divisor === 0));

export type Step = (typeof STEPS)[number];
export type PathKind = keyof typeof COST_PARAMETERS;
export type CostFunction = (kind: PathKind, start: Point, step: Step, previousStep: Step) => number;

/** Cost grows with the cube of the grade, which is what makes a cheapest path zigzag uphill. */
export function createCostFunction(
  elevation: Grid,
  waterMask: Grid,
  drainage: Drainage,
): CostFunction {
  const { size, values } = elevation;
  const gradeNoise = createNoiseGrid({ size, wavelengthCells: 26, octaveCount: 3, seed: 8 });
  const costFactors = drainage.catchmentsKm2.map((catchmentKm2, index) => {
    if (findMaximumInDisk(waterMask, index, 1.5) > 0) return Infinity;
    return catchmentKm2 >= MIN_BROOK_CATCHMENT_KM2 ? WATERCOURSE_COST_FACTOR : 1;
  });

  return (kind, [x, y], step, previousStep) => {
    const { grade, turnCost } = COST_PARAMETERS[kind];
    const start = getCellIndex(elevation, x, y);
    const end = getCellIndex(elevation, x + step.x, y + step.y);
    const [middleX, middleY] = [x + step.x / 2, y + step.y / 2];
    const firstMiddle = getCellIndex(elevation, Math.floor(middleX), Math.floor(middleY));
    const secondMiddle = getCellIndex(elevation, Math.ceil(middleX), Math.ceil(middleY));
    const middleM = (values[firstMiddle] + values[secondMiddle]) / 2;
    const riseM = Math.abs(middleM - values[start]) + Math.abs(values[end] - middleM);
    const localGrade = grade * (1 + 0.55 * gradeNoise.values[start]);
    const gradeRatio = riseM / (step.length * CELL_SIZE_M) / localGrade;
    const costFactor = Math.max(
      costFactors[firstMiddle],
      costFactors[secondMiddle],
      costFactors[end],
    );
    return (
      step.length * (costFactor + gradeRatio * gradeRatio * gradeRatio) +
      turnCost * measureTurn(previousStep, step)
    );
  };
}

/** Returns 0 for no turn, 1 for a right angle and 2 for a reversal. */
function measureTurn(first: Step, second: Step): number {
  return 1 - (first.x * second.x + first.y * second.y) / (first.length * second.length);
}
