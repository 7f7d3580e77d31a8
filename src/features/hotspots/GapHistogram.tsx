import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type DimensionValue } from 'react-native';

import { Row, Typography } from '../../components/ui';
import { GAP_BIN_WIDTH_CM, LAST_GAP_BIN_CM, type GapBin } from '../../domain/gapDistribution';
import { useFormatter } from '../../hooks/useFormatter';
import { colors, sizes, spacing } from '../../theme';
import { chartSizes } from '../../theme/charts';

const AXIS_LENGTH_CM = LAST_GAP_BIN_CM + GAP_BIN_WIDTH_CM;
const TICKS_CM = [0, 50, 100, 150, 200, LAST_GAP_BIN_CM];
/** Six ticks leave no room for larger digits. */
const MAX_FONT_SCALE = 1.2;

function toAxisPercent(gapCm: number): DimensionValue {
  return `${(gapCm / AXIS_LENGTH_CM) * 100}%`;
}

function HistogramBar({ bin, maxCount }: { bin: GapBin; maxCount: number }): ReactElement {
  const height = Math.ceil((bin.overtakeCount / maxCount) * chartSizes.distributionHeight);
  return (
    <View style={[styles.bar, { height }]}>
      <View style={[styles.clearPart, { flexGrow: bin.overtakeCount - bin.closeCount }]} />
      <View style={[styles.closePart, { flexGrow: bin.closeCount }]} />
    </View>
  );
}

interface GapHistogramProps {
  bins: GapBin[];
  thresholdCm: number;
}

export function GapHistogram({ bins, thresholdCm }: GapHistogramProps): ReactElement {
  const { t } = useTranslation();
  const { formatGap } = useFormatter();
  const maxCount = Math.max(1, ...bins.map((bin) => bin.overtakeCount));
  const threshold = formatGap(thresholdCm);
  const binTexts = bins
    .filter((bin) => bin.overtakeCount > 0)
    .map((bin) =>
      t('hotspots.distribution.binLabel', { gap: formatGap(bin.fromCm), count: bin.overtakeCount }),
    );

  return (
    <View
      accessible
      role="img"
      aria-label={t('hotspots.distribution.chartLabel', { threshold, bins: binTexts.join('; ') })}
    >
      <View style={[styles.limit, { width: toAxisPercent(thresholdCm) }]}>
        <Typography variant="caption" weight="medium" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {t('hotspots.distribution.limit', { threshold })}
        </Typography>
      </View>
      <Row align="flex-end" style={styles.plot}>
        {bins.map((bin) => (
          <HistogramBar key={bin.fromCm} bin={bin} maxCount={maxCount} />
        ))}
      </Row>
      <View style={styles.axis}>
        {TICKS_CM.map((gapCm) => (
          <Typography
            key={gapCm}
            variant="caption"
            color="textMuted"
            align="center"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={[styles.tick, { left: toAxisPercent(gapCm) }]}
          >
            {gapCm === LAST_GAP_BIN_CM ? `${gapCm}+` : gapCm}
          </Typography>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  limit: {
    position: 'absolute',
    top: 0,
    bottom: spacing.gutter,
    zIndex: 1,
    alignItems: 'flex-end',
    paddingRight: spacing.xs + spacing.xxs,
    borderRightWidth: sizes.focusBorder,
    borderColor: colors.text,
  },
  plot: {
    height: chartSizes.distributionHeight + spacing.xl,
    borderBottomWidth: sizes.border,
    borderColor: colors.borderStrong,
  },
  bar: {
    flex: 1,
    marginHorizontal: sizes.border,
    borderTopLeftRadius: chartSizes.distributionBarRadius,
    borderTopRightRadius: chartSizes.distributionBarRadius,
    overflow: 'hidden',
  },
  clearPart: { backgroundColor: colors.primaryOnNavy },
  closePart: { backgroundColor: colors.danger },
  axis: { height: spacing.gutter },
  tick: {
    position: 'absolute',
    top: spacing.xs,
    width: sizes.touchTarget,
    marginLeft: -sizes.touchTarget / 2,
  },
});
