import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { calculatePlaneBounds, projectToPlane } from '../../domain/mercator';
import type { IncidentPosition } from '../../domain/rideSummary';
import type { Position } from '../../domain/types';
import { colors, radii, sizes, spacing } from '../../theme';
import { buildPolylinePath, fitCamera, toScreenPoint } from '../map/camera';
import { Icon } from '../ui';

const VIEWPORT = { width: sizes.thumbnail, height: sizes.thumbnail };
const INSETS = { top: spacing.sm, right: spacing.sm, bottom: spacing.sm, left: spacing.sm };

interface RouteThumbnailProps {
  ride: { thumbnail: Position[]; worstIncident?: IncidentPosition | null };
}

function RouteDrawing({ ride: { thumbnail, worstIncident } }: RouteThumbnailProps): ReactElement {
  const points = thumbnail.map(projectToPlane);
  const bounds = calculatePlaneBounds(points);
  if (!bounds || points.length < 2) {
    return <Icon name="bicycle-outline" color="primary" size={sizes.iconLarge} />;
  }
  const camera = fitCamera(bounds, VIEWPORT, INSETS);
  const incident = worstIncident && toScreenPoint(projectToPlane(worstIncident), camera);
  return (
    <Svg {...VIEWPORT}>
      <Path
        d={buildPolylinePath(points, camera)}
        fill="none"
        stroke={colors.primary}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      {incident && (
        <Circle
          cx={incident.x}
          cy={incident.y}
          r={4}
          fill={worstIncident.type === 'fall' ? colors.fallMarker : colors.closeOvertakeMarker}
          stroke={colors.white}
          strokeWidth={1.5}
        />
      )}
    </Svg>
  );
}

/** Decorative: the text beside it describes the ride. */
export const RouteThumbnail = memo(function RouteThumbnail({ ride }: RouteThumbnailProps) {
  return (
    <View aria-hidden style={styles.frame}>
      <RouteDrawing ride={ride} />
    </View>
  );
});

const styles = StyleSheet.create({
  frame: {
    ...VIEWPORT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.primaryTint,
  },
});
