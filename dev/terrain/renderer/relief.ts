import { clamp } from '@core/math';

import { getSurfaceIndex, type Surface } from './surface';
import type { Viewport } from './viewport';
import { TILE_SIZE_PX } from '../../tileServer/tileRenderer';
import { CELL_SIZE_M } from '../sheet';

const VALLEY_COLOR = [241, 245, 221];
const PASTURE_COLOR = [249, 243, 214];
const ROCK_COLOR = [243, 240, 236];
const WOOD_COLOR = [196, 222, 156];
const SUNLIGHT_COLOR = [255, 254, 226];
const SHADOW_COLOR = [50, 68, 60];
const CONTOUR_COLOR = [150, 98, 42];

/** Rounding each channel to this step halves the PNG, to about the size of a real tile. */
const CHANNEL_STEP = 5;

const MIN_CONTOUR_ZOOM = 11;

/** From `MIN_CONTOUR_ZOOM`, one for each zoom; the last holds for all deeper ones. */
const CONTOUR_INTERVALS_M = [200, 100, 50, 20, 20, 10];

/** Every fifth contour is an index line: heavier, and labeled. */
export const CONTOURS_PER_INDEX_LINE = 5;

export function getContourIntervalM(zoom: number): number {
  return CONTOUR_INTERVALS_M[clamp(zoom - MIN_CONTOUR_ZOOM, 0, CONTOUR_INTERVALS_M.length - 1)];
}

/** Returns the RGB pixels of the land cover, the contour lines and the shaded relief. */
export function renderRelief(surface: Surface, { zoom, cellsPerPixel }: Viewport): Uint8Array {
  const { elevationsM, slopes, woodScores, rockScores } = surface;
  const metersPerPixel = cellsPerPixel * CELL_SIZE_M;
  const intervalM = getContourIntervalM(zoom);
  const pixels = new Uint8Array(3 * TILE_SIZE_PX ** 2);
  let offset = 0;
  for (let row = 0; row < TILE_SIZE_PX; row += 1) {
    const endIndex = getSurfaceIndex(TILE_SIZE_PX, row);
    for (let index = getSurfaceIndex(0, row); index < endIndex; index += 1) {
      const pastureOpacity = (elevationsM[index] - 1300) / 500;
      const rockOpacity = 0.5 + 2 * rockScores[index];
      // A wood score changes by about 0.25 across a cell, so this edge is about a pixel wide.
      const woodOpacity = 0.5 + woodScores[index] / (0.25 * cellsPerPixel);
      const contourOpacity =
        zoom < MIN_CONTOUR_ZOOM
          ? 0
          : computeContourOpacity(elevationsM[index], slopes[index] * metersPerPixel, intervalM);
      const illumination = computeIllumination(surface, index, cellsPerPixel);
      for (let channel = 0; channel < 3; channel += 1) {
        let value = blendChannel(VALLEY_COLOR[channel], PASTURE_COLOR[channel], pastureOpacity);
        value = blendChannel(value, ROCK_COLOR[channel], rockOpacity);
        value = blendChannel(value, WOOD_COLOR[channel], woodOpacity);
        value = blendChannel(value, CONTOUR_COLOR[channel], contourOpacity);
        value = blendChannel(value, SUNLIGHT_COLOR[channel], 0.9 * illumination);
        value = blendChannel(value, SHADOW_COLOR[channel], -0.55 * illumination);
        pixels[offset++] = Math.floor(value / CHANNEL_STEP + 0.5) * CHANNEL_STEP;
      }
    }
  }
  return pixels;
}

function blendChannel(base: number, overlay: number, opacity: number): number {
  if (opacity <= 0) return base;
  return opacity >= 1 ? overlay : base + (overlay - base) * opacity;
}

/** Antialiases by the distance to the nearest contour: the height difference over the slope. */
function computeContourOpacity(
  elevationM: number,
  risePerPixelM: number,
  intervalM: number,
): number {
  if (risePerPixelM === 0) return 0;
  const contourNumber = Math.round(elevationM / intervalM);
  const distancePx = Math.abs(elevationM - contourNumber * intervalM) / risePerPixelM;
  const isIndexLine = contourNumber % CONTOURS_PER_INDEX_LINE === 0;
  return isIndexLine ? 0.6 * (1.1 - distancePx) : 0.36 * (1 - distancePx);
}

/** Returns the light from the north-west, relative to level ground: negative in shade. */
function computeIllumination(
  { slopesX, slopesY, slopes }: Surface,
  index: number,
  cellsPerPixel: number,
): number {
  // Coarse samples flatten the slopes, so low zooms exaggerate them.
  const tilt = (1 + 0.15 * cellsPerPixel) * (0.7 * slopesX[index] + 0.6 * slopesY[index]);
  return (1 + tilt) / Math.sqrt(1 + slopes[index] * slopes[index]) - 1;
}
