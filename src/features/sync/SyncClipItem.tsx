import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, ListItem, Pill, ProgressBar, Typography } from '../../components/ui';
import type { SyncClip } from '../../domain/syncProgress';
import { useFormatter } from '../../hooks/useFormatter';
import { useSyncProgress, type SyncSession } from '../../hooks/useSync';
import { FailedItem } from './FailedItem';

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
  const statusLabel = t(`sync.clipStatus.${status}`);
  if (errorKind !== null) {
    return (
      <FailedItem item={props.clip} title={title} statusLabel={statusLabel} errorKind={errorKind} />
    );
  }
  return (
    <ListItem
      icon="videocam-outline"
      tone={status === 'waiting' ? 'neutral' : 'primary'}
      title={title}
      subtitle={formatBytes(sizeBytes)}
      trailing={<Pill label={statusLabel} tone={status === 'ready' ? 'success' : 'neutral'} />}
    />
  );
}
