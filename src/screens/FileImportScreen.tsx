import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Screen } from '../components/ui';
import { FileResultList } from '../features/fileImport/FileResultList';
import { ImportActions } from '../features/fileImport/ImportActions';
import { ImportIntro } from '../features/fileImport/ImportIntro';
import { useFileImport } from '../hooks/useFileImport';
import type { ScreenProps } from '../navigation/routes';

export function FileImportScreen({ navigation }: ScreenProps<'FileImport'>): ReactElement {
  const { t } = useTranslation();
  const fileImport = useFileImport();
  const hasFiles = useStore(fileImport.store, ({ entries }) => entries.length > 0);
  const openRide = useCallback(
    (rideId: string) => navigation.navigate('RideDetail', { rideId }),
    [navigation],
  );

  return (
    <Screen
      title={t('rideFiles.import.title')}
      isScrollable={!hasFiles}
      footer={
        <ImportActions
          fileImport={fileImport}
          onShowRides={() => navigation.popTo('Tabs', { screen: 'Rides' })}
        />
      }
    >
      {hasFiles ? (
        <FileResultList store={fileImport.store} onOpenRide={openRide} />
      ) : (
        <ImportIntro />
      )}
    </Screen>
  );
}
