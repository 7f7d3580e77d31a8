import { projectToPlane, type PlanePoint } from '../../domain/mercator';
import type { MapMarkerKind } from '../../platform';
import { sizes, spacing } from '../../theme';
import { mapSizes } from '../../theme/map';
import { toScreenPoint, type Camera, type ScreenPoint, type Viewport } from './camera';
import type { LabeledMarker } from './mapContent';

export interface Box {
  left: number;
  top: number;
  width: number;
  height: number;
}

export interface ProjectedMarker {
  marker: LabeledMarker;
  planePoint: PlanePoint;
}

export interface PlacedMarker {
  marker: LabeledMarker;
  point: ScreenPoint;
  /** As large as a touch target, or as the nearest marker allows. */
  target: Box;
  labelBox: Box | null;
}

/** The most important kind comes first. */
const KIND_ORDER: MapMarkerKind[] = [
  'selection',
  'fall',
  'close_overtake',
  'start',
  'end',
  'overtake',
];
/** Each placed marker is a native view. Zooming in reveals the ones left out. */
export const MAX_PLACED_MARKER_COUNT = 60;
const MAX_LABEL_COUNT = 12;
/** A marker this close to a more important one would be hidden behind it. */
const MIN_SEPARATION = 7;
const DOT_SIZE = 12;
const LABEL_OFFSET = DOT_SIZE / 2 + mapSizes.labelPointer + 1;

/** Projects the markers once, most important first, so that each redraw only places them. */
export function projectMarkers(markers: readonly LabeledMarker[]): ProjectedMarker[] {
  return KIND_ORDER.flatMap((kind) => markers.filter((marker) => marker.kind === kind)).map(
    (marker) => ({ marker, planePoint: projectToPlane(marker) }),
  );
}

export function areOverlapping(first: Box, second: Box): boolean {
  return (
    first.left < second.left + second.width &&
    second.left < first.left + first.width &&
    first.top < second.top + second.height &&
    second.top < first.top + first.height
  );
}

function buildSquare({ x, y }: ScreenPoint, size: number): Box {
  return { left: x - size / 2, top: y - size / 2, width: size, height: size };
}

function measureSeparation(first: ScreenPoint, second: ScreenPoint): number {
  return Math.max(Math.abs(first.x - second.x), Math.abs(first.y - second.y));
}

function isInside({ left, top, width, height }: Box, viewport: Viewport): boolean {
  return left >= 0 && top >= 0 && left + width <= viewport.width && top + height <= viewport.height;
}

/** Above the marker, then below it. */
function listLabelCandidates(label: string, { x, y }: ScreenPoint): Box[] {
  const width = label.length * mapSizes.labelCharacterWidth + 2 * spacing.sm;
  const height = mapSizes.labelHeight;
  return [y - LABEL_OFFSET - height, y + LABEL_OFFSET].map((top) => ({
    left: x - width / 2,
    top,
    width,
    height,
  }));
}

function selectVisibleMarkers(
  markers: readonly ProjectedMarker[],
  camera: Camera,
  viewport: Viewport,
): Pick<PlacedMarker, 'marker' | 'point'>[] {
  const visible: Pick<PlacedMarker, 'marker' | 'point'>[] = [];
  // A ride can have 5,000 markers, so only the first marker of each cell is compared.
  const visitedCells = new Set<number>();
  // Cells are fixed to the ground, so that panning does not change which marker is first.
  const cellSize = MIN_SEPARATION / camera.scale;
  const columnCount = Math.ceil(viewport.width / MIN_SEPARATION) + 1;
  for (const { marker, planePoint } of markers) {
    const point = toScreenPoint(planePoint, camera);
    const { x, y } = point;
    const cell =
      Math.floor(planePoint.y / cellSize) * columnCount + Math.floor(planePoint.x / cellSize);
    if (x < 0 || y < 0 || x >= viewport.width || y >= viewport.height || visitedCells.has(cell)) {
      continue;
    }
    visitedCells.add(cell);
    if (visible.every((other) => measureSeparation(point, other.point) >= MIN_SEPARATION)) {
      visible.push({ marker, point });
    }
    if (visible.length === MAX_PLACED_MARKER_COUNT) {
      break;
    }
  }
  return visible;
}

/**
 * Places the visible markers, most important first. A label covers no other label and no control.
 * Only the first label may cover a marker other than an ordinary overtake.
 */
export function placeMarkers(
  markers: readonly ProjectedMarker[],
  camera: Camera,
  viewport: Viewport,
  controlBoxes: readonly Box[],
): PlacedMarker[] {
  const visible = selectVisibleMarkers(markers, camera, viewport);
  const dotBoxes = visible
    .filter(({ marker }) => marker.kind !== 'overtake')
    .map(({ point }) => buildSquare(point, DOT_SIZE));
  const labelBoxes: Box[] = [];

  function placeLabel(label: string, point: ScreenPoint): Box | null {
    const isFree = (box: Box, obstacles: readonly Box[]): boolean =>
      !obstacles.some((obstacle) => areOverlapping(box, obstacle));
    const candidates = listLabelCandidates(label, point).filter(
      (box) => isInside(box, viewport) && isFree(box, controlBoxes) && isFree(box, labelBoxes),
    );
    const fallback = labelBoxes.length === 0 ? candidates[0] : undefined;
    const labelBox = candidates.find((box) => isFree(box, dotBoxes)) ?? fallback;
    if (labelBox) {
      labelBoxes.push(labelBox);
    }
    return labelBox ?? null;
  }

  return visible.map(({ marker, point }) => {
    const separations = visible
      .filter((other) => other.marker !== marker)
      .map((other) => measureSeparation(point, other.point));
    return {
      marker,
      point,
      target: buildSquare(point, Math.min(sizes.touchTarget, ...separations)),
      labelBox:
        marker.label && labelBoxes.length < MAX_LABEL_COUNT
          ? placeLabel(marker.label, point)
          : null,
    };
  });
}
