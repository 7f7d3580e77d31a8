import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView } from '../components/QueryView';
import { IconButton, Screen, SkeletonCards } from '../components/ui';
import { DeleteRideSheet } from '../features/deletion/DeleteRideSheet';
import { RideMenu } from '../features/rideDetail/RideMenu';
import { RideOverview } from '../features/rideDetail/RideOverview';
import { useRideTitles } from '../features/rideDetail/useRideTitles';
import { RideExportSheet } from '../features/rideExport/RideExportSheet';
import { useRideDetail } from '../hooks/useRides';
import type { ScreenProps } from '../navigation/routes';
import { mapSizes } from '../theme/map';

export function RideDetailScreen({ route, navigation }: ScreenProps<'RideDetail'>): ReactElement {
  const { rideId } = route.params;
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'menu' | 'export' | 'delete' | null>(null);
  const [isDeleted, setIsDeleted] = useState(false);
  const query = useRideDetail(rideId, openSheet === 'delete' || isDeleted);
  const titles = useRideTitles(query.data?.ride);
  const closeSheet = (): void => setOpenSheet(null);

  function handleDeleted(): void {
    setIsDeleted(true);
    navigation.goBack();
  }

  return (
    <>
      <Screen
        {...titles}
        isScrollable={!query.isSuccess}
        actions={
          query.isSuccess && (
            <IconButton
              icon="ellipsis-horizontal"
              label={t('rides.detail.menu')}
              onPress={() => setOpenSheet('menu')}
            />
          )
        }
      >
        <QueryView query={query} skeleton={<SkeletonCards heroHeight={mapSizes.inline} />}>
          {(detail) => <RideOverview detail={detail} />}
        </QueryView>
      </Screen>
      <RideMenu
        isOpen={openSheet === 'menu'}
        onClose={closeSheet}
        onExport={() => setOpenSheet('export')}
        onDelete={() => setOpenSheet('delete')}
      />
      <RideExportSheet rideId={rideId} isOpen={openSheet === 'export'} onClose={closeSheet} />
      <DeleteRideSheet
        rideId={rideId}
        isOpen={openSheet === 'delete'}
        onClose={closeSheet}
        onDeleted={handleDeleted}
      />
    </>
  );
}
