import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { UnitHero } from '../../components/devices/UnitHero';
import { ListGroup } from '../../components/ui';
import type { DiscoveredUnit } from '../../hooks/usePairing';
import { DiscoveredUnitItem } from './DiscoveredUnitItem';

export function PairingProgress({ unit }: { unit: DiscoveredUnit }): ReactElement {
  const { t } = useTranslation();
  const name = unit.name ?? t('devices.pairing.unnamedUnit');
  return (
    <>
      <UnitHero
        title={t('devices.pairing.connecting', { name })}
        activityHint={t('devices.pairing.connectingHint')}
      />
      <ListGroup>
        <DiscoveredUnitItem unit={unit} />
      </ListGroup>
    </>
  );
}
