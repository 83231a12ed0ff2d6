import { getSurfaceIndex, type Surface, SURFACE_MARGIN_PX } from './surface';
import { convertPointToPixel, scatterPoints, type Viewport } from './viewport';
import { TILE_SIZE_PX } from '../../tileServer/tileRenderer';

const MIN_TREE_ZOOM = 15;
const MIN_ROCK_ZOOM = 13;
const MAX_HACHURE_LENGTH_PX = 4.5;

/** Returns SVG for the conifers that are scattered over woods. */
export function drawTrees({ woodScores }: Surface, viewport: Viewport): string {
  if (viewport.zoom < MIN_TREE_ZOOM) return '';
  const trees = scatterPixels(viewport, 32)
    .filter(([x, y]) => woodScores[getSurfaceIndex(x, y)] > 0.08)
    .map(([x, y]) => `M${x + 0.5} ${y + 4.5}v-2h-2.5l2.5-6 2.5 6h-2.5`);
  return `<path d="${trees.join('')}" fill="none" stroke="#3F7A3A" stroke-opacity="0.36"
    stroke-width="0.9" stroke-linejoin="round"/>`;
}

/** Returns SVG for strokes along the fall line of bare rock: dots on scree, hachures on crags. */
export function drawRock(surface: Surface, viewport: Viewport): string {
  if (viewport.zoom < MIN_ROCK_ZOOM) return '';
  const { rockScores, slopesX, slopesY, slopes } = surface;
  const strokes = scatterPixels(viewport, 8)
    .filter(([x, y]) => rockScores[getSurfaceIndex(x, y)] > 0)
    .map(([x, y]) => {
      const index = getSurfaceIndex(x, y);
      const scale = Math.min(1 + 3 * rockScores[index], MAX_HACHURE_LENGTH_PX / slopes[index]);
      return `M${x} ${y}l${(slopesX[index] * scale).toFixed(1)} ${(slopesY[index] * scale).toFixed(1)}`;
    });
  return `<path d="${strokes.join('')}" fill="none" stroke="#4A4E55" stroke-opacity="0.45"
    stroke-linecap="round"/>`;
}

function scatterPixels(viewport: Viewport, spacingPx: number): number[][] {
  const endPx = TILE_SIZE_PX + SURFACE_MARGIN_PX;
  return scatterPoints(viewport, spacingPx, 0.8)
    .map((point) => convertPointToPixel(viewport, point).map(Math.floor))
    .filter(([x, y]) => Math.min(x, y) >= -SURFACE_MARGIN_PX && Math.max(x, y) < endPx);
}
