import { createNoise4D } from 'simplex-noise';

import { createGrid, type Grid } from './grid';
import { createSeededRandom } from './random';

interface NoiseOptions {
  size: number;
  wavelengthCells: number;
  octaveCount: number;
  seed: number;
}

/** Returns fractal noise of about ±1. It is sampled on a torus, so the grid repeats seamlessly. */
export function createNoiseGrid({ size, wavelengthCells, octaveCount, seed }: NoiseOptions): Grid {
  const getNoise = createNoise4D(createSeededRandom(seed));
  const radiansPerCell = (2 * Math.PI) / size;
  return createGrid(size, (x, y) => {
    let sum = 0;
    for (let octave = 0; octave < octaveCount; octave += 1) {
      const radius = 2 ** octave / (wavelengthCells * radiansPerCell);
      const noise = getNoise(
        radius * Math.cos(x * radiansPerCell),
        radius * Math.sin(x * radiansPerCell),
        radius * Math.cos(y * radiansPerCell),
        radius * Math.sin(y * radiansPerCell),
      );
      sum += noise / 2 ** octave;
    }
    return sum;
  });
}
