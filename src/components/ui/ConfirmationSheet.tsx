import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { Sheet, type SheetProps } from './Sheet';

interface ConfirmationSheetProps extends Omit<SheetProps, 'isDismissible'> {
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  variant?: 'danger' | 'primary';
  isBusy?: boolean;
  isConfirmDisabled?: boolean;
}

export function ConfirmationSheet({
  confirmLabel,
  cancelLabel,
  onConfirm,
  variant = 'danger',
  isBusy = false,
  isConfirmDisabled,
  children,
  ...sheetProps
}: ConfirmationSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet {...sheetProps} isDismissible={!isBusy}>
      {children}
      <Button
        label={confirmLabel}
        variant={variant}
        isBusy={isBusy}
        isDisabled={isConfirmDisabled}
        onPress={onConfirm}
      />
      <Button
        label={cancelLabel ?? t('common.cancel')}
        variant="secondary"
        isDisabled={isBusy}
        onPress={sheetProps.onClose}
      />
    </Sheet>
  );
}
