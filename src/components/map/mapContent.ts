import {
  calculatePlaneBounds,
  projectToPlane,
  unprojectFromPlane,
  type PlaneBounds,
} from '../../domain/mercator';
import type { Position, RouteLine } from '../../domain/types';
import type { MapBounds, MapMarker } from '../../platform';

export interface LabeledMarker extends MapMarker {
  /** A few characters in a bubble. Where two bubbles collide, the earlier marker keeps its own. */
  label?: string;
}

/** A square of 100 m around its position. */
export interface MapCell extends Position {
  hasIncident: boolean;
}

export interface MapContent {
  lines: RouteLine[];
  markers: LabeledMarker[];
  cells: MapCell[];
}

/** In plane units: about 200 m in Germany. */
const SURROUNDINGS_MARGIN = 320;

const GERMANY: PlaneBounds = {
  min: projectToPlane({ lat: 55.1, lon: 5.9 }),
  max: projectToPlane({ lat: 47.3, lon: 15 }),
};

/** `hasMargin` adds surroundings, which a single position always gets. No position shows Germany. */
export function calculateMapBounds(
  positions: readonly Position[],
  hasMargin: boolean,
): PlaneBounds {
  const { min, max } = calculatePlaneBounds(positions.map(projectToPlane)) ?? GERMANY;
  const margin = hasMargin || positions.length === 1 ? SURROUNDINGS_MARGIN : 0;
  return {
    min: { x: min.x - margin, y: min.y - margin },
    max: { x: max.x + margin, y: max.y + margin },
  };
}

export function toMapBounds({ min, max }: PlaneBounds): MapBounds {
  return {
    southWest: unprojectFromPlane({ x: min.x, y: max.y }),
    northEast: unprojectFromPlane({ x: max.x, y: min.y }),
  };
}
