import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorNotice } from '../../components/ErrorNotice';
import { Button } from '../../components/ui';
import type { RideExportMutation } from '../../hooks/useRideExport';

/** The error of the last attempt, and a button for each destination. */
export function ExportActions({ mutation }: { mutation: RideExportMutation }): ReactElement {
  const { t } = useTranslation();
  const { mutate, error, isPending, variables: destination } = mutation;
  return (
    <>
      {error && <ErrorNotice error={error} />}
      <Button
        label={t('rideFiles.export.share')}
        icon="share-outline"
        isBusy={isPending && destination === 'share'}
        isDisabled={isPending}
        onPress={() => mutate('share')}
      />
      <Button
        label={t('rideFiles.export.saveToFiles')}
        icon="folder-outline"
        variant="secondary"
        isBusy={isPending && destination === 'files'}
        isDisabled={isPending}
        onPress={() => mutate('files')}
      />
    </>
  );
}
