import type { RouteLine, RoutePoint } from '../domain/types';
import type { SqlExecutor } from './database';

/** Routes are most of the database, and tuples take a third less space than objects. */
type StoredPoint = [lat: number, lon: number, t: number];

export async function insertRoute(
  database: SqlExecutor,
  rideId: string,
  { lines, points }: { lines: readonly RouteLine[]; points: readonly RoutePoint[] },
): Promise<void> {
  const storedPoints = points.map(({ lat, lon, t }): StoredPoint => [lat, lon, t]);
  await database.run('INSERT INTO routes (ride_id, drawn_lines, points) VALUES (?, ?, ?)', [
    rideId,
    JSON.stringify(lines),
    JSON.stringify(storedPoints),
  ]);
}

/** The route as it was recorded, before `cleanRoute`. Empty when the ride does not exist. */
export async function getRoutePoints(database: SqlExecutor, rideId: string): Promise<RoutePoint[]> {
  const row = await database.selectOne<{ points: string }>(
    'SELECT points FROM routes WHERE ride_id = ?',
    [rideId],
  );
  const storedPoints: StoredPoint[] = row ? JSON.parse(row.points) : [];
  return storedPoints.map((point) => ({ lat: point[0], lon: point[1], t: point[2] }));
}

/** The cleaned and simplified route. Empty when the ride does not exist. */
export async function getRouteLines(database: SqlExecutor, rideId: string): Promise<RouteLine[]> {
  const row = await database.selectOne<{ lines: string }>(
    'SELECT drawn_lines AS lines FROM routes WHERE ride_id = ?',
    [rideId],
  );
  return row ? JSON.parse(row.lines) : [];
}
