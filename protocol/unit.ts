import { z } from 'zod';

export const MAX_ROUTE_POINT_COUNT = 100_000;
export const MAX_EVENT_COUNT = 5_000;
export const MAX_JSON_RESPONSE_BYTES = 16 * 1024 * 1024;
export const MAX_CLIP_BYTES = 200 * 1024 * 1024;

const idSchema = z.string().min(1).max(64);
const instantSchema = z.number().min(0).max(8.64e15);
const latitudeSchema = z.number().min(-90).max(90);
const longitudeSchema = z.number().min(-180).max(180);

export const unitIdentitySchema = z.object({ serialNumber: z.string().min(1) });

export const unitRideListSchema = z.array(z.object({ id: idSchema, startedAt: instantSchema }));

const unitClipSchema = z.object({
  id: idSchema,
  sizeBytes: z.int().positive().max(MAX_CLIP_BYTES),
  durationS: z.number().nonnegative(),
  eventOffsetS: z.number().nonnegative(),
  sha256: z.hash('sha256').toLowerCase(),
});

const unitEventSchema = z.object({
  id: idSchema,
  type: z.enum(['overtake', 'fall']),
  at: instantSchema,
  lat: latitudeSchema.nullable(),
  lon: longitudeSchema.nullable(),
  gapCm: z.int().nonnegative().nullable(),
  speedKmh: z.number().nonnegative().nullable(),
  clip: unitClipSchema.nullable(),
});

export const unitRideSchema = z.object({
  id: idSchema,
  startedAt: instantSchema,
  endedAt: instantSchema,
  route: z
    .array(z.object({ lat: latitudeSchema, lon: longitudeSchema, t: instantSchema }))
    .max(MAX_ROUTE_POINT_COUNT),
  events: z.array(unitEventSchema).max(MAX_EVENT_COUNT),
});

export type UnitRideListEntry = z.infer<typeof unitRideListSchema>[number];
export type UnitClip = z.infer<typeof unitClipSchema>;
export type UnitEvent = z.infer<typeof unitEventSchema>;
export type UnitRide = z.infer<typeof unitRideSchema>;
