import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Screen } from '../components/ui';
import { PairingError } from '../features/pairing/PairingError';
import { PairingIntro } from '../features/pairing/PairingIntro';
import { PairingProgress } from '../features/pairing/PairingProgress';
import { ScanResults } from '../features/pairing/ScanResults';
import { usePairing } from '../hooks/usePairing';
import { useSystem } from '../hooks/useSystem';
import { useToasts } from '../hooks/useToasts';
import type { ScreenProps } from '../navigation/routes';

export function PairingScreen({ navigation }: ScreenProps<'Pairing'>): ReactElement {
  const { t } = useTranslation();
  const { showSuccess } = useToasts();
  const system = useSystem();
  const { state, startScan, pairUnit } = usePairing(({ name }) => {
    system.playSuccessHaptic();
    showSuccess(t('devices.pairing.paired', { name }));
    navigation.popTo('Tabs', { screen: 'Devices' });
  });

  const title = t('devices.pairing.title');
  const skipButton = (
    <Button label={t('devices.pairing.skip')} variant="text" onPress={navigation.goBack} />
  );

  switch (state.step) {
    case 'intro':
      return (
        <Screen
          title={title}
          footer={
            <>
              <Button label={t('devices.pairing.search')} icon="bluetooth" onPress={startScan} />
              {skipButton}
            </>
          }
        >
          <PairingIntro />
        </Screen>
      );
    case 'scanning':
      return (
        <Screen title={title} footer={skipButton}>
          <ScanResults units={state.units} onSelect={pairUnit} />
        </Screen>
      );
    case 'connecting':
      return (
        <Screen
          title={title}
          footer={<Button label={t('common.cancel')} variant="secondary" onPress={startScan} />}
        >
          <PairingProgress unit={state.unit} />
        </Screen>
      );
    case 'failed':
      return (
        <Screen title={title}>
          <PairingError error={state.error} onRetry={startScan} />
          {skipButton}
        </Screen>
      );
  }
}
