import { z } from 'zod';

const pointSchema = z.tuple([z.number(), z.number()]);

const mapLineSchema = z.object({
  kind: z.enum(['brook', 'stream', 'river', 'lake', 'footpath', 'lane', 'road', 'building']),
  /** Control points for `smoothLine`. They run past the sheet's edge where the line crosses it. */
  points: z.array(pointSchema),
});

const landmarkSchema = z.object({
  kind: z.enum(['village', 'peak', 'lake', 'hut']),
  name: z.string(),
  point: pointSchema,
  /** Lowest zoom at which its label has room. */
  minZoom: z.int(),
});

export const mapFeaturesSchema = z.object({
  lines: z.array(mapLineSchema),
  landmarks: z.array(landmarkSchema),
});

export type MapLine = z.infer<typeof mapLineSchema>;
export type Landmark = z.infer<typeof landmarkSchema>;
export type MapFeatures = z.infer<typeof mapFeaturesSchema>;
