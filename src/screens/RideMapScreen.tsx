import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView } from '../components/QueryView';
import { Screen, SkeletonCards } from '../components/ui';
import { MapLegend } from '../features/rideDetail/MapLegend';
import { RideMap } from '../features/rideDetail/RideMap';
import { formatRideTitles } from '../features/rideDetail/rideTitles';
import { useFormatter } from '../hooks/useFormatter';
import { useRideDetail } from '../hooks/useRides';
import type { ScreenProps } from '../navigation/routes';
import { mapSizes } from '../theme/map';

export function RideMapScreen({ route }: ScreenProps<'RideMap'>): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const query = useRideDetail(route.params.rideId);
  return (
    <Screen
      {...(query.isSuccess
        ? formatRideTitles(query.data.ride, formatter)
        : { title: t('rides.detail.title') })}
      isScrollable={!query.isSuccess}
      footer={query.isSuccess && <MapLegend />}
    >
      <QueryView query={query} skeleton={<SkeletonCards heroHeight={mapSizes.inline} count={0} />}>
        {(detail) => <RideMap detail={detail} isFullScreen />}
      </QueryView>
    </Screen>
  );
}
