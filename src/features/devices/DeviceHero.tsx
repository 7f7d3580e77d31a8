import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { UnitIllustration } from '../../components/devices/UnitIllustration';
import { Card, StatStrip } from '../../components/ui';
import type { Device } from '../../domain/types';
import { useDeviceRideCounts } from '../../hooks/useDevices';
import { useFormatter } from '../../hooks/useFormatter';

const MISSING_VALUE = '–';

export function DeviceHero({ device }: { device: Device }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber, formatPercent } = useFormatter();
  const counts = useDeviceRideCounts(device.id).data;
  const { batteryPct, firmware } = device;
  return (
    <Card variant="navy">
      <UnitIllustration />
      <StatStrip
        stats={[
          {
            label: t('devices.battery'),
            value: batteryPct === null ? MISSING_VALUE : formatPercent(batteryPct / 100),
          },
          { label: t('devices.firmware'), value: firmware },
          {
            label: t('devices.rides'),
            value: counts ? formatNumber(counts.rideCount) : MISSING_VALUE,
          },
        ]}
      />
    </Card>
  );
}
