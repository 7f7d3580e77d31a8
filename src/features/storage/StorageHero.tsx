import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Column, StatStrip, Typography } from '../../components/ui';
import { useFormatter } from '../../hooks/useFormatter';
import type { StorageUsage } from '../../services/deletion/storageService';

export function StorageHero({ usage }: { usage: StorageUsage }): ReactElement {
  const { t } = useTranslation();
  const { formatBytes } = useFormatter();
  return (
    <Card variant="navy">
      <Column accessible>
        <Typography variant="label" color="primaryOnNavy">
          {t('settings.storage.used')}
        </Typography>
        <Typography variant="display" color="white">
          {formatBytes(usage.clipBytes + usage.evidenceBytes)}
        </Typography>
      </Column>
      <StatStrip
        stats={[
          { label: t('settings.storage.videos'), value: formatBytes(usage.clipBytes) },
          { label: t('settings.storage.evidence'), value: formatBytes(usage.evidenceBytes) },
          { label: t('settings.storage.free'), value: formatBytes(usage.freeBytes) },
        ]}
      />
    </Card>
  );
}
