export const MAX_ROUTE_NAME_LENGTH = 80;

/**
 * Collapses whitespace, composes accents and cuts `text` to MAX_ROUTE_NAME_LENGTH code points.
 * An empty result is not a valid route name.
 */
export function normalizeRouteName(text: string): string {
  const codePoints = Array.from(text.replace(/\s+/g, ' ').trim().normalize());
  return codePoints.slice(0, MAX_ROUTE_NAME_LENGTH).join('').trimEnd();
}
