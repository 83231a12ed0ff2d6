import { type ColorName, DARK_COLORS, LIGHT_COLORS } from './tokens';

const TEXT_PAIRS: [ColorName, ColorName][] = [
  ['onSurface', 'background'],
  ['onSurface', 'surface'],
  ['onSurface', 'surfaceVariant'],
  ['onSurfaceVariant', 'background'],
  ['onSurfaceVariant', 'surface'],
  ['onSurfaceVariant', 'surfaceVariant'],
  ['onSurfaceVariant', 'contour'],
  ['onPrimary', 'primary'],
  ['onSuccessContainer', 'successContainer'],
  ['onWarningContainer', 'warningContainer'],
  ['onErrorContainer', 'errorContainer'],
  ['error', 'background'],
  ['error', 'surface'],
  ['onAlert', 'alert'],
  ['onWaypoint', 'waypoint'],
  ['onMapControl', 'mapControl'],
];

const GRAPHIC_PAIRS: [ColorName, ColorName][] = [
  ['outline', 'background'],
  ['outline', 'surface'],
  ['secondary', 'surface'],
  ['secondary', 'surfaceVariant'],
  ['onSecondary', 'secondary'],
  ['onSecondary', 'outline'],
  ['routeLine', 'routeOutline'],
  ['routeLine', 'surface'],
  ['routeCovered', 'routeOutline'],
  ['position', 'markerOutline'],
  ['onMapControlActive', 'mapControl'],
  ['compassNorth', 'mapControl'],
];

/** Relative luminance as defined by WCAG 2. */
function computeLuminance(hexColor: string) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrastRatio(foreground: string, background: string) {
  const luminances = [foreground, background].map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('%s theme', (_, colors) => {
  test.each(TEXT_PAIRS)('%s text on %s has a contrast of 4.5:1', (foreground, background) => {
    expect(computeContrastRatio(colors[foreground], colors[background])).toBeGreaterThan(4.5);
  });

  test.each(GRAPHIC_PAIRS)('%s graphics on %s have a contrast of 3:1', (foreground, background) => {
    expect(computeContrastRatio(colors[foreground], colors[background])).toBeGreaterThan(3);
  });
});
