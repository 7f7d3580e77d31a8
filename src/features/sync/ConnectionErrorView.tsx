import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ErrorPanel } from '../../components/ErrorPanel';
import { useOnForeground } from '../../hooks/useOnForeground';
import { LeewayError, type ErrorKind } from '../../lib/errors';
import { SyncLayout, type SyncViewProps } from './SyncLayout';

/**
 * These are retried on return from the system settings. A denied permission is not, because
 * Android's permission dialog also counts as a return, and the retry would show it again.
 */
const SETTINGS_ERROR_KINDS: ErrorKind[] = ['bluetoothOff', 'localNetworkDenied', 'wifiJoinFailed'];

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
      <ErrorPanel error={new LeewayError(errorKind, 'The sync failed')} onRetry={onRetry} />
    </SyncLayout>
  );
}
