import type { RouteSketch, SketchPoint } from '../../../domain/routeSketch';
import type { EventType } from '../../../domain/types';
import { markup, type Markup } from '../../../lib/markup';
import { colors } from '../../../theme';
import { REPORT_FONT_FAMILY, sketchStyle } from '../../../theme/report';

/** The drawing has the shape of a video still. The route stays clear of the legend at the sides. */
const WIDTH = 320;
const HEIGHT = 180;
const ROUTE_WIDTH = 220;
const ROUTE_HEIGHT = 140;
const SCALE_BAR_M = 50;
const MAX_UNITS_PER_METER = 1;

interface Projection {
  unitsPerMeter: number;
  project(point: SketchPoint): string;
}

function measureRange(values: number[]): { center: number; extent: number } {
  const [min, max] = [Math.min(...values), Math.max(...values)];
  return { center: (min + max) / 2, extent: max - min };
}

function fitProjection(points: SketchPoint[]): Projection {
  const east = measureRange(points.map((point) => point.eastM));
  const north = measureRange(points.map((point) => point.northM));
  const unitsPerMeter = Math.min(
    ROUTE_WIDTH / east.extent,
    ROUTE_HEIGHT / north.extent,
    MAX_UNITS_PER_METER,
  );
  return {
    unitsPerMeter,
    project({ eastM, northM }) {
      const x = WIDTH / 2 + (eastM - east.center) * unitsPerMeter;
      const y = HEIGHT / 2 - (northM - north.center) * unitsPerMeter;
      return `${x.toFixed(1)},${y.toFixed(1)}`;
    },
  };
}

function renderArrowhead(points: SketchPoint[], { project }: Projection): Markup | null {
  const [from, to] = points.slice(-2);
  if (!from || !to) {
    return null;
  }
  const bearingDegrees =
    Math.atan2(to.eastM - from.eastM, to.northM - from.northM) * (180 / Math.PI);
  return markup`<path d="M0 -9 L6 3 L-6 3 Z" fill="${sketchStyle.route}"
    transform="translate(${project(to)}) rotate(${Math.round(bearingDegrees)})"/>`;
}

function renderLegend({ unitsPerMeter }: Projection): Markup {
  return markup`
    <g fill="${sketchStyle.legend}" font-family="${REPORT_FONT_FAMILY}"
      font-size="${sketchStyle.fontSize}">
      <path d="M302 24 L307 40 L302 36 L297 40 Z"/>
      <text x="302" y="20" text-anchor="middle">N</text>
      <path d="M10 167 v4 h${(SCALE_BAR_M * unitsPerMeter).toFixed(1)} v-4" fill="none"
        stroke="${sketchStyle.legend}"/>
      <text x="10" y="162">${SCALE_BAR_M} m</text>
    </g>`;
}

/** North is up. The incident is the origin of the sketch. */
export function renderSketchSvg({ points }: RouteSketch, type: EventType): Markup {
  const origin = { eastM: 0, northM: 0 };
  const projection = fitProjection([origin, ...points]);
  return markup`<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${WIDTH} ${HEIGHT}">
    <polyline points="${points.map(projection.project).join(' ')}" fill="none"
      stroke="${sketchStyle.route}" stroke-width="${sketchStyle.routeWidth}"
      stroke-linecap="round" stroke-linejoin="round"/>
    ${renderArrowhead(points, projection)}
    <circle transform="translate(${projection.project(origin)})" r="${sketchStyle.markerRadius}"
      fill="${type === 'fall' ? colors.fallMarker : colors.closeOvertakeMarker}"
      stroke="${sketchStyle.markerOutline}" stroke-width="1.5"/>
    ${renderLegend(projection)}
  </svg>`;
}
