import { interpolate } from '../math';
import type { ChartScale } from './chartScale';
import { computeGrade, type ElevationProfile, getElevationM } from '../route/elevationProfile';
import { classifyGrade, type GradeClass } from '../route/gradeClass';
import type { DistanceRange } from '../route/types';

/** Narrower color bands read as stripes rather than as slopes. */
const PREFERRED_BAND_WIDTH = 5;

/** A longer band would average a trek's climbs away. */
const MAX_BAND_LENGTH_M = 1000;

/** Takes precedence over `MAX_BAND_LENGTH_M`, which bounds the number of bands. */
const MIN_BAND_WIDTH = 2;

/** SVG path data of a profile. Its size depends on the plot's width alone. */
export interface ProfileDrawing {
  linePath: string;
  /** The `low` path is the whole area and the others are drawn over it, which leaves no seams. */
  areaPaths: Record<GradeClass, string>;
}

interface GradeBand extends DistanceRange {
  gradeClass: GradeClass;
}

export function createProfileDrawing(profile: ElevationProfile, scale: ChartScale): ProfileDrawing {
  const wholeRange = { startM: 0, endM: profile.distanceM };
  const bands = createGradeBands(profile, scale);
  const joinBandPaths = (gradeClass: GradeClass): string =>
    bands
      .filter((band) => band.gradeClass === gradeClass)
      .map((band) => createAreaPath(profile, scale, band))
      .join('');
  return {
    linePath: createLinePath(profile, scale, wholeRange),
    areaPaths: {
      low: createAreaPath(profile, scale, wholeRange),
      medium: joinBandPaths('medium'),
      high: joinBandPaths('high'),
    },
  };
}

/** Returns the grade over the width of one color band, so that a readout agrees with the colors. */
export function computeChartGrade(
  profile: ElevationProfile,
  scale: ChartScale,
  distanceAlongM: number,
): number {
  return computeGrade(profile, distanceAlongM, computeBandLengthM(scale));
}

function computeBandLengthM({ getDistanceM }: ChartScale): number {
  const preferredLengthM = Math.min(getDistanceM(PREFERRED_BAND_WIDTH), MAX_BAND_LENGTH_M);
  return Math.max(preferredLengthM, getDistanceM(MIN_BAND_WIDTH));
}

/** Returns consecutive bands that cover the route, each of another class than its neighbors. */
function createGradeBands(profile: ElevationProfile, scale: ChartScale): GradeBand[] {
  const sliceCount = Math.round(profile.distanceM / computeBandLengthM(scale));
  const sliceLengthM = profile.distanceM / sliceCount;
  const bands: GradeBand[] = [];
  for (let index = 0; index < sliceCount; index += 1) {
    const startM = index * sliceLengthM;
    const endM = startM + sliceLengthM;
    const gradeClass = classifyGrade(computeChartGrade(profile, scale, (startM + endM) / 2));
    if (index > 0 && bands[bands.length - 1].gradeClass === gradeClass) {
      bands[bands.length - 1].endM = endM;
    } else {
      bands.push({ startM, endM, gradeClass });
    }
  }
  return bands;
}

/** Returns a polyline with about one vertex for each unit of width. */
function createLinePath(
  profile: ElevationProfile,
  { getX, getY }: ChartScale,
  { startM, endM }: DistanceRange,
): string {
  const segmentCount = Math.max(1, Math.round(getX(endM) - getX(startM)));
  const vertices = Array.from({ length: segmentCount + 1 }, (_, index) => {
    const distanceM = interpolate(startM, endM, index / segmentCount);
    return `${roundCoordinate(getX(distanceM))} ${roundCoordinate(getY(getElevationM(profile, distanceM)))}`;
  });
  return `M${vertices.join('L')}`;
}

function createAreaPath(
  profile: ElevationProfile,
  scale: ChartScale,
  range: DistanceRange,
): string {
  const startX = roundCoordinate(scale.getX(range.startM));
  return `${createLinePath(profile, scale, range)}V${scale.height}H${startX}Z`;
}

function roundCoordinate(coordinate: number): number {
  return Math.round(coordinate * 10) / 10;
}
