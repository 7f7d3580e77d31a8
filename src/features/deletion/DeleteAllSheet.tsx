import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatEventTitle } from '../../components/rides/eventPresentation';
import {
  ChoiceItem,
  ConfirmationSheet,
  ListGroup,
  Notice,
  TextField,
  Typography,
} from '../../components/ui';
import { useDeleteAllData } from '../../hooks/useDeletion';
import { useHeldEvidencePackages } from '../../hooks/useEvidence';
import { useFormatter } from '../../hooks/useFormatter';
import { useToasts } from '../../hooks/useToasts';

const CONFIRMATION_WORD = 'DELETE';

export function DeleteAllSheet({
  isOpen,
  onClose,
}: {
  isOpen: boolean;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { showSuccess } = useToasts();
  const formatter = useFormatter();
  const deleteAllData = useDeleteAllData();
  const heldPackages = useHeldEvidencePackages().data ?? [];
  const [releasedIds, setReleasedIds] = useState<string[]>([]);
  const [isConfirmed, setIsConfirmed] = useState(false);

  function closeSheet(): void {
    setReleasedIds([]);
    setIsConfirmed(false);
    onClose();
  }

  function toggleRelease(packageId: string): void {
    const otherIds = releasedIds.filter((id) => id !== packageId);
    setReleasedIds(releasedIds.includes(packageId) ? otherIds : [...otherIds, packageId]);
  }

  function handleConfirm(): void {
    const isHeldEvidenceKept = heldPackages.length > releasedIds.length;
    deleteAllData.mutate(releasedIds, {
      onSuccess() {
        closeSheet();
        showSuccess(t(`settings.deleteAll.${isHeldEvidenceKept ? 'doneExceptHeld' : 'done'}`));
      },
    });
  }

  return (
    <ConfirmationSheet
      isOpen={isOpen}
      onClose={closeSheet}
      title={t('settings.deleteAll.title')}
      message={t('settings.deleteAll.message')}
      confirmLabel={t('settings.deleteAll.confirm')}
      isConfirmDisabled={!isConfirmed}
      isBusy={deleteAllData.isPending}
      onConfirm={handleConfirm}
    >
      <Typography variant="label" color="textMuted">
        {t('settings.deleteAll.remains')}
      </Typography>
      {heldPackages.length > 0 && (
        <>
          <Notice tone="warning" icon="lock-closed" message={t('settings.deleteAll.held')} />
          <ListGroup>
            {heldPackages.map(({ id, facts }) => (
              <ChoiceItem
                key={id}
                title={formatEventTitle(facts, t, formatter)}
                subtitle={formatter.formatInstant(
                  facts.at,
                  'weekdayDateTime',
                  facts.utcOffsetMinutes,
                )}
                role="checkbox"
                isChecked={releasedIds.includes(id)}
                isDisabled={deleteAllData.isPending}
                onPress={() => toggleRelease(id)}
              />
            ))}
          </ListGroup>
        </>
      )}
      <TextField
        isInSheet
        label={t('settings.deleteAll.field')}
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="done"
        onChangeText={(text) => setIsConfirmed(text.trim() === CONFIRMATION_WORD)}
      />
    </ConfirmationSheet>
  );
}
