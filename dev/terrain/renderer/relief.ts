import { clamp } from '@core/math';

import { sampleSurface, type SurfaceSample } from './surface';
import type { Viewport } from './viewport';
import { TILE_SIZE_PX } from '../../tileServer/tileRenderer';
import type { Grid } from '../grid';
import { CELL_SIZE_M } from '../sheet';

type Color = [red: number, green: number, blue: number];

const VALLEY_COLOR: Color = [243, 245, 222];
const PASTURE_COLOR: Color = [250, 242, 214];
const ROCK_COLOR: Color = [243, 240, 236];
const WOOD_COLOR: Color = [196, 222, 156];
const WOOD_EDGE_COLOR: Color = [128, 168, 96];
const SUNLIGHT_COLOR: Color = [255, 254, 226];
const SHADOW_COLOR: Color = [46, 66, 72];
const CONTOUR_COLOR: Color = [150, 98, 42];

export const MIN_CONTOUR_ZOOM = 11;

/** Every fifth contour is an index line: heavier, and labeled. */
export const CONTOURS_PER_INDEX_LINE = 5;

export function getContourIntervalM(zoom: number): number {
  const intervalsM = [200, 100, 50, 20, 20, 10];
  return intervalsM[clamp(zoom - MIN_CONTOUR_ZOOM, 0, intervalsM.length - 1)];
}

/** Returns the RGB pixels of the land cover, the shaded relief and the contour lines. */
export function renderRelief(elevation: Grid, viewport: Viewport): Uint8ClampedArray {
  const { zoom, origin, cellsPerPixel } = viewport;
  const metersPerPixel = cellsPerPixel * CELL_SIZE_M;
  const intervalM = getContourIntervalM(zoom);
  const getSample = sampleSurface(
    elevation,
    [origin[0] + cellsPerPixel / 2, origin[1] + cellsPerPixel / 2],
    cellsPerPixel,
    TILE_SIZE_PX,
  );
  const pixels = new Uint8ClampedArray(3 * TILE_SIZE_PX ** 2);
  const color = new Float64Array(3);
  for (let row = 0; row < TILE_SIZE_PX; row += 1) {
    for (let column = 0; column < TILE_SIZE_PX; column += 1) {
      const sample = getSample(column, row);
      paintLandCover(color, sample, cellsPerPixel);
      if (zoom >= MIN_CONTOUR_ZOOM) paintContour(color, sample, intervalM, metersPerPixel);
      paintShading(color, sample, cellsPerPixel);
      const offset = 3 * (row * TILE_SIZE_PX + column);
      for (let channel = 0; channel < 3; channel += 1) pixels[offset + channel] = color[channel];
    }
  }
  return pixels;
}

function blendColor(color: Float64Array, overlay: Color, opacity: number): void {
  if (opacity <= 0) return;
  const weight = Math.min(opacity, 1);
  color[0] += (overlay[0] - color[0]) * weight;
  color[1] += (overlay[1] - color[1]) * weight;
  color[2] += (overlay[2] - color[2]) * weight;
}

function paintLandCover(color: Float64Array, sample: SurfaceSample, cellsPerPixel: number): void {
  blendColor(color, VALLEY_COLOR, 1);
  blendColor(color, PASTURE_COLOR, (sample.elevationM - 1300) / 500);
  blendColor(color, ROCK_COLOR, 0.5 + 2 * sample.rockScore);
  // `woodScore` changes by about 0.12 for each cell, which estimates the distance to the edge.
  const woodDepthPx = sample.woodScore / (0.12 * cellsPerPixel);
  blendColor(color, WOOD_COLOR, 0.5 + woodDepthPx);
  blendColor(color, WOOD_EDGE_COLOR, 0.3 - 0.2 * Math.abs(woodDepthPx));
}

/** Antialiases by the distance to the nearest contour: its height difference over the slope. */
function paintContour(
  color: Float64Array,
  { elevationM, slope }: SurfaceSample,
  intervalM: number,
  metersPerPixel: number,
): void {
  if (slope < 0.002) return;
  const contourNumber = Math.round(elevationM / intervalM);
  const distancePx = Math.abs(elevationM - contourNumber * intervalM) / (slope * metersPerPixel);
  const isIndexLine = contourNumber % CONTOURS_PER_INDEX_LINE === 0;
  blendColor(
    color,
    CONTOUR_COLOR,
    isIndexLine ? 0.6 * (1.1 - distancePx) : 0.36 * (1 - distancePx),
  );
}

/** Lights the surface from the north-west, as maps do. */
function paintShading(color: Float64Array, sample: SurfaceSample, cellsPerPixel: number): void {
  const { slopeX, slopeY, slope } = sample;
  // Coarse samples flatten the slopes, so low zooms exaggerate them.
  const exaggeration = 1 + 0.15 * cellsPerPixel;
  const illumination =
    (1 + exaggeration * (0.7 * slopeX + 0.6 * slopeY)) / Math.sqrt(1 + slope * slope) - 1;
  blendColor(color, SUNLIGHT_COLOR, 0.9 * illumination);
  blendColor(color, SHADOW_COLOR, -0.55 * illumination);
}
