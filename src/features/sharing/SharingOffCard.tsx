import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, Typography } from '../../components/ui';
import { PendingCount } from './PendingCount';
import { SharingIllustration } from './SharingIllustration';

export function SharingOffCard({ onTurnOn }: { onTurnOn: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <PendingCount count={0} isOn={false} />
      <SharingIllustration hasCells />
      <Typography variant="label" color="textMuted">
        {t('sharing.offMessage')}
      </Typography>
      <Button label={t('sharing.turnOn')} onPress={onTurnOn} />
    </Card>
  );
}
