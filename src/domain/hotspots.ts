import { DAY_MS } from './instant';
import { measureDistanceToSegment, projectToPlane } from './mercator';
import type { Position, RouteLine } from './types';

export const HOTSPOT_PERIODS = ['month', 'quarter', 'year', 'all'] as const;
export type HotspotPeriod = (typeof HOTSPOT_PERIODS)[number];

const PERIOD_DAY_COUNTS = { month: 30, quarter: 92, year: 365 };
const MIN_CLOSE_COUNT = 2;
/** In plane units: 50 m in Germany. A hotspot spans at most three cells each way. */
const CELL_SIZE = 80;
const NEIGHBOR_OFFSETS = [-1, 0, 1];

export interface LocatedOvertake extends Position {
  id: string;
  rideId: string;
  gapCm: number;
}

/** A place with repeated close overtakes. Its position is their mean. */
export interface Hotspot extends Position {
  /** Names the cell at the centre. */
  id: string;
  closeCount: number;
  minGapCm: number;
  eventIds: string[];
  rideIds: string[];
}

/** The earliest instant of `period`; null for all time, which includes events without a date. */
export function getPeriodStart(period: HotspotPeriod, now: number): number | null {
  return period === 'all' ? null : now - PERIOD_DAY_COUNTS[period] * DAY_MS;
}

/** The ids of a cell and of the eight cells around it. */
function listNeighborhood(cellId: string): string[] {
  const [column = NaN, row = NaN] = cellId.split(':').map(Number);
  return NEIGHBOR_OFFSETS.flatMap((columnOffset) =>
    NEIGHBOR_OFFSETS.map((rowOffset) => `${column + columnOffset}:${row + rowOffset}`),
  );
}

function groupByCell(overtakes: readonly LocatedOvertake[]): Map<string, LocatedOvertake[]> {
  const cells = new Map<string, LocatedOvertake[]>();
  for (const overtake of overtakes) {
    const { x, y } = projectToPlane(overtake);
    const cellId = `${Math.floor(x / CELL_SIZE)}:${Math.floor(y / CELL_SIZE)}`;
    const members = cells.get(cellId) ?? [];
    members.push(overtake);
    cells.set(cellId, members);
  }
  return cells;
}

function buildHotspot(id: string, members: readonly LocatedOvertake[]): Hotspot {
  const calculateMean = (key: keyof Position): number =>
    members.reduce((sum, member) => sum + member[key], 0) / members.length;
  return {
    id,
    lat: calculateMean('lat'),
    lon: calculateMean('lon'),
    closeCount: members.length,
    minGapCm: members.reduce((minGapCm, { gapCm }) => Math.min(minGapCm, gapCm), Infinity),
    eventIds: members.map((member) => member.id),
    rideIds: members.map((member) => member.rideId),
  };
}

/**
 * Ranks the places with repeated close overtakes by count, then by smallest gap. The fullest cell
 * claims its neighbours first, so a cell border splits no place and a long street is not one place.
 */
export function findHotspots(closeOvertakes: readonly LocatedOvertake[]): Hotspot[] {
  const unclaimedCells = groupByCell(closeOvertakes);
  const cellsByCount = [...unclaimedCells].sort((left, right) => right[1].length - left[1].length);
  const hotspots: Hotspot[] = [];
  for (const [cellId] of cellsByCount) {
    if (!unclaimedCells.has(cellId)) {
      continue;
    }
    const neighborhood = listNeighborhood(cellId);
    const members = neighborhood.flatMap((id) => unclaimedCells.get(id) ?? []);
    neighborhood.forEach((id) => unclaimedCells.delete(id));
    if (members.length >= MIN_CLOSE_COUNT) {
      hotspots.push(buildHotspot(cellId, members));
    }
  }
  return hotspots.sort(
    (left, right) => right.closeCount - left.closeCount || left.minGapCm - right.minGapCm,
  );
}

/** Whether one of `lines` comes within a cell's width of the hotspot. */
export function isHotspotOnLines(hotspot: Position, lines: readonly RouteLine[]): boolean {
  const center = projectToPlane(hotspot);
  return lines.some((line) => {
    const points = line.points.map(projectToPlane);
    return points.some(
      (point, index) =>
        measureDistanceToSegment(center, points[index - 1] ?? point, point) <= CELL_SIZE,
    );
  });
}

/** Excluding an event can move a hotspot's centre to the next cell, so that one matches too. */
export function selectHotspot(hotspots: readonly Hotspot[], hotspotId: string): Hotspot | null {
  const neighborhood = listNeighborhood(hotspotId);
  return hotspots.find((hotspot) => neighborhood.includes(hotspot.id)) ?? null;
}
