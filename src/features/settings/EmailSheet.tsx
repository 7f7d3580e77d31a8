import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmailField } from '../../components/EmailField';
import { ConfirmationSheet, type SheetVisibilityProps } from '../../components/ui';
import { useEmailDraft } from '../../hooks/useEmailDraft';
import { useSettings, useUpdateSettings } from '../../hooks/useSettings';
import { useToasts } from '../../hooks/useToasts';

/** The draft outlives the sheet, so a dismissal by accident loses no text. */
export function EmailSheet({ isOpen, onClose }: SheetVisibilityProps): ReactElement {
  const { t } = useTranslation();
  const { showSuccess } = useToasts();
  const draft = useEmailDraft(useSettings().consent.email);
  const updateSettings = useUpdateSettings();

  function saveEmail(email: string | null): void {
    updateSettings.mutate(
      { consent: { email } },
      {
        onSuccess() {
          onClose();
          showSuccess(t(email === null ? 'settings.email.removed' : 'settings.email.saved'));
        },
      },
    );
  }

  return (
    <ConfirmationSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('settings.email.title')}
      variant="primary"
      confirmLabel={t('common.save')}
      onConfirm={() => draft.submit(saveEmail)}
    >
      <EmailField draft={draft} isInSheet />
    </ConfirmationSheet>
  );
}
