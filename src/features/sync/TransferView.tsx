import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LeaveGuard } from '../../components/LeaveGuard';
import { Button, Typography } from '../../components/ui';
import { SyncLayout, type SyncViewProps } from './SyncLayout';
import { SyncRideList } from './SyncRideList';
import { TransferHero } from './TransferHero';

export function TransferView({ session, device }: SyncViewProps): ReactElement {
  const { t } = useTranslation();
  const cancelButton = (
    <Button label={t('common.cancel')} variant="secondary" onPress={session.cancel} />
  );
  const cancelHint = (
    <Typography variant="label" color="textMuted" align="center">
      {t('sync.cancelHint')}
    </Typography>
  );
  return (
    <SyncLayout device={device} isScrollable={false} footer={cancelButton}>
      <SyncRideList
        session={session}
        header={<TransferHero session={session} />}
        footer={cancelHint}
      />
      <LeaveGuard
        isActive
        title={t('sync.leave.title')}
        message={t('sync.leave.message')}
        confirmLabel={t('sync.leave.confirm')}
        cancelLabel={t('sync.leave.cancel')}
      />
    </SyncLayout>
  );
}
