import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorPanel } from '../../components/ErrorPanel';
import { Button } from '../../components/ui';
import { getErrorKind } from '../../lib/errors';

interface PairingErrorProps {
  error: unknown;
  onRetry: () => void;
}

export function PairingError({ error, onRetry }: PairingErrorProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (getErrorKind(error) !== 'bluetoothUnsupported') {
    return <ErrorPanel error={error} onRetry={onRetry} />;
  }
  return (
    <ErrorPanel error={error}>
      <Button
        label={t('devices.importFile')}
        onPress={() => navigation.dispatch(StackActions.replace('FileImport'))}
      />
    </ErrorPanel>
  );
}
