import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '../../hooks/useFormatter';
import { LARGE_FONT_SCALE, sizes, spacing } from '../../theme';
import { IconButton, Row, Touchable, Typography } from '../ui';
import { Scrubber } from './Scrubber';
import type { Playback } from './usePlayback';

interface PlayerControlsProps {
  playback: Playback;
  isFullScreen: boolean;
  onToggleFullScreen: () => void;
}

function TimeLabel({ valueS, fractionDigits }: { valueS: number; fractionDigits: number }) {
  const { formatNumber } = useFormatter();
  // The padding keeps the label's width, and so the scrubber's, constant during playback.
  const seconds = formatNumber(valueS % 60, fractionDigits);
  const paddedSeconds = /^\d\d/.test(seconds) ? seconds : `0${seconds}`;
  return (
    <Typography
      aria-hidden
      variant="caption"
      color="primaryPale"
      isNumeric
      maxFontSizeMultiplier={LARGE_FONT_SCALE}
    >
      {`${Math.floor(valueS / 60)}:${paddedSeconds}`}
    </Typography>
  );
}

function RateButton({ playback: { rate, selectNextRate } }: { playback: Playback }): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormatter();
  const rateText = `${rate.toLocaleString(language)}×`;
  return (
    <Touchable
      aria-label={t('event.player.speed', { rate: rateText })}
      onPress={selectNextRate}
      style={styles.rateButton}
    >
      <Typography
        variant="label"
        weight="medium"
        color={rate === 1 ? 'white' : 'primaryOnNavy'}
        maxFontSizeMultiplier={LARGE_FONT_SCALE}
      >
        {rateText}
      </Typography>
    </Touchable>
  );
}

/** Two rows below the video, or one row in full screen. Nothing covers the picture. */
export function PlayerControls({
  playback,
  isFullScreen,
  onToggleFullScreen,
}: PlayerControlsProps): ReactElement {
  const { t } = useTranslation();
  const { isPlaying, positionS, durationS } = playback;
  return (
    <View style={isFullScreen && styles.oneRow}>
      <Row gap="lg" isFlexible={isFullScreen} style={styles.timeline}>
        <TimeLabel valueS={Math.floor(positionS * 100) / 100} fractionDigits={2} />
        <Scrubber playback={playback} />
        <TimeLabel valueS={Math.round(durationS)} fractionDigits={0} />
      </Row>
      <Row justify="space-between" style={styles.buttons}>
        <RateButton playback={playback} />
        <Row gap="xs">
          <IconButton
            icon="play-skip-back-outline"
            color="white"
            label={t('event.player.previousFrame')}
            onPress={() => playback.stepFrames(-1)}
          />
          <IconButton
            icon={isPlaying ? 'pause' : 'play'}
            color="white"
            label={t(isPlaying ? 'event.player.pause' : 'event.player.play')}
            onPress={playback.togglePlaying}
          />
          <IconButton
            icon="play-skip-forward-outline"
            color="white"
            label={t('event.player.nextFrame')}
            onPress={() => playback.stepFrames(1)}
          />
        </Row>
        <IconButton
          icon={isFullScreen ? 'contract-outline' : 'expand-outline'}
          color="white"
          label={t(isFullScreen ? 'event.player.exitFullScreen' : 'event.player.enterFullScreen')}
          onPress={onToggleFullScreen}
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  oneRow: { flexDirection: 'row' },
  timeline: { paddingHorizontal: spacing.lg },
  buttons: { paddingHorizontal: spacing.xs },
  rateButton: {
    minWidth: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
