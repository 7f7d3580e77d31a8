import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { WifiCredentialsCard } from '../../components/devices/WifiCredentialsCard';
import {
  Button,
  Card,
  Column,
  ListGroup,
  ListItem,
  Row,
  Section,
  Typography,
} from '../../components/ui';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useSyncProgress } from '../../hooks/useSync';
import { useSystem } from '../../hooks/useSystem';
import { colors } from '../../theme';
import { SyncLayout, type SyncViewProps } from './SyncLayout';

function ManualJoinHero({ session }: Pick<SyncViewProps, 'session'>): ReactElement {
  const { t } = useTranslation();
  const joinErrorKind = useSyncProgress(session, (progress) => progress.joinErrorKind);
  useAnnouncement(t('sync.manualJoin.title'));
  return (
    <Card variant="navy">
      <Column gap="xs">
        {joinErrorKind && (
          <Typography variant="label" color="primaryOnNavy">
            {t(`errors.${joinErrorKind}.title`)}
          </Typography>
        )}
        <Typography variant="title" role="heading" color="white">
          {t('sync.manualJoin.title')}
        </Typography>
      </Column>
      <Row gap="md">
        <ActivityIndicator color={colors.primaryOnNavy} aria-hidden />
        <Typography variant="label" color="primaryOnNavy">
          {t('sync.manualJoin.waiting')}
        </Typography>
      </Row>
    </Card>
  );
}

function ManualJoinSteps({ network }: { network: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('sync.manualJoin.stepsTitle')}>
      <ListGroup>
        <ListItem
          icon="settings-outline"
          title={t('sync.manualJoin.choose', { network })}
          subtitle={t('sync.manualJoin.chooseHint')}
        />
        <ListItem
          icon="return-down-back"
          title={t('sync.manualJoin.return')}
          subtitle={t('sync.manualJoin.returnHint')}
        />
      </ListGroup>
    </Section>
  );
}

export function ManualJoinView({ session, device }: SyncViewProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { openSettings } = useSystem();
  const footer = (
    <>
      <Button label={t('sync.manualJoin.openSettings')} onPress={() => openSettings('wifi')} />
      <Button label={t('common.cancel')} variant="text" onPress={navigation.goBack} />
    </>
  );
  return (
    <SyncLayout device={device} footer={footer}>
      <ManualJoinHero session={session} />
      {device && <WifiCredentialsCard device={device} copyable />}
      {device && <ManualJoinSteps network={device.wifiSsid} />}
    </SyncLayout>
  );
}
