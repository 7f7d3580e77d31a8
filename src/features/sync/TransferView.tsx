import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Typography } from '../../components/ui';
import { LeaveSyncGuard } from './LeaveSyncGuard';
import { SyncLayout, type SyncViewProps } from './SyncLayout';
import { SyncRideList } from './SyncRideList';
import { TransferHero } from './TransferHero';

export function TransferView({ session, device }: SyncViewProps): ReactElement {
  const { t } = useTranslation();
  const footer = (
    <>
      <Typography variant="label" color="textMuted" align="center">
        {t('sync.cancelHint')}
      </Typography>
      <Button label={t('common.cancel')} variant="secondary" onPress={session.cancel} />
    </>
  );
  return (
    <SyncLayout device={device} isScrollable={false} footer={footer}>
      <SyncRideList session={session} header={<TransferHero session={session} />} />
      <LeaveSyncGuard />
    </SyncLayout>
  );
}
