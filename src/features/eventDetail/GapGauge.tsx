import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Pill, Row, Typography } from '../../components/ui';
import { isCloseOvertake } from '../../domain/overtakes';
import { useFormatter } from '../../hooks/useFormatter';
import { colors, radii, spacing, tones, type Tone } from '../../theme';
import { evidenceSizes } from '../../theme/evidence';

const MIN_SCALE_CM = 250;
/** The limit stands at most this far along the scale, which leaves room for both labels. */
const MAX_LIMIT_FRACTION = 0.6;
const SCALE_STEP_CM = 50;

interface GapGaugeProps {
  gapCm: number;
  thresholdCm: number;
  /** For a reading that the rider marked as false. */
  isMuted?: boolean;
}

export function GapGauge({ gapCm, thresholdCm, isMuted = false }: GapGaugeProps): ReactElement {
  const { t } = useTranslation();
  const { formatGap, formatNumber } = useFormatter();
  const isClose = isCloseOvertake(gapCm, thresholdCm);
  const verdictTone: Tone = isClose ? 'danger' : 'success';
  const tone = isMuted ? 'neutral' : verdictTone;
  const accent = tones[tone].icon;

  const largestCm = Math.max(MIN_SCALE_CM, thresholdCm / MAX_LIMIT_FRACTION, gapCm);
  const scaleCm = Math.ceil(largestCm / SCALE_STEP_CM) * SCALE_STEP_CM;
  const gapPercent = (gapCm / scaleCm) * 100;
  const limitPercent = (thresholdCm / scaleCm) * 100;

  const unequalKey = isClose ? 'event.gauge.below' : 'event.gauge.above';
  const comparison =
    gapCm === thresholdCm
      ? t('event.gauge.equal')
      : t(unequalKey, { difference: formatGap(Math.abs(thresholdCm - gapCm)) });

  return (
    <Card
      accessible
      role="img"
      aria-label={t('event.gauge.label', {
        gap: formatGap(gapCm),
        comparison,
        limit: formatGap(thresholdCm),
      })}
      style={styles.card}
    >
      <Row canWrap justify="space-between" gap="xs">
        <Typography variant="display" color={accent} isNumeric>
          {formatNumber(gapCm)}
          <Typography color={accent}> cm</Typography>
        </Typography>
        <Pill label={comparison} tone={tone} />
      </Row>
      <View style={styles.scale}>
        <View style={styles.track}>
          <View
            style={[styles.fill, { width: `${gapPercent}%`, backgroundColor: colors[accent] }]}
          />
        </View>
        <View style={[styles.limitMark, { left: `${limitPercent}%` }]} />
        <View style={[styles.thumb, { left: `${gapPercent}%`, backgroundColor: colors[accent] }]} />
      </View>
      <Row justify="space-between">
        <ScaleLabel text={formatNumber(0)} />
        <ScaleLabel text={formatGap(scaleCm)} />
        <View style={[styles.limitLabel, { left: `${limitPercent - 50}%` }]}>
          <ScaleLabel
            text={t('event.gauge.limit', { limit: formatNumber(thresholdCm) })}
            isStrong
          />
        </View>
      </Row>
    </Card>
  );
}

/** The labels of the drawing do not grow, since they would collide; the pill says the same. */
function ScaleLabel({
  text,
  isStrong = false,
}: {
  text: string;
  isStrong?: boolean;
}): ReactElement {
  return (
    <Typography variant="caption" color={isStrong ? 'text' : 'textMuted'} allowFontScaling={false}>
      {text}
    </Typography>
  );
}

const { gaugeTrack, gaugeThumb, limitMarkWidth, limitMarkHeight } = evidenceSizes;

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingVertical: spacing.md, overflow: 'hidden' },
  scale: { height: limitMarkHeight, justifyContent: 'center', marginTop: spacing.xs },
  track: { height: gaugeTrack, borderRadius: radii.pill, backgroundColor: colors.field },
  fill: { height: gaugeTrack, borderRadius: radii.pill },
  limitMark: {
    position: 'absolute',
    width: limitMarkWidth,
    height: limitMarkHeight,
    marginLeft: -limitMarkWidth / 2,
    borderRadius: radii.pill,
    backgroundColor: colors.text,
  },
  thumb: {
    position: 'absolute',
    width: gaugeThumb,
    height: gaugeThumb,
    marginLeft: -gaugeThumb / 2,
    borderRadius: radii.pill,
    borderWidth: spacing.xxs,
    borderColor: colors.white,
  },
  limitLabel: { position: 'absolute', width: '100%', alignItems: 'center' },
});
