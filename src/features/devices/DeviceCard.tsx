import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BatteryPill } from '../../components/devices/BatteryPill';
import { UnitThumbnail } from '../../components/devices/UnitIllustration';
import { Button, Card, Column, Icon, Pill, Row, Touchable, Typography } from '../../components/ui';
import { getChosenThresholdCm, isThresholdPending } from '../../domain/devices';
import type { Device } from '../../domain/types';
import { useFormatter } from '../../hooks/useFormatter';
import { useLastSyncText } from './useLastSyncText';

interface DeviceCardProps {
  device: Device;
  /** Gives this card the screen's filled button. */
  isPrimary: boolean;
}

export function DeviceCard({ device, isPrimary }: DeviceCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatGap, formatPercent } = useFormatter();
  const { id: deviceId, name, batteryPct } = device;
  const lastSyncText = useLastSyncText(device);
  const firmwareText = t('devices.firmwareVersion', { version: device.firmware });
  const pendingText =
    isThresholdPending(device) &&
    t('devices.threshold.pendingValue', { threshold: formatGap(getChosenThresholdCm(device)) });
  const batteryText =
    batteryPct !== null && t('devices.batteryLevel', { level: formatPercent(batteryPct / 100) });

  return (
    <Card>
      <Touchable
        aria-label={[name, lastSyncText, firmwareText, batteryText, pendingText]
          .filter(Boolean)
          .join(', ')}
        onPress={() => navigation.navigate('DeviceDetail', { deviceId })}
      >
        <Column gap="md">
          <Row gap="md">
            <UnitThumbnail />
            <Column isFlexible gap="xxs">
              <Typography weight="medium">{name}</Typography>
              <Typography variant="label" color="textMuted">
                {lastSyncText}
              </Typography>
            </Column>
            <Icon name="chevron-forward" color="textMuted" />
          </Row>
          <Row gap="sm" canWrap>
            {batteryPct !== null && <BatteryPill batteryPct={batteryPct} />}
            <Pill label={firmwareText} />
            {pendingText && <Pill label={pendingText} icon="time-outline" tone="warning" />}
          </Row>
        </Column>
      </Touchable>
      <Button
        label={t('devices.syncRides')}
        accessibilityLabel={t('devices.syncRidesFrom', { name })}
        icon="sync"
        variant={isPrimary ? 'primary' : 'secondary'}
        onPress={() => navigation.navigate('Sync', { deviceId })}
      />
    </Card>
  );
}
