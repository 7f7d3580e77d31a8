import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Device } from '../../domain/types';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useToasts } from '../../hooks/useToasts';
import { useCopyWifiPassword, useWifiPassword } from '../../hooks/useWifiPassword';
import { ErrorNotice } from '../ErrorNotice';
import { Button, Column, ListGroup, ListItem, Row } from '../ui';

const PASSWORD_MASK = '••••••••••';

interface WifiCredentialsCardProps {
  device: Pick<Device, 'id' | 'wifiSsid'>;
  /** Offers "Copy password" also while the password is hidden. */
  copyable?: boolean;
}

/** The unit's network name, and its password behind "Show". */
export function WifiCredentialsCard({
  device,
  copyable = false,
}: WifiCredentialsCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showSuccess } = useToasts();
  const { password, error, show, hide } = useWifiPassword(device.id);
  const copyPassword = useCopyWifiPassword(device.id);
  const isVisible = password !== undefined;
  const isNarrow = useIsNarrow();
  const visibilityButton = (
    <Button
      label={isVisible ? t('devices.wifi.hide') : t('devices.wifi.show')}
      variant="text"
      onPress={isVisible ? hide : show}
    />
  );

  function handleCopy(): void {
    copyPassword.mutate(undefined, { onSuccess: () => showSuccess(t('devices.wifi.copied')) });
  }

  return (
    <Column gap="sm">
      <ListGroup>
        <ListItem icon="wifi" title={device.wifiSsid} subtitle={t('devices.wifi.network')} />
        <ListItem
          icon="key-outline"
          title={password ?? PASSWORD_MASK}
          subtitle={t('devices.wifi.password')}
          trailing={isNarrow ? null : visibilityButton}
        >
          {isNarrow && <Row>{visibilityButton}</Row>}
        </ListItem>
        {(copyable || isVisible) && (
          <ListItem
            icon="copy-outline"
            title={t('devices.wifi.copy')}
            trailing={null}
            onPress={handleCopy}
          />
        )}
      </ListGroup>
      {error && (
        <ErrorNotice error={error} tone="warning">
          <Button
            label={t('devices.wifi.pairAgain')}
            variant="text"
            onPress={() => navigation.navigate('Pairing')}
          />
        </ErrorNotice>
      )}
    </Column>
  );
}
