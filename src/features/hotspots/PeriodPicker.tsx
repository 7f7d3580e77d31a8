import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Chip, Row } from '../../components/ui';
import { HOTSPOT_PERIODS, type HotspotPeriod } from '../../domain/hotspots';
import { spacing } from '../../theme';

interface PeriodPickerProps {
  period: HotspotPeriod;
  onChange: (period: HotspotPeriod) => void;
}

export function PeriodPicker({ period, onChange }: PeriodPickerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Row canWrap role="radiogroup" aria-label={t('hotspots.period')} style={styles.chips}>
      {HOTSPOT_PERIODS.map((option) => (
        <Chip
          key={option}
          role="radio"
          label={t(`hotspots.periods.${option}`)}
          accessibilityLabel={t(`hotspots.periodNames.${option}`)}
          isSelected={option === period}
          onPress={() => onChange(option)}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ chips: { columnGap: spacing.xs } });
