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
const CONTOUR_INTERVALS_M = [100, 50, 40, 20, 20, 10];

/** Every fifth contour is an index line: heavier, and labeled. */
export const CONTOURS_PER_INDEX_LINE = 5;

export function getContourIntervalM(zoom: number): number {
  return CONTOUR_INTERVALS_M[clamp(zoom - MIN_CONTOUR_ZOOM, 0, CONTOUR_INTERVALS_M.length - 1)];
}

/** Returns the RGB pixels of the land cover, the contour lines and the shaded relief. */
export function renderRelief(surface: Surface, { zoom, cellsPerPixel }: Viewport): Uint8Array {
  const colors = new Float32Array(3 * surface.elevationsM.length);
  paintLandCover(colors, surface, cellsPerPixel);
  if (zoom >= MIN_CONTOUR_ZOOM) {
    paintContours(colors, surface, cellsPerPixel * CELL_SIZE_M, getContourIntervalM(zoom));
  }
  paintShading(colors, surface, cellsPerPixel);
  return extractTilePixels(colors);
}

function blendColor(colors: Float32Array, index: number, overlay: number[], opacity: number): void {
  if (opacity <= 0) return;
  const weight = opacity < 1 ? opacity : 1;
  const offset = 3 * index;
  colors[offset] += (overlay[0] - colors[offset]) * weight;
  colors[offset + 1] += (overlay[1] - colors[offset + 1]) * weight;
  colors[offset + 2] += (overlay[2] - colors[offset + 2]) * weight;
}

function paintLandCover(colors: Float32Array, surface: Surface, cellsPerPixel: number): void {
  const { elevationsM, rockScores, woodScores } = surface;
  // A wood score changes by about 0.25 across a cell, so this makes the edge about a pixel wide.
  const edgeSharpness = 1 / (0.25 * cellsPerPixel);
  for (let index = 0; index < elevationsM.length; index += 1) {
    blendColor(colors, index, VALLEY_COLOR, 1);
    blendColor(colors, index, PASTURE_COLOR, (elevationsM[index] - 1300) / 500);
    blendColor(colors, index, ROCK_COLOR, 0.5 + 2 * rockScores[index]);
    blendColor(colors, index, WOOD_COLOR, 0.5 + edgeSharpness * woodScores[index]);
  }
}

/** Antialiases by the distance to the nearest contour: the height difference over the slope. */
function paintContours(
  colors: Float32Array,
  { elevationsM, slopes }: Surface,
  metersPerPixel: number,
  intervalM: number,
): void {
  for (let index = 0; index < elevationsM.length; index += 1) {
    if (slopes[index] === 0) continue;
    const contourNumber = Math.round(elevationsM[index] / intervalM);
    const differenceM = Math.abs(elevationsM[index] - contourNumber * intervalM);
    const distancePx = differenceM / (slopes[index] * metersPerPixel);
    const isIndexLine = contourNumber % CONTOURS_PER_INDEX_LINE === 0;
    const opacity = isIndexLine ? 0.6 * (1.1 - distancePx) : 0.36 * (1 - distancePx);
    blendColor(colors, index, CONTOUR_COLOR, opacity);
  }
}

/** Lights the surface from the north-west, and leaves level ground unchanged. */
function paintShading(colors: Float32Array, surface: Surface, cellsPerPixel: number): void {
  const { slopesX, slopesY, slopes } = surface;
  // Coarse samples flatten the slopes, so low zooms exaggerate them.
  const exaggeration = 1 + 0.15 * cellsPerPixel;
  for (let index = 0; index < slopes.length; index += 1) {
    const tilt = exaggeration * (0.7 * slopesX[index] + 0.6 * slopesY[index]);
    const illumination = (1 + tilt) / Math.sqrt(1 + slopes[index] * slopes[index]) - 1;
    blendColor(colors, index, SUNLIGHT_COLOR, 0.9 * illumination);
    blendColor(colors, index, SHADOW_COLOR, -0.55 * illumination);
  }
}

/** Drops the margin of the surface, and rounds to `CHANNEL_STEP`. */
function extractTilePixels(colors: Float32Array): Uint8Array {
  const rowLength = 3 * TILE_SIZE_PX;
  const pixels = new Uint8Array(rowLength * TILE_SIZE_PX);
  for (let row = 0; row < TILE_SIZE_PX; row += 1) {
    const rowStart = 3 * getSurfaceIndex(0, row);
    for (let offset = 0; offset < rowLength; offset += 1) {
      const stepCount = Math.floor(colors[rowStart + offset] / CHANNEL_STEP + 0.5);
      pixels[row * rowLength + offset] = stepCount * CHANNEL_STEP;
    }
  }
  return pixels;
}
