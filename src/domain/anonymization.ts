import type { Segment } from '../../protocol/backend';
import { findCellId, parseCellId } from '../../protocol/grid';
import { hasPosition, isJump, measureSeparationM } from './distance';
import { HOUR_MS, isValidInstant } from './instant';
import { isCloseOvertake } from './overtakes';
import { findProtectedTileIds, getTileId } from './protectedTiles';
import { cleanRoute } from './route';
import type { RideEvent, RoutePoint } from './types';

/** Fixed, so that counts are comparable and do not reveal the rider's own threshold. */
const SHARED_THRESHOLD_CM = 150;
const TRIM_LENGTH_M = 300;

/** Both the unit's events and stored events have this shape. */
export type RecordedEvent = Pick<RideEvent, 'type' | 'at' | 'lat' | 'lon' | 'gapCm'>;

/** The first point with `TRIM_LENGTH_M` of path before it; null if the path is shorter. */
function findTrimPoint(points: readonly RoutePoint[]): RoutePoint | null {
  let pathLengthM = 0;
  let previous: RoutePoint | undefined;
  for (const point of points) {
    if (previous) {
      const lengthM = measureSeparationM(previous, point);
      pathLengthM += isJump(lengthM, Math.abs(point.t - previous.t)) ? 0 : lengthM;
    }
    if (pathLengthM >= TRIM_LENGTH_M) {
      return point;
    }
    previous = point;
  }
  return null;
}

function formatHourBucket(instant: number): string {
  return new Date(Math.floor(instant / HOUR_MS) * HOUR_MS).toISOString();
}

function addEvent(segment: Segment, { type, gapCm }: RecordedEvent): void {
  if (type === 'fall') {
    segment.fallCount += 1;
  } else {
    segment.overtakeCount += 1;
    segment.closeCount += isCloseOvertake(gapCm, SHARED_THRESHOLD_CM) ? 1 : 0;
  }
}

/**
 * The records that a ride contributes to an upload, sorted by cell and hour. The rules and their
 * limits are in docs/privacy.md.
 */
export function buildHazardSegments({
  route,
  events,
}: {
  route: readonly RoutePoint[];
  events: readonly RecordedEvent[];
}): Segment[] {
  const cleanedRoute = cleanRoute(route);
  const trimmedStart = findTrimPoint(cleanedRoute);
  const trimmedEnd = findTrimPoint([...cleanedRoute].reverse());
  if (trimmedStart === null || trimmedEnd === null) {
    return [];
  }
  const fallTimes = events.flatMap(({ type, at }) => (type === 'fall' && at !== null ? [at] : []));
  const protectedTileIds = findProtectedTileIds(route, cleanedRoute, fallTimes);

  const segmentsByKey = new Map<string, Segment>();
  for (const event of events) {
    const { at } = event;
    if (at === null || !isValidInstant(at) || at <= trimmedStart.t || at >= trimmedEnd.t) {
      continue;
    }
    const cellId = hasPosition(event) ? findCellId(event) : null;
    if (cellId === null || protectedTileIds.has(getTileId(parseCellId(cellId)))) {
      continue;
    }
    const hourBucket = formatHourBucket(at);
    const key = `${cellId} ${hourBucket}`;
    const segment = segmentsByKey.get(key) ?? {
      cellId,
      hourBucket,
      closeCount: 0,
      overtakeCount: 0,
      fallCount: 0,
    };
    addEvent(segment, event);
    segmentsByKey.set(key, segment);
  }
  return [...segmentsByKey]
    .sort(([leftKey], [rightKey]) => (leftKey < rightKey ? -1 : 1))
    .map(([, segment]) => segment);
}
