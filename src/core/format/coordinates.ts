import { padToTwoDigits } from './numbers';
import type { LatLon } from '../geo/types';

/** The fifth decimal of a degree is about 1 m. */
const DECIMAL_COUNT = 5;

const TENTHS_PER_MINUTE = 600;
const TENTHS_PER_DEGREE = 60 * TENTHS_PER_MINUTE;

interface CoordinateTexts {
  lat: string;
  lon: string;
}

/** Uses hemisphere letters, since a minus sign is easily lost when read aloud: "46.54712° N". */
export function formatDecimalDegrees(position: LatLon): CoordinateTexts {
  return formatWithHemispheres(position, (angleDeg) => `${angleDeg.toFixed(DECIMAL_COUNT)}°`);
}

/** For example "46° 32′ 49.6″ N". */
export function formatDegreesMinutesSeconds(position: LatLon): CoordinateTexts {
  return formatWithHemispheres(position, (angleDeg) => {
    // Rounding before splitting carries 59.96″ into the minutes instead of printing 60.0″.
    const tenthCount = Math.round(angleDeg * TENTHS_PER_DEGREE);
    const degrees = Math.floor(tenthCount / TENTHS_PER_DEGREE);
    const minutes = Math.floor((tenthCount % TENTHS_PER_DEGREE) / TENTHS_PER_MINUTE);
    const seconds = (tenthCount % TENTHS_PER_MINUTE) / 10;
    return `${degrees}° ${padToTwoDigits(minutes)}′ ${seconds.toFixed(1).padStart(4, '0')}″`;
  });
}

/** The form that map apps accept in a search box: "-36.73100, 146.96012". */
export function formatSignedDegrees({ lat, lon }: LatLon): string {
  return `${lat.toFixed(DECIMAL_COUNT)}, ${lon.toFixed(DECIMAL_COUNT)}`;
}

function formatWithHemispheres(
  { lat, lon }: LatLon,
  formatAngle: (angleDeg: number) => string,
): CoordinateTexts {
  return {
    lat: `${formatAngle(Math.abs(lat))} ${lat < 0 ? 'S' : 'N'}`,
    lon: `${formatAngle(Math.abs(lon))} ${lon < 0 ? 'W' : 'E'}`,
  };
}
