import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../theme';
import { mapSizes } from '../../theme/map';
import { Typography } from '../ui';
import type { PlacedMarker } from './markerLayout';

const PRESSED_OPACITY = 0.7;
const PRESSED_HALO_OPACITY = 0.2;

interface MarkerProps {
  placed: PlacedMarker;
  onPress?: (markerId: string) => void;
}

function MarkerTarget({ placed: { marker, target }, onPress }: MarkerProps): ReactElement {
  if (!onPress || marker.kind === 'start' || marker.kind === 'end') {
    return (
      <View
        accessible
        role="img"
        aria-label={marker.accessibilityLabel}
        style={[styles.passive, target]}
      />
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={marker.accessibilityLabel}
      onPress={() => onPress(marker.id)}
      style={[styles.target, target]}
    >
      {({ pressed }) => pressed && <View style={styles.halo} />}
    </Pressable>
  );
}

/** Hidden from screen readers, for which the marker's target carries the same text. */
function MarkerLabel({ placed, onPress }: MarkerProps): ReactElement | null {
  const { marker, point, labelBox } = placed;
  if (!labelBox) {
    return null;
  }
  const backgroundColor = marker.kind === 'fall' ? colors.fallMarker : colors.closeOvertakeMarker;
  return (
    <Pressable
      aria-hidden
      focusable={false}
      disabled={!onPress}
      onPress={() => onPress?.(marker.id)}
      style={({ pressed }) => [
        styles.label,
        labelBox,
        { backgroundColor, opacity: pressed ? PRESSED_OPACITY : 1 },
      ]}
    >
      <View
        style={[
          styles.pointer,
          { backgroundColor },
          labelBox.top < point.y ? styles.pointerBelow : styles.pointerAbove,
        ]}
      />
      <Typography variant="caption" weight="medium" color="white" allowFontScaling={false}>
        {marker.label}
      </Typography>
    </Pressable>
  );
}

/** The touch targets and labels above the drawn markers. */
export function MarkerOverlay({
  placedMarkers,
  onPress,
}: Pick<MarkerProps, 'onPress'> & { placedMarkers: PlacedMarker[] }): ReactElement {
  return (
    <>
      {placedMarkers.map((placed) => (
        <MarkerTarget key={placed.marker.id} placed={placed} onPress={onPress} />
      ))}
      {placedMarkers.map((placed) => (
        <MarkerLabel key={placed.marker.id} placed={placed} onPress={onPress} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  passive: { position: 'absolute', pointerEvents: 'none' },
  target: { position: 'absolute' },
  halo: {
    flex: 1,
    borderRadius: radii.pill,
    backgroundColor: colors.navy,
    opacity: PRESSED_HALO_OPACITY,
  },
  label: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  pointer: {
    position: 'absolute',
    width: spacing.sm,
    height: spacing.sm,
    transform: [{ rotate: '45deg' }],
  },
  pointerBelow: { bottom: spacing.xxs - mapSizes.labelPointer },
  pointerAbove: { top: spacing.xxs - mapSizes.labelPointer },
});
