import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { MapCell } from '../../components/map/mapContent';
import { MapPanel } from '../../components/map/MapPanel';
import { Column, Icon, Row, Typography } from '../../components/ui';
import { sizes } from '../../theme';
import { mapSizes } from '../../theme/map';

const LEGEND = [
  { name: 'incident', color: 'closeOvertakeMarker' },
  { name: 'overtake', color: 'primary' },
] as const;

export function PendingCellsMap({ cells }: { cells: MapCell[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <Column gap="sm">
      <MapPanel
        accessibilityLabel={t('sharing.map.label', { count: cells.length })}
        height={mapSizes.compact}
        cells={cells}
      />
      <Row canWrap gap="md" aria-hidden>
        {LEGEND.map(({ name, color }) => (
          <Row key={name} gap="xs">
            <Icon name="square" color={color} size={sizes.iconSmall} />
            <Typography variant="caption" color="textMuted">
              {t(`sharing.map.${name}`)}
            </Typography>
          </Row>
        ))}
      </Row>
      <Typography variant="label" color="textMuted">
        {t('sharing.map.caption')}
      </Typography>
    </Column>
  );
}
