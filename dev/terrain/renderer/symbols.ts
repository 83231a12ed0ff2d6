import { sampleSurfacePoint } from './surface';
import { convertPointToPixel, scatterPoints, type Viewport } from './viewport';
import type { Grid } from '../grid';

const MIN_TREE_ZOOM = 15;
const MIN_ROCK_ZOOM = 13;

/** Returns SVG for the conifers that are scattered over woods. */
export function drawTrees(elevation: Grid, viewport: Viewport): string {
  if (viewport.zoom < MIN_TREE_ZOOM) return '';
  const trees = scatterPoints(viewport, 32)
    .filter(
      (point) => sampleSurfacePoint(elevation, point, viewport.cellsPerPixel).woodScore > 0.08,
    )
    .map(
      (point) => `M${convertPointToPixel(viewport, point).join(' ')}m0 4v-2h-2.5l2.5-6 2.5 6h-2.5`,
    );
  return `<path d="${trees.join('')}" fill="none" stroke="#3F7A3A" stroke-opacity="0.42"
    stroke-width="0.9" stroke-linejoin="round"/>`;
}

/** Returns SVG for strokes down the fall line of bare rock: dots on scree, hachures on crags. */
export function drawRock(elevation: Grid, viewport: Viewport): string {
  if (viewport.zoom < MIN_ROCK_ZOOM) return '';
  const strokes = scatterPoints(viewport, 8).map((point) => {
    const { rockScore, slopeX, slopeY } = sampleSurfacePoint(
      elevation,
      point,
      viewport.cellsPerPixel,
    );
    if (rockScore < 0) return '';
    const scale = Math.min(1 + 4 * rockScore, 6);
    return `M${convertPointToPixel(viewport, point).join(' ')}l${slopeX * scale} ${slopeY * scale}`;
  });
  return `<path d="${strokes.join('')}" stroke="#4A4E55" stroke-opacity="0.45" stroke-linecap="round"/>`;
}
