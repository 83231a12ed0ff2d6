import type { SampleTrack } from './sampleTrack';
import sampleTracks from './sampleTracks.json';

interface SampleRoute {
  fileName: string;
  /** The track's name in the file. */
  title: string;
  /** What the sample is useful for, in a few words. */
  description: string;
  createGpx: () => string;
}

export const SAMPLE_ROUTES: SampleRoute[] = sampleTracks.map((track: SampleTrack) => ({
  fileName: `${track.title.toLowerCase().replaceAll(' ', '-')}.gpx`,
  title: track.title,
  description: track.description,
  createGpx: () => formatGpx(track),
}));

export const [LOOP_SAMPLE, OUT_AND_BACK_SAMPLE, NO_ELEVATION_SAMPLE, TREK_SAMPLE] = SAMPLE_ROUTES;

function formatGpx({ title, waypoints, lat, lon, ele }: SampleTrack): string {
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<gpx version="1.1" creator="Handrail" xmlns="http://www.topografix.com/GPX/1/1">',
    ...waypoints.map(
      (waypoint) =>
        `<wpt lat="${waypoint.lat}" lon="${waypoint.lon}">` +
        `${formatElevation(waypoint.ele)}<name>${waypoint.name}</name></wpt>`,
    ),
    `<trk><name>${title}</name><trkseg>`,
    ...lat.map(
      (_, index) =>
        `<trkpt lat="${lat[index]}" lon="${lon[index]}">${formatElevation(ele && ele[index])}</trkpt>`,
    ),
    '</trkseg></trk>',
    '</gpx>',
  ].join('\n');
}

function formatElevation(ele: number | null): string {
  return ele === null ? '' : `<ele>${ele}</ele>`;
}
