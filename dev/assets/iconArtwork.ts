import { createNoise2D } from 'simplex-noise';

import { LIGHT_COLORS } from '@ui/tokens';

import { traceContourLines } from './contourLines';
import { createSeededRandom } from '../terrain/random';

/** Side of the square in which all artwork is drawn. */
const CANVAS_SIZE = 1024;
const CENTER = CANVAS_SIZE / 2;

/** The mark is a route in the shape of an "h", with a summit for its arch and a hiker at its end. */
const MARK_PATH = 'M292 236V776M292 660L516 424Q548 390 572 430L746 736';
const DOT_CENTER = 'cx="746" cy="736"';

/** From the lowest terrace to the highest. */
export const DAY_TERRACE_COLORS = [
  '#1E2B1F',
  '#263723',
  '#304528',
  '#3D552D',
  '#4D6733',
  '#627D3E',
  '#7C954F',
];
export const NIGHT_TERRACE_COLORS = [
  '#1C2228',
  '#21282F',
  '#272F37',
  '#2D3740',
  '#35404B',
  '#3E4B57',
  '#4A5866',
];

export function createSvg(sizePx: number, content: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}"
    viewBox="0 0 ${CANVAS_SIZE} ${CANVAS_SIZE}">
    <filter id="shadow" x="-30%" y="-30%" width="160%" height="160%" color-interpolation-filters="sRGB">
      <feDropShadow dx="0" dy="9" stdDeviation="11" flood-opacity="0.32"/>
    </filter>
    ${content}
  </svg>`;
}

export function scaleAboutCenter(scale: number, content: string): string {
  const offset = CENTER * (1 - scale);
  return `<g transform="translate(${offset} ${offset}) scale(${scale})">${content}</g>`;
}

export function clipToCircle(content: string): string {
  return `<clipPath id="circle"><circle cx="${CENTER}" cy="${CENTER}" r="${CENTER}"/></clipPath>
    <g clip-path="url(#circle)">${content}</g>`;
}

/** Fills the canvas with a hill seen from above, as stacked contour layers. */
export function drawTerraces([groundColor, ...layerColors]: string[], scale = 1): string {
  const getNoise = createNoise2D(createSeededRandom(7));
  const getHeight = (canvasX: number, canvasY: number): number => {
    const [x, y] = [(canvasX - CENTER) / scale, (canvasY - CENTER) / scale];
    return -Math.hypot(x - 225, 1.15 * (y + 235)) * (1 + 0.13 * getNoise(x / 560, y / 560));
  };
  const layers = layerColors.map((color, index) => {
    const path = traceContourLines({
      width: CANVAS_SIZE,
      height: CANVAS_SIZE,
      cellSize: 16,
      levels: [158 * index - 900],
      getValue: getHeight,
    });
    return `<path d="${path}" fill="${color}" filter="url(#shadow)"/>`;
  });
  return `<rect width="${CANVAS_SIZE}" height="${CANVAS_SIZE}" fill="${groundColor}"/>${layers.join('')}`;
}

export function drawMark(): string {
  const { surface, routeLine, position } = LIGHT_COLORS;
  return `<g filter="url(#shadow)">${strokeMark(surface, 136)}${strokeMark(routeLine, 86)}</g>
    <circle ${DOT_CENTER} r="108" fill="${surface}" filter="url(#shadow)"/>
    <circle ${DOT_CENTER} r="76" fill="${position}"/>`;
}

/** Draws the mark in white, for the icons that the system tints. */
export function drawSilhouette(): string {
  return `<mask id="gap" maskUnits="userSpaceOnUse">
      <rect width="${CANVAS_SIZE}" height="${CANVAS_SIZE}" fill="white"/><circle ${DOT_CENTER} r="134"/>
    </mask>
    <g mask="url(#gap)">${strokeMark('white', 112)}</g>
    <circle ${DOT_CENTER} r="96" fill="white"/>`;
}

function strokeMark(color: string, width: number): string {
  return `<path d="${MARK_PATH}" fill="none" stroke="${color}" stroke-width="${width}"
    stroke-linecap="round" stroke-linejoin="round"/>`;
}
