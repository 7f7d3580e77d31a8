import type { ReactElement } from 'react';

import { UnitIllustration } from '../../components/devices/UnitIllustration';
import { Card, Column, Typography } from '../../components/ui';
import { useAnnouncement } from '../../hooks/useAnnouncement';

interface PairingHeroProps {
  title: string;
  /** Shown while the radio is active, which also animates the illustration. */
  activityHint?: string;
}

export function PairingHero({ title, activityHint }: PairingHeroProps): ReactElement {
  const isActive = activityHint !== undefined;
  useAnnouncement(isActive ? title : undefined);
  return (
    <Card variant="navy">
      <UnitIllustration isScanning={isActive} />
      <Column gap="xs">
        <Typography variant="heading" role="heading" color="white" align="center">
          {title}
        </Typography>
        {isActive && (
          <Typography variant="label" color="primaryOnNavy" align="center">
            {activityHint}
          </Typography>
        )}
      </Column>
    </Card>
  );
}
