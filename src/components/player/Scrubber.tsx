import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { useFormatter } from '../../hooks/useFormatter';
import { colors, radii, sizes } from '../../theme';
import { EVENT_MARK_COLOR, evidenceSizes } from '../../theme/evidence';
import type { Playback } from './usePlayback';

const ACCESSIBILITY_STEP_S = 1;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** The timeline of a clip, with a mark at the event. */
export function Scrubber({ playback }: { playback: Playback }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const { positionS, durationS, eventOffsetS, seekTo } = playback;
  const [width, setWidth] = useState(1);

  function toPercent(offsetS: number): DimensionValue {
    return `${durationS > 0 ? Math.min(1, offsetS / durationS) * 100 : 0}%`;
  }

  const seekToTouch = ({ x }: { x: number }): void => seekTo((x / width) * durationS);
  const pan = Gesture.Pan().runOnJS(true).minDistance(0).onBegin(seekToTouch).onUpdate(seekToTouch);

  return (
    <GestureDetector gesture={pan}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={t('event.player.position')}
        aria-valuetext={t('event.player.positionValue', {
          position: formatNumber(positionS),
          duration: formatNumber(durationS),
          event: formatNumber(eventOffsetS),
        })}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          seekTo(
            positionS + (nativeEvent.actionName === 'increment' ? 1 : -1) * ACCESSIBILITY_STEP_S,
          )
        }
        onLayout={({ nativeEvent }) => setWidth(Math.max(1, nativeEvent.layout.width))}
        style={styles.target}
      >
        <View style={styles.track}>
          <View style={[styles.elapsed, { width: toPercent(positionS) }]} />
        </View>
        <View style={[styles.eventMark, { left: toPercent(eventOffsetS) }]} />
        <View style={[styles.thumb, { left: toPercent(positionS) }]} />
      </View>
    </GestureDetector>
  );
}

const { scrubberTrack, scrubberThumb, eventMarkWidth, eventMarkHeight } = evidenceSizes;

const styles = StyleSheet.create({
  target: { flex: 1, height: sizes.touchTarget, justifyContent: 'center' },
  track: { height: scrubberTrack, borderRadius: radii.pill, backgroundColor: colors.navyMuted },
  elapsed: { height: scrubberTrack, borderRadius: radii.pill, backgroundColor: colors.white },
  eventMark: {
    position: 'absolute',
    width: eventMarkWidth,
    height: eventMarkHeight,
    marginLeft: -eventMarkWidth / 2,
    borderRadius: radii.pill,
    backgroundColor: EVENT_MARK_COLOR,
  },
  thumb: {
    position: 'absolute',
    width: scrubberThumb,
    height: scrubberThumb,
    marginLeft: -scrubberThumb / 2,
    borderRadius: radii.pill,
    backgroundColor: colors.white,
  },
});
