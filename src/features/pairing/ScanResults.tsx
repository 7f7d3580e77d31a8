import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { UnitHero } from '../../components/devices/UnitHero';
import { ListGroup, SkeletonCards } from '../../components/ui';
import type { DiscoveredUnit } from '../../hooks/usePairing';
import { DiscoveredUnitItem } from './DiscoveredUnitItem';

interface ScanResultsProps {
  units: DiscoveredUnit[];
  onSelect: (unit: DiscoveredUnit) => void;
}

export function ScanResults({ units, onSelect }: ScanResultsProps): ReactElement {
  const { t } = useTranslation();
  if (units.length === 0) {
    return (
      <>
        <UnitHero
          title={t('devices.pairing.searching')}
          activityHint={t('devices.pairing.searchingHint')}
        />
        <SkeletonCards count={1} />
      </>
    );
  }
  return (
    <>
      <UnitHero
        title={t('devices.pairing.found', { count: units.length })}
        activityHint={t('devices.pairing.foundHint')}
      />
      <ListGroup>
        {units.map((unit) => (
          <DiscoveredUnitItem key={unit.bleId} unit={unit} onPress={() => onSelect(unit)} />
        ))}
      </ListGroup>
    </>
  );
}
