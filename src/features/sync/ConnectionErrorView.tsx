import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorPanel } from '../../components/ErrorPanel';
import { Button, MessageView, SymbolIllustration } from '../../components/ui';
import { useOnForeground } from '../../hooks/useOnForeground';
import { LeewayError, type ErrorKind } from '../../lib/errors';
import { SyncLayout, type SyncViewProps } from './SyncLayout';

/**
 * These are retried on return from the system settings. A denied permission is not, because
 * Android's permission dialog also counts as a return, and the retry would show it again.
 */
const SETTINGS_ERROR_KINDS: ErrorKind[] = ['bluetoothOff', 'localNetworkDenied', 'wifiJoinFailed'];

function UnpairedMessage(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <MessageView
      illustration={<SymbolIllustration icon="bluetooth" tone="warning" />}
      title={t('sync.unpaired.title')}
      message={t('sync.unpaired.message')}
    >
      <Button
        label={t('devices.pairUnit')}
        onPress={() => navigation.dispatch(StackActions.replace('Pairing'))}
      />
    </MessageView>
  );
}

interface ConnectionErrorViewProps extends Pick<SyncViewProps, 'device'> {
  errorKind: ErrorKind;
  onRetry: () => void;
}

/** A sync that ended before it had anything to copy. */
export function ConnectionErrorView({
  device,
  errorKind,
  onRetry,
}: ConnectionErrorViewProps): ReactElement {
  const navigation = useNavigation();
  useOnForeground(() => {
    if (SETTINGS_ERROR_KINDS.includes(errorKind) && navigation.isFocused()) {
      onRetry();
    }
  });
  return (
    <SyncLayout device={device}>
      {errorKind === 'notFound' ? (
        <UnpairedMessage />
      ) : (
        <ErrorPanel error={new LeewayError(errorKind, 'The sync failed')} onRetry={onRetry} />
      )}
    </SyncLayout>
  );
}
