import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LeaveGuard } from './LeaveGuard';

/** Asks before leaving the screen discards typed text. */
export function UnsavedChangesGuard({ hasChanges }: { hasChanges: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <LeaveGuard
      isActive={hasChanges}
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
    />
  );
}
