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

export function calculateMapBounds(
  positions: readonly Position[],
  fallbackCenter: Position,
): PlaneBounds {
  const fallback = projectToPlane(fallbackCenter);
  return calculatePlaneBounds(positions.map(projectToPlane)) ?? { min: fallback, max: fallback };
}

export function toMapBounds({ min, max }: PlaneBounds): MapBounds {
  return {
    southWest: unprojectFromPlane({ x: min.x, y: max.y }),
    northEast: unprojectFromPlane({ x: max.x, y: min.y }),
  };
}
