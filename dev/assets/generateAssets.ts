import { writeFile } from 'node:fs/promises';

import sharp from 'sharp';

import { createAlertSound, createSilentSound } from './alertSound';
import { createContourModule } from './contourTexture';
import {
  clipToCircle,
  createSvg,
  DAY_TERRACE_COLORS,
  drawMark,
  drawSilhouette,
  drawTerraces,
  NIGHT_TERRACE_COLORS,
  scaleAboutCenter,
} from './iconArtwork';
import { writeMapImages } from './mapImages';

/** Android shows the middle two thirds of an adaptive icon's layers, often as a circle. */
const ADAPTIVE_SCALE = 2 / 3;

/** Leaves the mark a margin inside a circle. */
const CIRCLE_MARK_SCALE = 0.84;

interface ImageAsset {
  name: string;
  content: string;
  sizePx?: number;
  /** The App Store refuses an icon that has an alpha channel. */
  isOpaque?: boolean;
}

const IMAGES: ImageAsset[] = [
  { name: 'icon', content: drawTerraces(DAY_TERRACE_COLORS) + drawMark(), isOpaque: true },
  { name: 'icon-dark', content: drawTerraces(NIGHT_TERRACE_COLORS) + drawMark(), isOpaque: true },
  { name: 'icon-tinted', content: drawSilhouette(), isOpaque: true },
  { name: 'adaptive-icon-background', content: drawTerraces(DAY_TERRACE_COLORS, ADAPTIVE_SCALE) },
  { name: 'adaptive-icon-foreground', content: fitAdaptiveIcon(drawMark()) },
  { name: 'adaptive-icon-monochrome', content: fitAdaptiveIcon(drawSilhouette()) },
  { name: 'notification-icon', content: scaleAboutCenter(1.36, drawSilhouette()), sizePx: 96 },
  { name: 'splash-light', content: drawSplash(DAY_TERRACE_COLORS) },
  { name: 'splash-dark', content: drawSplash(NIGHT_TERRACE_COLORS) },
];

function fitAdaptiveIcon(mark: string): string {
  return scaleAboutCenter(ADAPTIVE_SCALE * CIRCLE_MARK_SCALE, mark);
}

/** Draws a round badge that stays inside the circle to which Android crops a splash image. */
function drawSplash(terraceColors: string[]): string {
  const mark = scaleAboutCenter(CIRCLE_MARK_SCALE, drawMark());
  return scaleAboutCenter(0.8, clipToCircle(drawTerraces(terraceColors)) + mark);
}

async function generateAssets(): Promise<void> {
  for (const { name, content, sizePx = 1024, isOpaque = false } of IMAGES) {
    await sharp(Buffer.from(createSvg(sizePx, content)))
      .flatten(isOpaque)
      .png({ compressionLevel: 9 })
      .toFile(`assets/images/${name}.png`);
  }
  await writeFile('assets/sounds/off_route.wav', createAlertSound());
  await writeFile('assets/sounds/silence.wav', createSilentSound());
  await writeMapImages('assets/map');
  await writeFile('src/ui/contourPaths.ts', createContourModule());
}

void generateAssets();
