import { getGroundScale, type PlaneBounds, type PlanePoint } from '../../domain/mercator';

/** In density-independent pixels from the map's top left corner. */
export interface ScreenPoint {
  x: number;
  y: number;
}

export interface Viewport {
  width: number;
  height: number;
}

export type Insets = Record<'top' | 'right' | 'bottom' | 'left', number>;

export interface Camera {
  /** The plane point at the map's top left corner. */
  origin: PlanePoint;
  /** Pixels per plane unit. */
  scale: number;
}

/** The drawing extends this many pixels beyond each edge of the viewport. */
export const OVERSCAN = 64;

/** In plane units: about 75 m in Germany, so that a single position has surroundings. */
const MIN_FITTED_SPAN = 120;
const MIN_SCALE = 0.000_01;
const MAX_SCALE = 3;
const SCALE_BAR_STEPS = [5, 2, 1];

export function toScreenPoint(point: PlanePoint, { origin, scale }: Camera): ScreenPoint {
  return { x: (point.x - origin.x) * scale, y: (point.y - origin.y) * scale };
}

export function toPlanePoint(point: ScreenPoint, { origin, scale }: Camera): PlanePoint {
  return { x: origin.x + point.x / scale, y: origin.y + point.y / scale };
}

export function getViewportCenter({ width, height }: Viewport): ScreenPoint {
  return { x: width / 2, y: height / 2 };
}

/** The camera that shows `planePoint` at `screenPoint`. */
function alignCamera(planePoint: PlanePoint, screenPoint: ScreenPoint, scale: number): Camera {
  return {
    origin: { x: planePoint.x - screenPoint.x / scale, y: planePoint.y - screenPoint.y / scale },
    scale,
  };
}

/** Centres `bounds` in the part of the viewport that `insets` leave free. */
export function fitCamera({ min, max }: PlaneBounds, viewport: Viewport, insets: Insets): Camera {
  const width = Math.max(1, viewport.width - insets.left - insets.right);
  const height = Math.max(1, viewport.height - insets.top - insets.bottom);
  return alignCamera(
    { x: (min.x + max.x) / 2, y: (min.y + max.y) / 2 },
    { x: insets.left + width / 2, y: insets.top + height / 2 },
    Math.min(
      width / Math.max(max.x - min.x, MIN_FITTED_SPAN),
      height / Math.max(max.y - min.y, MIN_FITTED_SPAN),
    ),
  );
}

export function panCamera(camera: Camera, offset: ScreenPoint): Camera {
  return alignCamera(camera.origin, offset, camera.scale);
}

/** What is at `focus` stays there. */
export function zoomCamera(camera: Camera, factor: number, focus: ScreenPoint): Camera {
  const scale = Math.max(MIN_SCALE, Math.min(MAX_SCALE, camera.scale * factor));
  return alignCamera(toPlanePoint(focus, camera), focus, scale);
}

/** Whether `camera` moves no corner of the viewport further than `OVERSCAN` from `drawnCamera`. */
export function isWithinOverscan(camera: Camera, drawnCamera: Camera, viewport: Viewport): boolean {
  const corners = [
    { x: 0, y: 0 },
    { x: viewport.width, y: viewport.height },
  ];
  return corners.every((corner) => {
    const { x, y } = toScreenPoint(toPlanePoint(corner, camera), drawnCamera);
    return Math.abs(x - corner.x) <= OVERSCAN && Math.abs(y - corner.y) <= OVERSCAN;
  });
}

/** The longest round distance (1, 2 or 5 times a power of ten) that fits into `maxWidth`. */
export function calculateScaleBar(
  camera: Camera,
  viewport: Viewport,
  maxWidth: number,
): { lengthM: number; width: number } {
  const center = toPlanePoint(getViewportCenter(viewport), camera);
  const metersPerPixel = getGroundScale(center) / camera.scale;
  const maxLengthM = maxWidth * metersPerPixel;
  const magnitude = 10 ** Math.floor(Math.log10(maxLengthM));
  const lengthM = magnitude * (SCALE_BAR_STEPS.find((step) => step * magnitude <= maxLengthM) ?? 1);
  return { lengthM, width: lengthM / metersPerPixel };
}

/** SVG path data. A single point gives a line of no length, which round caps draw as a dot. */
export function buildPolylinePath(points: readonly PlanePoint[], camera: Camera): string {
  const coordinates = points.map((point) => {
    const { x, y } = toScreenPoint(point, camera);
    return `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;
  });
  return coordinates.length === 0 ? '' : `M${coordinates[0]}L${coordinates.join(' ')}`;
}
