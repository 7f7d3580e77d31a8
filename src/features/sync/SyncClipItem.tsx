import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, ListItem, Pill, ProgressBar, Row, Typography } from '../../components/ui';
import type { SyncClip } from '../../domain/syncProgress';
import { useFormatter } from '../../hooks/useFormatter';
import { useSyncProgress, type SyncSession } from '../../hooks/useSync';
import type { Tone } from '../../theme';
import { FailureReason } from './FailureReason';

const STATUS_TONES: Record<SyncClip['status'], Tone> = {
  waiting: 'neutral',
  copying: 'primary',
  verifying: 'primary',
  ready: 'success',
  failed: 'danger',
  overwritten: 'warning',
};

interface SyncClipItemProps {
  session: SyncSession;
  clip: SyncClip;
  utcOffsetMinutes: number | undefined;
}

function useClipTitle({ clip, utcOffsetMinutes }: SyncClipItemProps): string {
  const { t } = useTranslation();
  const { formatGap, formatInstant } = useFormatter();
  const typeName = clip.eventType === 'fall' ? t('sync.fall') : t('common.eventTypes.overtake');
  const subject = clip.gapCm === null ? typeName : formatGap(clip.gapCm);
  return clip.at === null
    ? subject
    : `${subject} · ${formatInstant(clip.at, 'time', utcOffsetMinutes)}`;
}

function CopyingClipItem(props: SyncClipItemProps): ReactElement {
  const { t } = useTranslation();
  const { formatBytes } = useFormatter();
  const title = useClipTitle(props);
  const { sizeBytes } = props.clip;
  const copiedBytes = useSyncProgress(props.session, ({ transfer }) => transfer.itemAmount);
  return (
    <ListItem icon="videocam-outline" title={title}>
      <Column gap="sm">
        <Typography variant="label" color="textMuted" isNumeric>
          {t('sync.clipBytes', { copied: formatBytes(copiedBytes), total: formatBytes(sizeBytes) })}
        </Typography>
        <ProgressBar fraction={copiedBytes / sizeBytes} label={t('sync.clipProgress', { title })} />
      </Column>
    </ListItem>
  );
}

export function SyncClipItem(props: SyncClipItemProps): ReactElement {
  const { t } = useTranslation();
  const { formatBytes } = useFormatter();
  const title = useClipTitle(props);
  const { status, errorKind, sizeBytes } = props.clip;
  if (status === 'copying') {
    return <CopyingClipItem {...props} />;
  }
  const pill = <Pill label={t(`sync.clipStatus.${status}`)} tone={STATUS_TONES[status]} />;
  if (errorKind !== null) {
    return (
      <ListItem icon="videocam-off-outline" tone={STATUS_TONES[status]} title={title}>
        <FailureReason errorKind={errorKind} />
        <Row>{pill}</Row>
      </ListItem>
    );
  }
  return (
    <ListItem
      icon="videocam-outline"
      tone={status === 'waiting' ? 'neutral' : 'primary'}
      title={title}
      subtitle={formatBytes(sizeBytes)}
      trailing={pill}
    />
  );
}
