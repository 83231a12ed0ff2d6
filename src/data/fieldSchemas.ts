import { z } from 'zod';

import type { ThumbnailPoint } from '@core/route/types';

export const boundingBoxSchema = z.tuple([z.number(), z.number(), z.number(), z.number()]);

/** A tuple schema for each vertex would dominate the launch time with hundreds of records. */
export const thumbnailSchema = z.custom<ThumbnailPoint[]>(
  (value) => Array.isArray(value) && value.every(isThumbnailPoint),
);

function isThumbnailPoint(point: unknown): boolean {
  return Array.isArray(point) && typeof point[0] === 'number' && typeof point[1] === 'number';
}
