import type { GpxTrack } from './types';

export function countTrackPoints(tracks: GpxTrack[]): number {
  return tracks.reduce((sum, track) => sum + track.lat.length, 0);
}
