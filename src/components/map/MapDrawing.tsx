import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { getGroundScale, projectToPlane, type PlanePoint } from '../../domain/mercator';
import { colors } from '../../theme';
import { mapSizes } from '../../theme/map';
import { buildPolylinePath, OVERSCAN, toScreenPoint, type Camera, type Viewport } from './camera';
import type { MapContent } from './mapContent';
import { MarkerSymbol } from './MarkerSymbol';
import type { PlacedMarker } from './markerLayout';

const MIN_GRID_SPACING = 28;
const CELL_SIZE_M = 100;
const GAP_DASH_PATTERN = [4, 7];
const ROUND_STROKE = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

/** The grid is fixed to the ground, so that panning and zooming show on an empty canvas. */
function buildGridPath({ origin, scale }: Camera, { width, height }: Viewport): string {
  const planeSpacing = 2 ** Math.ceil(Math.log2(MIN_GRID_SPACING / scale));
  const listOffsets = (start: number, length: number): number[] => {
    const firstIndex = Math.ceil((start - OVERSCAN / scale) / planeSpacing);
    return Array.from(
      { length: Math.ceil(length / (planeSpacing * scale)) },
      (_, index) => ((firstIndex + index) * planeSpacing - start) * scale,
    );
  };
  return [
    ...listOffsets(origin.x, width).map((x) => `M${x} ${-OVERSCAN}v${height}`),
    ...listOffsets(origin.y, height).map((y) => `M${-OVERSCAN} ${y}h${width}`),
  ].join('');
}

function buildCellsPath(centers: readonly PlanePoint[], camera: Camera): string {
  return centers
    .map((center) => {
      const { x, y } = toScreenPoint(center, camera);
      const trueSize = (CELL_SIZE_M / getGroundScale(center)) * camera.scale;
      const size = Math.round(Math.max(trueSize, mapSizes.minCell));
      return `M${Math.round(x - size / 2)} ${Math.round(y - size / 2)}h${size}v${size}h${-size}z`;
    })
    .join('');
}

interface MapDrawingProps extends Omit<MapContent, 'markers'> {
  placedMarkers: PlacedMarker[];
  camera: Camera;
  viewport: Viewport;
}

export function MapDrawing({
  lines,
  cells,
  placedMarkers,
  camera,
  viewport,
}: MapDrawingProps): ReactElement {
  const projected = useMemo(() => {
    const projectLines = (isGap: boolean): PlanePoint[][] =>
      lines.filter((line) => line.isGap === isGap).map((line) => line.points.map(projectToPlane));
    const projectCells = (hasIncident: boolean): PlanePoint[] =>
      cells.filter((cell) => cell.hasIncident === hasIncident).map(projectToPlane);
    return {
      sections: projectLines(false),
      gaps: projectLines(true),
      plainCells: projectCells(false),
      incidentCells: projectCells(true),
    };
  }, [lines, cells]);
  const buildPath = (polylines: PlanePoint[][]): string =>
    polylines.map((points) => buildPolylinePath(points, camera)).join('');
  const routePath = buildPath(projected.sections);
  const plainCellsPath = buildCellsPath(projected.plainCells, camera);
  const incidentCellsPath = buildCellsPath(projected.incidentCells, camera);
  const size = { width: viewport.width + 2 * OVERSCAN, height: viewport.height + 2 * OVERSCAN };

  return (
    <Svg
      {...size}
      viewBox={`${-OVERSCAN} ${-OVERSCAN} ${size.width} ${size.height}`}
      style={styles.drawing}
    >
      <Path d={buildGridPath(camera, size)} stroke={colors.border} strokeOpacity={0.7} />
      <Path
        {...ROUND_STROKE}
        d={routePath}
        stroke={colors.white}
        strokeWidth={mapSizes.routeCasingWidth}
      />
      <Path
        {...ROUND_STROKE}
        testID="map-gaps"
        d={buildPath(projected.gaps)}
        stroke={colors.primary}
        strokeWidth={mapSizes.routeWidth - 1}
        strokeDasharray={GAP_DASH_PATTERN}
      />
      <Path
        {...ROUND_STROKE}
        testID="map-route"
        d={routePath}
        stroke={colors.primary}
        strokeWidth={mapSizes.routeWidth}
      />
      <Path
        {...ROUND_STROKE}
        d={plainCellsPath + incidentCellsPath}
        stroke={colors.white}
        strokeWidth={2}
      />
      <Path d={plainCellsPath} fill={colors.primary} />
      <Path d={incidentCellsPath} fill={colors.closeOvertakeMarker} />
      {[...placedMarkers].reverse().map(({ marker, point }) => (
        <MarkerSymbol key={marker.id} kind={marker.kind} point={point} />
      ))}
    </Svg>
  );
}

const styles = StyleSheet.create({
  drawing: { position: 'absolute', left: -OVERSCAN, top: -OVERSCAN },
});
