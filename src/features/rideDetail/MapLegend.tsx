import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Svg from 'react-native-svg';

import { MarkerSymbol } from '../../components/map/MarkerSymbol';
import { Row, Typography } from '../../components/ui';
import type { MapMarkerKind } from '../../platform';
import { sizes, spacing } from '../../theme';

const SWATCH_CENTER = { x: sizes.iconMedium / 2, y: sizes.iconMedium / 2 };

export function MapLegend(): ReactElement {
  const { t } = useTranslation();
  const entries: { kind: MapMarkerKind; label: string }[] = [
    { kind: 'close_overtake', label: t('rides.legend.close') },
    { kind: 'overtake', label: t('common.eventTypes.overtake') },
    { kind: 'fall', label: t('rides.legend.fall') },
    { kind: 'start', label: t('map.start') },
  ];
  return (
    <Row aria-hidden canWrap justify="center" style={styles.legend}>
      {entries.map(({ kind, label }) => (
        <Row key={kind} gap="xs">
          <Svg width={sizes.iconMedium} height={sizes.iconMedium}>
            <MarkerSymbol kind={kind} point={SWATCH_CENTER} />
          </Svg>
          <Typography variant="caption" color="textMuted">
            {label}
          </Typography>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ legend: { columnGap: spacing.lg, rowGap: spacing.xs } });
