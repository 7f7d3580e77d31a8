import type { TFunction } from 'i18next';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MessageView, SymbolIllustration } from '../../components/ui';
import { summarizeSync, type SyncSummary } from '../../domain/syncProgress';
import { useSystem } from '../../hooks/useSystem';
import { useToasts } from '../../hooks/useToasts';
import { SyncLayout, type SyncViewProps } from './SyncLayout';
import { useLeaveSync } from './useLeaveSync';

function describeCleanSync(summary: SyncSummary, t: TFunction): string {
  const { importedRideCount, readyClipCount } = summary;
  const rides = t('sync.rideCount', { count: importedRideCount });
  const clips = t('sync.clipCount', { count: readyClipCount });
  if (importedRideCount > 0 && readyClipCount > 0) {
    return t('sync.done.bothKinds', { rides, clips });
  }
  if (importedRideCount > 0 || readyClipCount > 0) {
    return t('sync.done.oneKind', { items: importedRideCount > 0 ? rides : clips });
  }
  return t('sync.done.nothingNew');
}

/** Leaves the screen at once with a toast, and is visible only during that transition. */
export function CleanSyncView({ session, device }: SyncViewProps): ReactElement {
  const { t } = useTranslation();
  const { showSuccess } = useToasts();
  const system = useSystem();
  const leaveSync = useLeaveSync(session.request);

  const finishSync = useEffectEvent(() => {
    system.playSuccessHaptic();
    showSuccess(describeCleanSync(summarizeSync(session.store.getState().rides), t));
    leaveSync();
  });
  useEffect(() => finishSync(), []);

  return (
    <SyncLayout device={device}>
      <MessageView
        illustration={<SymbolIllustration icon="checkmark" tone="success" />}
        title={t('sync.done.title')}
      />
    </SyncLayout>
  );
}
