import Flatbush from 'flatbush';

import type { Viewport } from './viewport';
import { TILE_SIZE_PX } from '../../tileServer/tileRenderer';
import type { MapLine } from '../features';
import type { Point } from '../grid';
import { SHEET_SIZE_CELLS } from '../sheet';
import { smoothLine } from '../smoothLine';

interface LineStyle {
  kind: MapLine['kind'];
  minZoom: number;
  /** Stroke width at zoom 15. */
  widthPx: number;
  /** Factor by which the width grows with each zoom level. */
  growth: number;
  color: string;
  /** Lengths of dash and gap, in stroke widths. */
  dashes?: number[];
  fill?: string;
}

const WATER_COLOR = '#4A94C8';

/** In drawing order. */
const LINE_STYLES: LineStyle[] = [
  { kind: 'brook', minZoom: 12, widthPx: 1.1, growth: 1.35, color: WATER_COLOR },
  { kind: 'stream', minZoom: 10, widthPx: 1.9, growth: 1.3, color: WATER_COLOR },
  { kind: 'river', minZoom: 0, widthPx: 4.2, growth: 1.3, color: WATER_COLOR },
  { kind: 'lake', minZoom: 0, widthPx: 1.1, growth: 1.15, color: WATER_COLOR, fill: '#ABD6EE' },
  { kind: 'river', minZoom: 14, widthPx: 2.3, growth: 1.42, color: '#ABD6EE' },
  {
    kind: 'footpath',
    minZoom: 12,
    widthPx: 1.25,
    growth: 1.25,
    color: '#4B4138',
    dashes: [4, 2.4],
  },
  { kind: 'building', minZoom: 12, widthPx: 3.8, growth: 1.7, color: '#625B56' },
  { kind: 'lane', minZoom: 13, widthPx: 3.6, growth: 1.4, color: '#6F6A64' },
  { kind: 'road', minZoom: 10, widthPx: 5.6, growth: 1.25, color: '#7A6A52' },
  { kind: 'lane', minZoom: 13, widthPx: 2.2, growth: 1.5, color: '#FFFFFF' },
  { kind: 'road', minZoom: 10, widthPx: 3.9, growth: 1.29, color: '#FCEBA4' },
];

/** A line near the edge of the sheet also shows in the neighboring repetitions. */
const SHEET_OFFSETS = [-SHEET_SIZE_CELLS, 0, SHEET_SIZE_CELLS].flatMap((x, _, offsets) =>
  offsets.map((y): Point => [x, y]),
);

interface Layer {
  style: LineStyle;
  lines: MapLine[];
  /** Bounding boxes of `lines`, in cells. */
  spatialIndex: Flatbush;
  /** SVG path data of `lines`, filled in on first use. */
  pathData: (string | undefined)[];
}

/** Returns a function that draws those of `lines` that cross a viewport, as SVG. */
export function createLineRenderer(lines: MapLine[]): (viewport: Viewport) => string {
  const layers = LINE_STYLES.map((style) => createLayer(style, lines));
  return (viewport) =>
    layers
      .flatMap((layer) => SHEET_OFFSETS.map((offset) => drawLayer(layer, viewport, offset)))
      .join('');
}

function createLayer(style: LineStyle, allLines: MapLine[]): Layer {
  const lines = allLines.filter(({ kind }) => kind === style.kind);
  const spatialIndex = new Flatbush(lines.length);
  for (const { points } of lines) {
    const xValues = points.map(([x]) => x);
    const yValues = points.map(([, y]) => y);
    spatialIndex.add(
      Math.min(...xValues),
      Math.min(...yValues),
      Math.max(...xValues),
      Math.max(...yValues),
    );
  }
  spatialIndex.finish();
  return { style, lines, spatialIndex, pathData: [] };
}

function formatPathData({ kind, points }: MapLine): string {
  const drawnPoints = kind === 'building' ? points : smoothLine(points);
  return `M${drawnPoints.map(([x, y]) => `${x.toFixed(3)} ${y.toFixed(3)}`).join(' ')}`;
}

function drawLayer(
  { style, lines, spatialIndex, pathData }: Layer,
  { zoom, origin, cellsPerPixel }: Viewport,
  sheetOffset: Point,
): string {
  if (zoom < style.minZoom) return '';
  const [left, top] = [origin[0] + sheetOffset[0], origin[1] + sheetOffset[1]];
  const marginCells = 1 + 8 * cellsPerPixel;
  const extentCells = TILE_SIZE_PX * cellsPerPixel + marginCells;
  const paths = spatialIndex
    .search(left - marginCells, top - marginCells, left + extentCells, top + extentCells)
    .map((index) => (pathData[index] ??= formatPathData(lines[index])));
  if (paths.length === 0) return '';

  const widthCells = style.widthPx * style.growth ** (Math.max(zoom, 9) - 15) * cellsPerPixel;
  const dashArray = style.dashes?.map((length) => length * widthCells).join(' ') ?? 'none';
  return `<path transform="scale(${1 / cellsPerPixel}) translate(${-left} ${-top})"
    d="${paths.join('')}"
    fill="${style.fill ?? 'none'}" stroke="${style.color}" stroke-width="${widthCells}"
    stroke-dasharray="${dashArray}" stroke-linejoin="round"/>`;
}
