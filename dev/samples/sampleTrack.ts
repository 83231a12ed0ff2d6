import type { Waypoint } from '@core/route/types';

/** A sample as `npm run generate:terrain` stores it in sampleTracks.json. */
export interface SampleTrack {
  title: string;
  description: string;
  waypoints: Waypoint[];
  lat: number[];
  lon: number[];
  ele: number[] | null;
}
