import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { MissingClipReason } from '../../domain/evidence';
import { useDevices } from '../../hooks/useDevices';
import { Button, type IconName } from '../ui';
import { VideoPlaceholder } from './VideoPlaceholder';

const ICONS: Record<MissingClipReason, IconName> = {
  noCamera: 'videocam-off-outline',
  notRecorded: 'videocam-off-outline',
  pending: 'time-outline',
  downloading: 'sync-outline',
  failed: 'alert-circle-outline',
  removed: 'download-outline',
  overwritten: 'videocam-off-outline',
  rideDeleted: 'videocam-off-outline',
  notAttached: 'time-outline',
};

interface MissingClipPanelProps {
  reason: MissingClipReason;
  deviceId: string;
  clipId: string | undefined;
}

/** Says why there is no video, and offers the download when the unit may still have it. */
export function MissingClipPanel({
  reason,
  deviceId,
  clipId,
}: MissingClipPanelProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: devices } = useDevices();
  const texts = {
    icon: ICONS[reason],
    title: t(`event.missingClip.${reason}.title`),
    message: t(`event.missingClip.${reason}.message`),
  };

  if (!devices || (reason !== 'pending' && reason !== 'failed' && reason !== 'removed')) {
    return <VideoPlaceholder {...texts} />;
  }
  if (!devices.some((device) => device.id === deviceId)) {
    return (
      <VideoPlaceholder {...texts} message={t('event.missingClip.notPaired')}>
        <Button
          label={t('event.missingClip.actions.pair')}
          variant="textOnNavy"
          onPress={() => navigation.navigate('Pairing')}
        />
      </VideoPlaceholder>
    );
  }
  return (
    <VideoPlaceholder {...texts}>
      <Button
        label={t(`event.missingClip.actions.${reason}`)}
        variant="textOnNavy"
        onPress={() => navigation.navigate('Sync', { deviceId, clipId })}
      />
    </VideoPlaceholder>
  );
}
