import { useEffect, type MouseEvent, type ReactElement } from 'react';

import type { Position } from '../../src/domain/types';
import type { MapBounds, MapMarkerKind, StreetMapProps } from '../../src/platform';
import { colors } from '../../src/theme';
import { readSwitches } from './previewSettings';

/** The longer side of the bounds in SVG units. */
const VIEW_SIZE = 240;
const VIEW_PADDING = 30;
const BLOCK_COLOR = '#E8E5DF';

const MARKER_COLORS: Record<MapMarkerKind, string> = {
  close_overtake: colors.closeOvertakeMarker,
  fall: colors.fallMarker,
  overtake: colors.textMuted,
  start: colors.primaryPale,
  end: colors.primary,
  selection: colors.primary,
};

interface Projection {
  toPoint(position: Position): { x: number; y: number };
  toPosition(point: DOMPoint): Position;
}

function createProjection({ southWest, northEast }: MapBounds): Projection {
  const longitudeFactor = Math.cos((southWest.lat * Math.PI) / 180);
  const spanDegrees = Math.max(
    northEast.lat - southWest.lat,
    (northEast.lon - southWest.lon) * longitudeFactor,
    0.001,
  );
  const scale = VIEW_SIZE / spanDegrees;
  return {
    toPoint: ({ lat, lon }) => ({
      x: (lon - southWest.lon) * longitudeFactor * scale,
      y: (northEast.lat - lat) * scale,
    }),
    toPosition: ({ x, y }) => ({
      lat: northEast.lat - y / scale,
      lon: southWest.lon + x / scale / longitudeFactor,
    }),
  };
}

/** Draws the overlays on a pattern of city blocks. It loads no tiles. */
export function BrowserStreetMap({
  initialBounds,
  lines,
  markers,
  onMarkerPress,
  onPositionPress,
  onLoaded,
}: StreetMapProps): ReactElement {
  useEffect(() => {
    if (readSwitches().streetMap === 'working') {
      onLoaded();
    }
  }, [onLoaded]);

  const { toPoint, toPosition } = createProjection(initialBounds);
  const corner = toPoint({ lat: initialBounds.southWest.lat, lon: initialBounds.northEast.lon });
  const [width, height] = [corner.x + 2 * VIEW_PADDING, corner.y + 2 * VIEW_PADDING];

  function reportPosition({ clientX, clientY, currentTarget }: MouseEvent<SVGRectElement>): void {
    const matrix = currentTarget.getScreenCTM()?.inverse();
    onPositionPress?.(toPosition(new DOMPoint(clientX, clientY).matrixTransform(matrix)));
  }

  return (
    <svg
      viewBox={`${-VIEW_PADDING} ${-VIEW_PADDING} ${width} ${height}`}
      style={{ position: 'absolute', width: '100%', height: '100%', background: colors.white }}
    >
      <pattern
        id="blocks"
        width={34}
        height={24}
        patternUnits="userSpaceOnUse"
        patternTransform="rotate(18)"
      >
        <rect width={31} height={21} rx={2} fill={BLOCK_COLOR} />
      </pattern>
      <rect
        x={-5 * VIEW_SIZE}
        y={-5 * VIEW_SIZE}
        width={11 * VIEW_SIZE}
        height={11 * VIEW_SIZE}
        fill="url(#blocks)"
        onClick={reportPosition}
      />
      {lines.map((line, index) => (
        <polyline
          key={index}
          points={line.points
            .map(toPoint)
            .map(({ x, y }) => `${x},${y}`)
            .join(' ')}
          fill="none"
          stroke={colors.primary}
          strokeWidth={3}
          strokeLinejoin="round"
          strokeDasharray={line.isGap ? '5 5' : undefined}
        />
      ))}
      {markers.map((marker) => (
        <circle
          key={marker.id}
          role="button"
          aria-label={marker.accessibilityLabel}
          cx={toPoint(marker).x}
          cy={toPoint(marker).y}
          r={7}
          fill={MARKER_COLORS[marker.kind]}
          stroke={colors.white}
          strokeWidth={2}
          onClick={() => onMarkerPress?.(marker.id)}
        />
      ))}
    </svg>
  );
}
