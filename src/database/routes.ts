import type { RouteLine, RoutePoint } from '../domain/types';
import type { SqlExecutor } from './database';

// Routes are most of the database, so they are stored as tuples with time differences.
type StoredPoint = [lat: number, lon: number, elapsedMs: number];

interface StoredLine {
  isGap: boolean;
  points: [lat: number, lon: number][];
}

export async function insertRoute(
  database: SqlExecutor,
  rideId: string,
  { lines, points }: { lines: readonly RouteLine[]; points: readonly RoutePoint[] },
): Promise<void> {
  const storedLines = lines.map((line): StoredLine => ({
    ...line,
    points: line.points.map(({ lat, lon }) => [lat, lon]),
  }));
  const storedPoints = points.map(({ lat, lon, t }, index): StoredPoint => [
    lat,
    lon,
    t - (points[index - 1]?.t ?? 0),
  ]);
  await database.run('INSERT INTO routes (ride_id, drawn_lines, points) VALUES (?, ?, ?)', [
    rideId,
    JSON.stringify(storedLines),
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
  let t = 0;
  return storedPoints.map((point) => {
    t += point[2];
    return { lat: point[0], lon: point[1], t };
  });
}

/** The cleaned and simplified route. Empty when the ride does not exist. */
export async function getRouteLines(database: SqlExecutor, rideId: string): Promise<RouteLine[]> {
  const row = await database.selectOne<{ lines: string }>(
    'SELECT drawn_lines AS lines FROM routes WHERE ride_id = ?',
    [rideId],
  );
  const storedLines: StoredLine[] = row ? JSON.parse(row.lines) : [];
  return storedLines.map((line) => ({
    ...line,
    points: line.points.map((point) => ({ lat: point[0], lon: point[1] })),
  }));
}
