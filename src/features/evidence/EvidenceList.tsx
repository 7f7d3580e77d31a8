import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';

import { ExportSheet } from '../../components/evidence/ExportSheet';
import { useContentPadding } from '../../components/ui';
import type { EvidencePackage } from '../../domain/evidence';
import { EvidenceCard } from './EvidenceCard';

export function EvidenceList({ packages }: { packages: EvidencePackage[] }): ReactElement {
  const contentPadding = useContentPadding(true);
  // The selection outlasts the sheet, which keeps its content while it slides out.
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [isExportOpen, setIsExportOpen] = useState(false);
  const selectedPackage = packages.find(({ id }) => id === selectedId);

  function openExport(packageId: string): void {
    setSelectedId(packageId);
    setIsExportOpen(true);
  }

  return (
    <>
      <FlashList
        data={packages}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <EvidenceCard evidencePackage={item} onExport={openExport} />}
        // A new package is inserted at the top, where it must come into view.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={contentPadding}
      />
      {selectedPackage && (
        <ExportSheet
          evidencePackage={selectedPackage}
          isOpen={isExportOpen}
          onClose={() => setIsExportOpen(false)}
        />
      )}
    </>
  );
}
