import type { RouteDraft } from '@core/route/draft/routeDraft';
import { createRouteModel } from '@core/route/routeModel';
import { computeWalkingTimeMinutes } from '@core/route/walkingTime';
import { createAreaPlanner, DEFAULT_SELECTION } from '@core/tiles/areaPlanner';
import { IMPORT_ERROR_MESSAGES } from '@features/import/importErrorMessages';

import { readGpxFile } from './readGpxFile';

function summarizeDraft({ summary, geometry }: RouteDraft): object {
  const model = createRouteModel({ ...summary, isReversed: false }, geometry);
  const planner = createAreaPlanner(geometry.points, summary.bbox);
  return {
    name: summary.name,
    pointCount: summary.pointCount,
    distanceM: summary.distanceM,
    ascentM: summary.ascentM,
    descentM: summary.descentM,
    minEleM: summary.minEleM,
    maxEleM: summary.maxEleM,
    waypointCount: geometry.waypoints.length,
    boundingBoxTileCount: planner.countSelectedTiles(DEFAULT_SELECTION),
    routeBufferTileCount: planner.countSelectedTiles({ ...DEFAULT_SELECTION, shape: 'corridor' }),
    walkingTimeMinutes: computeWalkingTimeMinutes(model),
    climbs: model.climbs,
  };
}

function roundNumber(_key: string, value: unknown): unknown {
  return typeof value === 'number' ? Math.round(value * 10) / 10 : value;
}

/** Prints one JSON line for each path. Exits with 1 when any file is refused. */
async function summarizeFiles(paths: string[]): Promise<void> {
  if (paths.length === 0) {
    console.error('Usage: npm run -s gpx:summarize -- FILE...');
    process.exitCode = 2;
  }
  for (const path of paths) {
    const result = await readGpxFile(path);
    if (result.ok) {
      const { gpxFile, draft } = result.value;
      console.log(JSON.stringify(summarizeDraft(draft), roundNumber));
      if (gpxFile.skippedPointCount > 0) {
        console.error(
          `${path}: points skipped for invalid coordinates: ${gpxFile.skippedPointCount}`,
        );
      }
    } else {
      const { title, explanation } = IMPORT_ERROR_MESSAGES[result.code];
      console.log(JSON.stringify({ error: title }));
      console.error(`${path}: ${explanation}`);
      process.exitCode = 1;
    }
  }
}

void summarizeFiles(process.argv.slice(2));
