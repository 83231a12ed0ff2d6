/** Speeds of DIN 33466. */
const HORIZONTAL_M_PER_HOUR = 4000;
const ASCENT_M_PER_HOUR = 300;
const DESCENT_M_PER_HOUR = 500;

/** A longer walking time is not expected to be done in one day. */
export const MAX_DAY_WALK_MINUTES = 12 * 60;

/** Walking time of a typical trek stage. */
export const TREK_DAY_MINUTES = 7 * 60;

/** Totals of a route or a section of it. Ascent and descent are null without elevation. */
export interface SectionTotals {
  distanceM: number;
  ascentM: number | null;
  descentM: number | null;
}

/** DIN 33466, without breaks: the larger of the horizontal and vertical times plus half the other. */
export function computeWalkingTimeMinutes({ distanceM, ascentM, descentM }: SectionTotals): number {
  const horizontalHours = distanceM / HORIZONTAL_M_PER_HOUR;
  const verticalHours = (ascentM ?? 0) / ASCENT_M_PER_HOUR + (descentM ?? 0) / DESCENT_M_PER_HOUR;
  const hours =
    Math.max(horizontalHours, verticalHours) + Math.min(horizontalHours, verticalHours) / 2;
  return hours * 60;
}

export function countTrekDays(walkingTimeMinutes: number): number {
  return Math.round(walkingTimeMinutes / TREK_DAY_MINUTES);
}
