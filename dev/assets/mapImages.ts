import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import sharp, { type Sharp } from 'sharp';

import { ICON_PIXEL_RATIO } from '@map/overlays/layers';
import { type Colors, DARK_COLORS, LIGHT_COLORS } from '@ui/tokens';

const FONT_FILE =
  require.resolve('@expo-google-fonts/atkinson-hyperlegible-next/800ExtraBold/AtkinsonHyperlegibleNext_800ExtraBold.ttf');
const DIGIT_FONT_SIZE = 11.5;

const { mapControl, markerOutline, onMapControl, onWaypoint, position } = LIGHT_COLORS;

/** Rasterizes SVG `content` in a square of `size` dp whose center is the origin. */
function drawIcon(size: number, content: string, pixelRatio = ICON_PIXEL_RATIO): Sharp {
  const sizePx = size * pixelRatio;
  const viewBox = [-size / 2, -size / 2, size, size].join(' ');
  return sharp(
    Buffer.from(`<svg width="${sizePx}" height="${sizePx}" viewBox="${viewBox}">${content}</svg>`),
  );
}

function drawDigit(digit: number): Sharp {
  return sharp({
    text: {
      text: `<span foreground="${onWaypoint}">${digit}</span>`,
      font: `Atkinson Hyperlegible Next ExtraBold ${DIGIT_FONT_SIZE * ICON_PIXEL_RATIO}px`,
      fontfile: FONT_FILE,
      rgba: true,
    },
  });
}

/** Its border has the color of the route, so it does not read as a break in a thin line. */
function drawChevron({ routeLine, routeOutline }: Colors): Sharp {
  return drawIcon(
    14,
    `<g fill="none" stroke-linecap="round" stroke-linejoin="round">
      <path d="M-3 1.6 0-1.6 3 1.6" stroke="${routeLine}" stroke-width="5.4"/>
      <path d="M-3 1.6 0-1.6 3 1.6" stroke="${routeOutline}" stroke-width="1.9"/>
    </g>`,
  );
}

function drawStartMarker(): Sharp {
  return drawIcon(
    30,
    `<circle r="11.5" fill="${markerOutline}" stroke="${mapControl}" stroke-width="2.5"/>
    <path d="M-2.6-4.2 4.4 0-2.6 4.2Z" fill="${mapControl}" stroke="${mapControl}" stroke-width="1.6" stroke-linejoin="round"/>`,
  );
}

function drawFinishMarker(): Sharp {
  return drawIcon(
    30,
    `<circle r="13" fill="${mapControl}" stroke="${markerOutline}" stroke-width="2"/>
    <path d="M-5.5 7.5V-6h12v9h-12" fill="none" stroke="${onMapControl}" stroke-width="1.3" stroke-linecap="round" stroke-linejoin="round"/>
    <path d="M-5.5-4.5h12M-2.5-1.5h9M-5.5 1.5h12" stroke="${onMapControl}" stroke-width="3" stroke-dasharray="3"/>`,
  );
}

function drawHeadingCone(): Sharp {
  return drawIcon(
    112,
    `<radialGradient id="fade" cx="0" cy="0" r="56" gradientUnits="userSpaceOnUse">
      <stop offset="0.15" stop-color="${position}" stop-opacity="0.85"/>
      <stop offset="0.65" stop-color="${position}" stop-opacity="0.45"/>
      <stop offset="1" stop-color="${position}" stop-opacity="0"/>
    </radialGradient>
    <path d="M-5 0-26-49.6A56 56 0 0 1 26-49.6L5 0Z" fill="url(#fade)"/>`,
  );
}

/** A pattern cannot be scaled, so it has one pixel per dp. It is translucent to suit both themes. */
function drawHatch(): Sharp {
  const content = `<path d="M-16 16 16-16M-16 0 0-16M0 16 16 0" stroke="${LIGHT_COLORS.outline}" stroke-opacity="0.16" stroke-width="1.5"/>`;
  return drawIcon(16, content, 1);
}

/** Writes the images that src/map/mapImages.ts imports. */
export async function writeMapImages(outputDirectory: string): Promise<void> {
  const imagesByName: Record<string, Sharp> = {
    chevron_dark: drawChevron(DARK_COLORS),
    chevron_light: drawChevron(LIGHT_COLORS),
    finish: drawFinishMarker(),
    hatch: drawHatch(),
    heading_cone: drawHeadingCone(),
    start: drawStartMarker(),
  };
  for (let digit = 0; digit <= 9; digit += 1) imagesByName[`digit_${digit}`] = drawDigit(digit);

  await mkdir(outputDirectory, { recursive: true });
  for (const [name, image] of Object.entries(imagesByName)) {
    await image.png().toFile(path.join(outputDirectory, `${name}.png`));
  }
}
