import { useEffect, useImperativeHandle, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import type { StreetMapProps, VideoSurfaceProps } from '../src/platform';

/** Exposes its props on the element with testID `street-map`, and each marker as a button. */
export function FakeStreetMap(props: StreetMapProps): ReactElement {
  const { markers, onMarkerPress, onLoaded } = props;
  useEffect(onLoaded, [onLoaded]);
  return (
    <View testID="street-map" {...props}>
      {markers.map((marker) => (
        <Pressable
          key={marker.id}
          role="button"
          aria-label={marker.accessibilityLabel}
          testID={`street-map-marker-${marker.kind}`}
          onPress={() => onMarkerPress?.(marker.id)}
        />
      ))}
    </View>
  );
}

/** Exposes its props on the element with testID `video-surface`. */
export function FakeVideoSurface({ ref, ...props }: VideoSurfaceProps): ReactElement {
  useImperativeHandle(ref, () => ({ seekTo: props.onPositionChange }));
  return <View testID="video-surface" {...props} />;
}
