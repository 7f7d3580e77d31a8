import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet, Notice, type SheetVisibilityProps } from '../../components/ui';
import { useDeleteRide, useWaitingPackageCount } from '../../hooks/useDeletion';
import { useToasts } from '../../hooks/useToasts';

interface DeleteRideSheetProps extends SheetVisibilityProps {
  rideId: string;
  onDeleted: () => void;
}

export function DeleteRideSheet({
  rideId,
  isOpen,
  onClose,
  onDeleted,
}: DeleteRideSheetProps): ReactElement {
  const { t } = useTranslation();
  const { showSuccess } = useToasts();
  const deleteRide = useDeleteRide();
  const waitingCount = useWaitingPackageCount(rideId).data ?? 0;

  function handleDeleted(): void {
    onClose();
    showSuccess(t('settings.deleteRide.done'));
    onDeleted();
  }

  return (
    <ConfirmationSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('settings.deleteRide.title')}
      message={t('settings.deleteRide.message')}
      confirmLabel={t('settings.deleteRide.confirm')}
      isBusy={deleteRide.isPending}
      onConfirm={() => deleteRide.mutate(rideId, { onSuccess: handleDeleted })}
    >
      {waitingCount > 0 && (
        <Notice
          tone="warning"
          icon="warning-outline"
          message={t('settings.deleteRide.waiting', { count: waitingCount })}
        />
      )}
    </ConfirmationSheet>
  );
}
