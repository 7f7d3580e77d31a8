import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ExportSheet } from '../../components/evidence/ExportSheet';
import { Button } from '../../components/ui';
import type { EvidencePackage } from '../../domain/evidence';

export function ExportButton({
  evidencePackage,
}: {
  evidencePackage: EvidencePackage;
}): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const wasExported = evidencePackage.exportedAt !== null;
  return (
    <>
      <Button
        label={t(wasExported ? 'evidence.export.again' : 'evidence.export.action')}
        icon="share-outline"
        onPress={() => setIsOpen(true)}
      />
      <ExportSheet
        evidencePackage={evidencePackage}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
