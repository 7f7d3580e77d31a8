import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { UnitIllustration } from '../../components/devices/UnitIllustration';
import { Card, Column, Typography } from '../../components/ui';
import { useAnnouncement } from '../../hooks/useAnnouncement';

export function ConnectionProgress({ stage }: { stage: 'connecting' | 'joining' }): ReactElement {
  const { t } = useTranslation();
  const title = t(`sync.${stage}.title`);
  useAnnouncement(title);
  return (
    <Card variant="navy">
      <UnitIllustration isScanning />
      <Column gap="xs">
        <Typography variant="heading" role="heading" color="white" align="center">
          {title}
        </Typography>
        <Typography variant="label" color="primaryOnNavy" align="center">
          {t(`sync.${stage}.hint`)}
        </Typography>
      </Column>
    </Card>
  );
}
