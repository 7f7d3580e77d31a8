import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LabeledProgress } from '../../components/progress/LabeledProgress';
import {
  ConfirmationSheet,
  TextField,
  Typography,
  type SheetVisibilityProps,
} from '../../components/ui';
import { useDeleteAllData } from '../../hooks/useDeletion';
import { useHeldEvidencePackages } from '../../hooks/useEvidence';
import { useToasts } from '../../hooks/useToasts';
import { HeldPackageChoices } from './HeldPackageChoices';

const CONFIRMATION_WORD = 'DELETE';

export function DeleteAllSheet({ isOpen, onClose }: SheetVisibilityProps): ReactElement {
  const { t } = useTranslation();
  const { showSuccess } = useToasts();
  const deleteAllData = useDeleteAllData();
  const heldPackages = useHeldEvidencePackages().data ?? [];
  const [releasedIds, setReleasedIds] = useState<string[]>([]);
  const [isConfirmed, setIsConfirmed] = useState(false);
  // The sheet keeps its content, and so its height, while it slides out.
  const isProgressShown = deleteAllData.isPending || (deleteAllData.isSuccess && !isOpen);

  function closeSheet(): void {
    setReleasedIds([]);
    setIsConfirmed(false);
    onClose();
  }

  function handleCancel(): void {
    deleteAllData.reset();
    closeSheet();
  }

  function handleConfirm(): void {
    const isHeldEvidenceKept = heldPackages.some(({ id }) => !releasedIds.includes(id));
    deleteAllData.mutate(releasedIds, {
      // The field returns empty, so a second attempt asks for the word again.
      onError: () => setIsConfirmed(false),
      onSuccess() {
        closeSheet();
        showSuccess(t(`settings.deleteAll.${isHeldEvidenceKept ? 'doneExceptHeld' : 'done'}`));
      },
    });
  }

  return (
    <ConfirmationSheet
      isOpen={isOpen}
      onClose={handleCancel}
      title={t('settings.deleteAll.title')}
      message={t('settings.deleteAll.message')}
      confirmLabel={t('settings.deleteAll.confirm')}
      isConfirmDisabled={!isConfirmed}
      isBusy={deleteAllData.isPending}
      onConfirm={handleConfirm}
    >
      {isProgressShown ? (
        <LabeledProgress
          label={t('settings.deleteAll.progress')}
          progress={deleteAllData.progress}
        />
      ) : (
        <>
          <Typography variant="label" color="textMuted">
            {t('settings.deleteAll.remains')}
          </Typography>
          {heldPackages.length > 0 && (
            <HeldPackageChoices
              packages={heldPackages}
              releasedIds={releasedIds}
              onChange={setReleasedIds}
            />
          )}
          <TextField
            isInSheet
            label={t('settings.deleteAll.field')}
            autoCapitalize="characters"
            autoCorrect={false}
            enterKeyHint="done"
            onChangeText={(text) => setIsConfirmed(text.trim() === CONFIRMATION_WORD)}
          />
        </>
      )}
    </ConfirmationSheet>
  );
}
