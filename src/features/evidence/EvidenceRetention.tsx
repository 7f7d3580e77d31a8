import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet, ListGroup, ListItem, ToggleItem } from '../../components/ui';
import type { EvidencePackage } from '../../domain/evidence';
import { useSetEvidenceHeld } from '../../hooks/useEvidence';

interface EvidenceRetentionProps {
  evidencePackage: EvidencePackage;
  isDeleting: boolean;
  onDelete: () => void;
}

/** Hold and Delete. */
export function EvidenceRetention({
  evidencePackage: { id: packageId, held },
  isDeleting,
  onDelete,
}: EvidenceRetentionProps): ReactElement {
  const { t } = useTranslation();
  const { mutate: setHeld } = useSetEvidenceHeld();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ListGroup>
        <ToggleItem
          icon="lock-closed-outline"
          title={t('evidence.hold.title')}
          subtitle={t('evidence.hold.hint')}
          isOn={held}
          onChange={(isHeld) => setHeld({ packageId, isHeld })}
        />
        <ListItem
          icon="trash-outline"
          title={t('evidence.deletion.action')}
          subtitle={held ? t('evidence.deletion.heldHint') : undefined}
          isDestructive
          isDisabled={held}
          onPress={() => setIsConfirming(true)}
        />
      </ListGroup>
      <ConfirmationSheet
        isOpen={isConfirming}
        title={t('evidence.deletion.title')}
        message={t('evidence.deletion.message')}
        confirmLabel={t('evidence.deletion.confirm')}
        isBusy={isDeleting}
        onConfirm={onDelete}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
