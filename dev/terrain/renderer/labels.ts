import { RADIANS_PER_DEGREE } from '@core/geo/angles';

import { CONTOURS_PER_INDEX_LINE, getContourIntervalM } from './relief';
import { convertPointToPixel, scatterPoints, type Viewport } from './viewport';
import { TILE_SIZE_PX } from '../../tileServer/tileRenderer';
import type { Landmark } from '../features';
import { type Grid, type Point, samplePoint, sampleSquare } from '../grid';
import { computeDistanceCells, unwrapPoint } from '../sheet';
import type { Terrain } from '../terrainFiles';

const MIN_CONTOUR_LABEL_ZOOM = 13;
const INK_COLOR = '#2B2A28';

/** Returns SVG for the names and symbols of the landmarks in and around `viewport`. */
export function drawLandmarks({ elevation, landmarks }: Terrain, viewport: Viewport): string {
  const { zoom, origin, cellsPerPixel } = viewport;
  const sizeCells = TILE_SIZE_PX * cellsPerPixel;
  const center: Point = [origin[0] + sizeCells / 2, origin[1] + sizeCells / 2];
  return landmarks
    .filter(
      ({ minZoom, point }) => zoom >= minZoom && computeDistanceCells(center, point) < sizeCells,
    )
    .map((landmark) => {
      const pixel = convertPointToPixel(viewport, unwrapPoint(landmark.point, center));
      return `<g transform="translate(${pixel.join(' ')})">${drawLandmark(landmark, elevation)}</g>`;
    })
    .join('');
}

function drawLandmark({ kind, name, point }: Landmark, elevation: Grid): string {
  switch (kind) {
    case 'village':
      return drawText(name, INK_COLOR, 'y="-18" font-size="12.5"');
    case 'lake':
      return drawText(name, '#1F6399', 'y="3" font-size="10" font-style="italic"');
    case 'hut':
      return `<path d="M-4 4v-5l4-4 4 4v5z" fill="#8C2F22" stroke="white"/>
        ${drawText(name, '#6E261C', 'y="16" font-size="10"')}`;
    case 'peak':
      return `<path d="M-4 3l4-7 4 7z" fill="${INK_COLOR}"/>
        ${drawText(name, INK_COLOR, 'y="15" font-size="10" font-style="italic"')}
        ${drawText(samplePoint(elevation, point).toFixed(0), INK_COLOR, 'y="26" font-size="9"')}`;
  }
}

/** Returns SVG for the heights written along index contours. */
export function drawContourLabels({ elevation, landmarks }: Terrain, viewport: Viewport): string {
  const { zoom, cellsPerPixel } = viewport;
  if (zoom < MIN_CONTOUR_LABEL_ZOOM) return '';
  const intervalM = CONTOURS_PER_INDEX_LINE * getContourIntervalM(zoom);

  const labels = scatterPoints(viewport, 128, 0.35).map((start) => {
    const levelM = intervalM * Math.round(samplePoint(elevation, start) / intervalM);
    const anchor = projectOntoContour(elevation, start, levelM);
    const measureDistancePx = (point: Point): number =>
      computeDistanceCells(anchor, point) / cellsPerPixel;
    const elevationM = samplePoint(elevation, anchor);
    const isOnContour = Math.abs(elevationM - levelM) < 1 && measureDistancePx(start) < 26;
    if (!isOnContour || landmarks.some(({ point }) => measureDistancePx(point) < 56)) return '';

    const [riseXM, riseYM] = computeGradient(elevation, anchor, 8 * cellsPerPixel);
    const angleDeg = Math.atan(-riseXM / riseYM) / RADIANS_PER_DEGREE;
    const transform = `translate(${convertPointToPixel(viewport, anchor).join(' ')}) rotate(${angleDeg})`;
    return drawText(String(levelM), '#85531F', `transform="${transform}" y="3" font-size="8.5"`);
  });
  return labels.join('');
}

/** Follows the fall line from `start` toward `levelM` by Newton's method, which may not converge. */
function projectOntoContour(elevation: Grid, start: Point, levelM: number): Point {
  let point = start;
  for (let iteration = 0; iteration < 4; iteration += 1) {
    const [riseXM, riseYM] = computeGradient(elevation, point, 0.1);
    const factor =
      (levelM - samplePoint(elevation, point)) / Math.max(riseXM ** 2 + riseYM ** 2, 1);
    point = [point[0] + riseXM * factor, point[1] + riseYM * factor];
  }
  return point;
}

/** Returns the rise in meters for each cell toward the east and the south. */
function computeGradient(elevation: Grid, [x, y]: Point, stepCells: number): number[] {
  const samplesM = sampleSquare(elevation, [x - stepCells, y - stepCells], stepCells, 3);
  const [, northM, , westM, , eastM, , southM] = samplesM;
  return [(eastM - westM) / (2 * stepCells), (southM - northM) / (2 * stepCells)];
}

/** Draws `text` centered, over a pale halo. */
function drawText(text: string, color: string, attributes: string): string {
  return `<text ${attributes} font-family="DejaVu Sans, Verdana, sans-serif" text-anchor="middle"
    fill="${color}" stroke="#FBFAF0" stroke-opacity="0.75" stroke-width="2.6"
    stroke-linejoin="round" paint-order="stroke">${text}</text>`;
}
