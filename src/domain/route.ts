import { hasPosition, isJump, measureSeparationM } from './distance';
import type { RoutePoint } from './types';

const MIN_GAP_DURATION_MS = 30_000;
/** A unit that pauses at a red light resumes within this distance; that is not a gap. */
const MIN_GAP_LENGTH_M = 50;
/** 72 km/h. A faster link between two runs means that one of them may be misplaced. */
const MAX_RIDING_SPEED_MPS = 20;
/** A run that extends this far is real riding, however long the jump beside it is. */
const TRUSTED_EXTENT_M = 300;

/** Consecutive points with no discontinuity between them. */
interface Run {
  points: RoutePoint[];
  first: RoutePoint;
  last: RoutePoint;
  /** The greatest distance of a point from `first`. */
  extentM: number;
}

/** Whether the path between two consecutive points is unknown: a recording gap or a jump. */
export function isDiscontinuity(from: RoutePoint, to: RoutePoint): boolean {
  const lengthM = measureSeparationM(from, to);
  const elapsedMs = to.t - from.t;
  const isGap = elapsedMs >= MIN_GAP_DURATION_MS && lengthM >= MIN_GAP_LENGTH_M;
  return isGap || isJump(lengthM, elapsedMs);
}

function splitIntoRuns(route: readonly RoutePoint[]): Run[] {
  const runs: Run[] = [];
  let run: Run | undefined;
  for (const point of route) {
    if (!hasPosition(point) || point.t === run?.last.t) {
      continue;
    }
    if (!run || isDiscontinuity(run.last, point)) {
      run = { points: [], first: point, last: point, extentM: 0 };
      runs.push(run);
    }
    run.points.push(point);
    run.last = point;
    if (run.extentM <= TRUSTED_EXTENT_M) {
      run.extentM = Math.max(run.extentM, measureSeparationM(run.first, point));
    }
  }
  return runs;
}

/**
 * Returns which of two neighbouring runs is misplaced, or null when both belong to the ride:
 * either a bicycle can get from one to the other, or the receiver corrected its position for good.
 */
function findOutlier(earlier: Run, later: Run, isEarlierFirst: boolean): Run | null {
  const lengthM = measureSeparationM(earlier.last, later.first);
  const elapsedS = (later.first.t - earlier.last.t) / 1000;
  if (elapsedS > 0 && lengthM / elapsedS <= MAX_RIDING_SPEED_MPS) {
    return null;
  }
  const isTrusted = (run: Run): boolean => run.extentM > Math.min(lengthM, TRUSTED_EXTENT_M);
  if (isTrusted(earlier)) {
    return isTrusted(later) ? null : later;
  }
  if (isTrusted(later)) {
    return earlier;
  }
  if (earlier.points.length === later.points.length) {
    // The runs before `earlier` confirm it. The first run has no such confirmation.
    return isEarlierFirst ? earlier : later;
  }
  return earlier.points.length < later.points.length ? earlier : later;
}

function appendRun(keptRuns: Run[], run: Run): void {
  for (let previous = keptRuns.at(-1); previous; previous = keptRuns.at(-1)) {
    const outlier = findOutlier(previous, run, keptRuns.length === 1);
    if (outlier === run) {
      return;
    }
    if (outlier === null) {
      break;
    }
    keptRuns.pop();
  }
  keptRuns.push(run);
}

/**
 * Drops points at 0,0, repeated timestamps and outliers, in linear time. The result can still
 * hold discontinuities, and its `t` can decrease where the recorder's clock was corrected.
 */
export function cleanRoute(route: readonly RoutePoint[]): RoutePoint[] {
  const keptRuns: Run[] = [];
  for (const run of splitIntoRuns(route)) {
    appendRun(keptRuns, run);
  }
  return keptRuns.flatMap((run) => run.points);
}
