import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, IconBadge, Row, Typography, type IconName } from '../../components/ui';

const RULES = [
  { name: 'counts', icon: 'grid-outline' },
  { name: 'hiddenAreas', icon: 'eye-off-outline' },
  { name: 'schedule', icon: 'time-outline' },
  { name: 'totals', icon: 'stats-chart-outline' },
] as const satisfies { name: string; icon: IconName }[];

export function SharingRules(): ReactElement {
  const { t } = useTranslation();
  return (
    <Column gap="lg">
      {RULES.map(({ name, icon }) => (
        <Row key={name} gap="md" align="flex-start" accessible>
          <IconBadge icon={icon} />
          <Column isFlexible gap="xxs">
            <Typography>{t(`sharing.rules.${name}.title`)}</Typography>
            <Typography variant="label" color="textMuted">
              {t(`sharing.rules.${name}.message`)}
            </Typography>
          </Column>
        </Row>
      ))}
    </Column>
  );
}
