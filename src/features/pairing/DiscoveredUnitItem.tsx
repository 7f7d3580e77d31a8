import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { BatteryPill } from '../../components/devices/BatteryPill';
import { ListItem, Pill, Row } from '../../components/ui';
import { getSignalStrength } from '../../domain/devices';
import { useDevices } from '../../hooks/useDevices';
import { useFormatter } from '../../hooks/useFormatter';
import type { DiscoveredUnit } from '../../hooks/usePairing';
import { colors } from '../../theme';
import { SignalBadge } from './SignalBadge';

interface DiscoveredUnitItemProps {
  unit: DiscoveredUnit;
  /** Undefined while the unit is being paired. */
  onPress?: () => void;
}

export function DiscoveredUnitItem({ unit, onPress }: DiscoveredUnitItemProps): ReactElement {
  const { t } = useTranslation();
  const { formatPercent } = useFormatter();
  const isPaired = useDevices().data?.some((device) => device.bleId === unit.bleId);
  const { rssiDbm, batteryPct } = unit;
  const name = unit.name ?? t('devices.pairing.unnamedUnit');
  const strength = rssiDbm === null ? null : getSignalStrength(rssiDbm);
  const signalText = strength ? t(`devices.pairing.signal.${strength}`) : undefined;
  const labelParts = [
    name,
    signalText,
    batteryPct !== null && t('devices.batteryLevel', { level: formatPercent(batteryPct / 100) }),
    isPaired && t('devices.pairing.alreadyPaired'),
  ];

  return (
    <ListItem
      aria-label={labelParts.filter(Boolean).join(', ')}
      leading={<SignalBadge strength={strength} />}
      title={name}
      subtitle={signalText}
      trailing={
        onPress ? (
          batteryPct !== null && <BatteryPill batteryPct={batteryPct} />
        ) : (
          <ActivityIndicator color={colors.primary} aria-hidden />
        )
      }
      onPress={onPress}
    >
      {isPaired && (
        <Row>
          <Pill label={t('devices.pairing.alreadyPaired')} tone="success" />
        </Row>
      )}
    </ListItem>
  );
}
