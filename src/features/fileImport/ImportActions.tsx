import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Button, Typography } from '../../components/ui';
import type { FileImport } from '../../hooks/useFileImport';
import { countResults } from '../../stores/fileImportStore';

interface ImportActionsProps {
  fileImport: FileImport;
  onShowRides: () => void;
}

export function ImportActions({ fileImport, onShowRides }: ImportActionsProps): ReactElement {
  const { t } = useTranslation();
  const { store, isBusy, pickFiles, cancel } = fileImport;
  const isImporting = useStore(store, (state) => state.isImporting);
  const hasRides = useStore(
    store,
    ({ entries }) => countResults(entries, 'imported', 'duplicate') > 0,
  );

  if (isImporting) {
    return (
      <>
        <Typography variant="label" color="textMuted" align="center">
          {t('rideFiles.import.leaveHint')}
        </Typography>
        <Button label={t('common.cancel')} variant="secondary" onPress={cancel} />
      </>
    );
  }
  if (!hasRides) {
    return (
      <Button
        label={t('rideFiles.import.chooseFiles')}
        icon="folder-open-outline"
        isBusy={isBusy}
        onPress={pickFiles}
      />
    );
  }
  return (
    <>
      <Button label={t('rideFiles.import.showRides')} onPress={onShowRides} />
      <Button
        label={t('rideFiles.import.chooseMoreFiles')}
        variant="text"
        isBusy={isBusy}
        onPress={pickFiles}
      />
    </>
  );
}
