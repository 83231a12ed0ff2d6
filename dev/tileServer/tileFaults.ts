import { z } from 'zod';

/** Control endpoint: GET returns the current `TileFaults`, and POST merges a JSON patch into them. */
export const FAULTS_PATH = '/faults';

const tileFaultsSchema = z.strictObject({
  /** Wait before each tile response. */
  delayMs: z.int32().nonnegative(),
  /**
   * - `tooManyRequests`, `serverError`, `notFound`: status 429, 500 or 404.
   * - `notFoundOnce`: status 404 for the first request of each tile, then the tile.
   * - `blank`: status 200 with a single-color PNG of about 100 bytes.
   * - `html`: status 200 with the login page of a captive portal.
   */
  failure: z.enum([
    'none',
    'tooManyRequests',
    'serverError',
    'notFound',
    'notFoundOnce',
    'blank',
    'html',
  ]),
  /** `failure` applies to tiles of this zoom and deeper. */
  minZoom: z.int().nonnegative(),
});

export const tileFaultsPatchSchema = tileFaultsSchema.partial();

export type TileFaults = z.infer<typeof tileFaultsSchema>;

export const NO_FAULTS: TileFaults = { delayMs: 0, failure: 'none', minZoom: 0 };
