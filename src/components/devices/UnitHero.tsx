import type { ReactElement } from 'react';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Card, Column, Typography } from '../ui';
import { UnitIllustration } from './UnitIllustration';

interface UnitHeroProps {
  title: string;
  /** Shown while the radio is active, which also animates the illustration. */
  activityHint?: string;
}

export function UnitHero({ title, activityHint }: UnitHeroProps): ReactElement {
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
