import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from '../../components/ui';
import { useSettings, useUpdateSettings } from '../../hooks/useSettings';
import { SharingOffCard } from './SharingOffCard';
import { SharingOnCard } from './SharingOnCard';
import { SharingRules } from './SharingRules';

export function SharingCard(): ReactElement {
  const { t } = useTranslation();
  const { consent } = useSettings();
  const { mutate: updateSettings } = useUpdateSettings();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function turnSharingOn(): void {
    setIsSheetOpen(false);
    updateSettings({ consent: { shareStats: true } });
  }

  return (
    <>
      {consent.shareStats ? (
        <SharingOnCard />
      ) : (
        <SharingOffCard onTurnOn={() => setIsSheetOpen(true)} />
      )}
      <ConfirmationSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('sharing.turnOnSheet.title')}
        message={t('sharing.turnOnSheet.message')}
        confirmLabel={t('sharing.turnOnSheet.confirm')}
        variant="primary"
        onConfirm={turnSharingOn}
      >
        <SharingRules />
      </ConfirmationSheet>
    </>
  );
}
