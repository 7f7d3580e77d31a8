import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { UnitHero } from '../../components/devices/UnitHero';
import { WifiCredentialsCard } from '../../components/devices/WifiCredentialsCard';
import { Button, MessageView, Section, SymbolIllustration } from '../../components/ui';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { SyncLayout, type SyncViewProps } from './SyncLayout';

function LocationExplanation(): ReactElement {
  const { t } = useTranslation();
  useAnnouncement(t('sync.location.title'));
  return (
    <MessageView
      illustration={<SymbolIllustration icon="location-outline" />}
      title={t('sync.location.title')}
      message={t('sync.location.message')}
    />
  );
}

function JoinMethodButtons({ session }: Pick<SyncViewProps, 'session'>): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Button
        label={t('sync.location.continue')}
        onPress={() => session.chooseJoinMethod('automatic')}
      />
      <Button
        label={t('sync.location.joinByHand')}
        variant="text"
        onPress={() => session.chooseJoinMethod('manual')}
      />
    </>
  );
}

export function ConnectionView({
  session,
  device,
  stage,
}: SyncViewProps & { stage: 'connecting' | 'explainingLocation' | 'joining' }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isExplaining = stage === 'explainingLocation';
  const footer = isExplaining ? (
    <JoinMethodButtons session={session} />
  ) : (
    <Button label={t('common.cancel')} variant="secondary" onPress={navigation.goBack} />
  );
  return (
    <SyncLayout device={device} footer={footer}>
      {isExplaining ? (
        <LocationExplanation />
      ) : (
        <UnitHero title={t(`sync.${stage}.title`)} activityHint={t(`sync.${stage}.hint`)} />
      )}
      {device && (
        <Section title={t('devices.wifi.title')}>
          <WifiCredentialsCard device={device} />
        </Section>
      )}
    </SyncLayout>
  );
}
