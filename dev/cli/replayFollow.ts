import { readFile } from 'node:fs/promises';

import { z } from 'zod';

import type { Fix } from '@core/follow/fix';
import type { FollowedRoute } from '@core/follow/session';
import { createFollowSession, reduceFollowSession } from '@core/follow/sessionReducer';
import { createRouteModel } from '@core/route/routeModel';
import { DEFAULT_SETTINGS } from '@core/settings/settings';
import { IMPORT_ERROR_MESSAGES } from '@features/import/importErrorMessages';

import { readGpxFile } from './readGpxFile';

const fixSchema = z.object({
  lat: z.number(),
  lon: z.number(),
  accuracyM: z.number(),
  time: z.number(),
});

async function readRoute(path: string): Promise<FollowedRoute> {
  const result = await readGpxFile(path);
  if (!result.ok) throw new Error(`${path}: ${IMPORT_ERROR_MESSAGES[result.code].title}`);
  const { summary, geometry } = result.value.draft;
  return createRouteModel({ ...summary, isReversed: false }, geometry);
}

async function readFixes(path: string): Promise<Fix[]> {
  const lines = (await readFile(path, 'utf8')).split('\n');
  return lines.flatMap((line, lineIndex) => {
    if (line.trim() === '') return [];
    try {
      return { ...fixSchema.parse(JSON.parse(line)), altM: null, headingDeg: null, speedMps: null };
    } catch (cause) {
      const message = 'expected a JSON object with numeric lat, lon, accuracyM and time';
      throw new Error(`${path}:${lineIndex + 1}: ${message}`, { cause });
    }
  });
}

/** Delivers each fix at its own `time`, and prints one JSON line for it. */
function replayFixes(route: FollowedRoute, fixes: Fix[]): void {
  const context = { ...DEFAULT_SETTINGS, route };
  let session = createFollowSession('replay', fixes.at(0)?.time ?? 0);
  for (const fix of fixes) {
    const transition = reduceFollowSession(
      session,
      { type: 'fixes', nowMs: fix.time, fixes: [fix] },
      context,
    );
    session = transition.session;
    const row = {
      state: session.state,
      distanceAlongM: session.matcher && Number(session.distanceAlongM.toFixed(1)),
      crossTrackM: session.lastUsableFix && Number(session.crossTrackM.toFixed(1)),
      isAlertRaised: transition.alerts.includes('offRoute'),
    };
    console.log(JSON.stringify(row));
  }
}

async function runReplay(paths: string[]): Promise<void> {
  if (paths.length !== 2) {
    console.error('Usage: npm run -s follow:replay -- ROUTE.gpx FIXES.jsonl');
    process.exitCode = 2;
    return;
  }
  try {
    replayFixes(await readRoute(paths[0]), await readFixes(paths[1]));
  } catch (error) {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  }
}

void runReplay(process.argv.slice(2));
