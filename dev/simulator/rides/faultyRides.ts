import { MAX_ROUTE_POINT_COUNT, type UnitRide } from '../../../protocol/unit';

/** The route's latitudes are out of range. */
export function toMalformedRide(ride: UnitRide): UnitRide {
  return { ...ride, route: ride.route.map((point) => ({ ...point, lat: 999 })) };
}

/** The route has one point more than the protocol allows. */
export function toOversizedRide(ride: UnitRide): UnitRide {
  const route = Array.from({ length: MAX_ROUTE_POINT_COUNT + 1 }, (_, index) => ({
    lat: 51.34,
    lon: 12.37,
    t: ride.startedAt + index * 1000,
  }));
  return { ...ride, route };
}

/** Every instant counts from 1970, as on a unit whose clock GPS has never set. */
export function toUnsetClockRide(ride: UnitRide): UnitRide {
  return {
    ...ride,
    startedAt: 0,
    endedAt: ride.endedAt - ride.startedAt,
    route: ride.route.map((point) => ({ ...point, t: point.t - ride.startedAt })),
    events: ride.events.map((event) => ({ ...event, at: event.at - ride.startedAt })),
  };
}

/** The unit had no GPS fix during the whole ride. */
export function toRideWithoutPositions(ride: UnitRide): UnitRide {
  const events = ride.events.map((event) => ({ ...event, lat: null, lon: null, speedKmh: null }));
  return { ...ride, route: [], events };
}
