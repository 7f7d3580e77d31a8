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

/** Lenient, so that one malformed ride does not hide the others. `unitRideSchema` rejects it. */
export const unitRideListSchema = z.array(
  z.object({ id: z.string(), startedAt: instantSchema.catch(0) }),
);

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

const arraySchema = z.custom<unknown[]>(Array.isArray);
const rideArraysSchema = z.object({ route: arraySchema, events: arraySchema });
const oversizedClipEventSchema = z.object({
  clip: z.object({ sizeBytes: z.number().gt(MAX_CLIP_BYTES) }),
});

/** Tells a ride past the protocol's limits from a malformed one, without reading its route. */
export function exceedsRideLimits(json: unknown): boolean {
  const ride = rideArraysSchema.safeParse(json).data;
  return (
    ride !== undefined &&
    (ride.route.length > MAX_ROUTE_POINT_COUNT ||
      ride.events.length > MAX_EVENT_COUNT ||
      ride.events.some((event) => oversizedClipEventSchema.safeParse(event).success))
  );
}

export type UnitRideListEntry = z.infer<typeof unitRideListSchema>[number];
export type UnitClip = z.infer<typeof unitClipSchema>;
export type UnitEvent = z.infer<typeof unitEventSchema>;
export type UnitRide = z.infer<typeof unitRideSchema>;
