import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorPresentation } from '../../components/errorPresentation';
import { Button, Card, Column, Notice, StatStrip, Typography } from '../../components/ui';
import { MIN_FREE_BYTES, type SyncSummary } from '../../domain/syncProgress';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFormatter } from '../../hooks/useFormatter';
import type { ErrorKind } from '../../lib/errors';
import { describeMissingItems } from './describeSummary';

interface ResultHeaderProps {
  summary: SyncSummary;
  errorKind: ErrorKind | null;
}

function getOutcome(
  errorKind: ErrorKind | null,
): 'incomplete' | 'cancelled' | 'paused' | 'stopped' {
  switch (errorKind) {
    case null:
      return 'incomplete';
    case 'cancelled':
      return 'cancelled';
    case 'storageFull':
      return 'paused';
    default:
      return 'stopped';
  }
}

function InterruptionNotice({ errorKind }: { errorKind: ErrorKind }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatBytes } = useFormatter();
  const isStorageFull = errorKind === 'storageFull';
  return (
    <Notice
      tone="warning"
      icon={getErrorPresentation(errorKind).icon}
      title={t(`errors.${errorKind}.title`)}
      message={
        isStorageFull
          ? t('sync.result.storageHint', { size: formatBytes(MIN_FREE_BYTES) })
          : t(`errors.${errorKind}.message`)
      }
    >
      {isStorageFull ? (
        <Button
          label={t('sync.result.freeUpSpace')}
          variant="text"
          onPress={() => navigation.navigate('Storage')}
        />
      ) : (
        <Button
          label={t('common.readManual')}
          variant="text"
          onPress={() => navigation.navigate('ManualChapter', { chapterId: 'troubleshooting' })}
        />
      )}
    </Notice>
  );
}

export function ResultHeader({ summary, errorKind }: ResultHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const title = t(`sync.result.${getOutcome(errorKind)}`);
  const details = describeMissingItems(summary, t);
  useAnnouncement(`${title}. ${details}`);

  return (
    <Column gap="md">
      <Card variant="navy">
        <Column gap="xs">
          <Typography variant="title" role="heading" color="white">
            {title}
          </Typography>
          {details !== '' && (
            <Typography variant="label" color="primaryOnNavy">
              {details}
            </Typography>
          )}
        </Column>
        <StatStrip
          stats={[
            { label: t('sync.stats.rides'), value: formatNumber(summary.rides.copied) },
            { label: t('sync.stats.clips'), value: formatNumber(summary.clips.copied) },
          ]}
        />
      </Card>
      {errorKind !== null && errorKind !== 'cancelled' && (
        <InterruptionNotice errorKind={errorKind} />
      )}
    </Column>
  );
}
