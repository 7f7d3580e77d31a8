import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MessageView, SymbolIllustration } from '../../components/ui';
import { summarizeSync } from '../../domain/syncProgress';
import { useSystem } from '../../hooks/useSystem';
import { useToasts } from '../../hooks/useToasts';
import { describeCopiedItems } from './describeSummary';
import { SyncLayout, type SyncViewProps } from './SyncLayout';
import { useLeaveSync } from './useLeaveSync';

/** Leaves the screen at once with a toast, and is visible only during that transition. */
export function CleanSyncView({ session, device }: SyncViewProps): ReactElement {
  const { t } = useTranslation();
  const { showSuccess } = useToasts();
  const system = useSystem();
  const isFocused = useIsFocused();
  const leaveSync = useLeaveSync(session.request);

  const finishSync = useEffectEvent(() => {
    system.playSuccessHaptic();
    showSuccess(describeCopiedItems(summarizeSync(session.store.getState().rides), t));
    leaveSync();
  });
  // The sync can end while the manual covers this screen. Leaving then would close the manual.
  useEffect(() => {
    if (isFocused) {
      finishSync();
    }
  }, [isFocused]);

  return (
    <SyncLayout device={device}>
      <MessageView
        illustration={<SymbolIllustration icon="checkmark" tone="success" />}
        title={t('sync.done.title')}
      />
    </SyncLayout>
  );
}
