import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { BarChart } from 'react-native-chart-kit/v2';
import { Rect } from 'react-native-svg';

import type { WeekTotals } from '../../domain/weeklyTotals';
import { useFormatter } from '../../hooks/useFormatter';
import { colors, fonts, spacing, typeScale } from '../../theme';
import { chartSizes } from '../../theme/charts';
import { formatDay } from './dayFormat';

/** A week without rides keeps a flat bar, so that the time axis has no holes. */
const MIN_BAR_FRACTION = 0.04;
/** The chart pads its plot; this much overhang aligns the bars with the text above them. */
const OVERHANG = spacing.lg;

const CHART_THEME = {
  background: colors.navy,
  plotBackground: colors.navy,
  mutedText: colors.primaryOnNavy,
  text: colors.primaryOnNavy,
  typography: { fontFamily: fonts.regular, axisLabelSize: typeScale.caption.fontSize },
};

interface WeeklyChartProps {
  weeks: WeekTotals[];
  selectedIndex: number;
  /** The selected week and its distance, for screen readers. */
  valueText: string;
  onSelect: (index: number) => void;
}

export function WeeklyChart({
  weeks,
  selectedIndex,
  valueText,
  onSelect,
}: WeeklyChartProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { width } = useWindowDimensions();
  const maxDistanceM = Math.max(1, ...weeks.map((week) => week.distanceM));
  const bars = weeks.map((week) => ({
    label: formatDay(week.firstDay, 'dayMonth', formatter),
    fraction: Math.max(MIN_BAR_FRACTION, week.distanceM / maxDistanceM),
  }));

  function selectNeighbor(actionName: string): void {
    const index = selectedIndex + (actionName === 'increment' ? 1 : -1);
    if (index >= 0 && index < weeks.length) {
      onSelect(index);
    }
  }

  return (
    <View
      accessible
      role="slider"
      aria-label={t('rides.week.chart')}
      aria-valuetext={valueText}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) => selectNeighbor(nativeEvent.actionName)}
      style={styles.frame}
    >
      <View aria-hidden>
        <BarChart
          data={bars}
          xKey="label"
          yKey="fraction"
          yDomain={[0, 1]}
          width={width - 2 * (spacing.gutter - OVERHANG)}
          height={chartSizes.weeklyHeight}
          theme={CHART_THEME}
          barRadius={chartSizes.weeklyBarRadius}
          barWidthRatio={0.82}
          showHorizontalGridLines={false}
          showYAxisLabels={false}
          formatYLabel={() => ''}
          tooltip={false}
          selectionAnimation={false}
          interaction={{ mode: 'tap', onSelect: ({ dataIndex }) => onSelect(dataIndex) }}
          renderBar={({ bar: { x, y, width: barWidth, height, dataIndex }, radius }) => (
            <Rect
              {...{ x, y, height }}
              width={barWidth}
              rx={radius}
              fill={dataIndex === selectedIndex ? colors.primaryOnNavy : colors.navyMuted}
            />
          )}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { marginHorizontal: -OVERHANG } });
