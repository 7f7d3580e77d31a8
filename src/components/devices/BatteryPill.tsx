import type { ReactElement } from 'react';

import { isBatteryLow } from '../../domain/devices';
import { useFormatter } from '../../hooks/useFormatter';
import { Pill, type IconName } from '../ui';

const FULL_BATTERY_PCT = 75;

function getBatteryIcon(batteryPct: number): IconName {
  if (isBatteryLow(batteryPct)) {
    return 'battery-dead-outline';
  }
  return batteryPct >= FULL_BATTERY_PCT ? 'battery-full-outline' : 'battery-half-outline';
}

export function BatteryPill({ batteryPct }: { batteryPct: number }): ReactElement {
  const { formatPercent } = useFormatter();
  return (
    <Pill
      icon={getBatteryIcon(batteryPct)}
      label={formatPercent(batteryPct / 100)}
      tone={isBatteryLow(batteryPct) ? 'warning' : 'neutral'}
    />
  );
}
