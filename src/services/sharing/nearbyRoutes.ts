import type { SqlExecutor } from '../../database/database';
import { listRides } from '../../database/rides';
import { getRouteLines } from '../../database/routes';
import { measureSeparationM } from '../../domain/distance';
import type { Position, RouteLine } from '../../domain/types';

const SEARCHED_RIDE_COUNT = 60;
const MAX_ROUTE_COUNT = 5;
/** Wide enough for the spacing of a thumbnail's points. */
const NEARBY_RADIUS_M = 1500;

/**
 * Recent routes that give a map without tiles something to orient by: those near `position`, or
 * without one, those near the start of the newest route.
 */
export async function listNearbyRouteLines(
  database: SqlExecutor,
  position: Position | null,
): Promise<RouteLine[]> {
  const { rides } = await listRides(database, { limit: SEARCHED_RIDE_COUNT });
  const center = position ?? rides.flatMap(({ thumbnail }) => thumbnail)[0];
  if (center === undefined) {
    return [];
  }
  const routes = await Promise.all(
    rides
      .filter(({ thumbnail }) =>
        thumbnail.some((point) => measureSeparationM(point, center) <= NEARBY_RADIUS_M),
      )
      .slice(0, MAX_ROUTE_COUNT)
      .map(({ id }) => getRouteLines(database, id)),
  );
  return routes.flat();
}
