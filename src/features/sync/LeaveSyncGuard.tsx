import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from '../../components/ui';

/** Leaving the screen cancels the sync, so the back button and swipe ask first. */
export function LeaveSyncGuard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(true, ({ data }) => setBlockedAction(data.action));

  return (
    <ConfirmationSheet
      isOpen={blockedAction !== null}
      title={t('sync.leave.title')}
      message={t('sync.leave.message')}
      confirmLabel={t('sync.leave.confirm')}
      cancelLabel={t('sync.leave.cancel')}
      onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
}
