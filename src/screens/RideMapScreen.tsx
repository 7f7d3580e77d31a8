import type { ReactElement } from 'react';

import { QueryView } from '../components/QueryView';
import { Screen, SkeletonCards } from '../components/ui';
import { MapLegend } from '../features/rideDetail/MapLegend';
import { RideMap } from '../features/rideDetail/RideMap';
import { useRideTitles } from '../features/rideDetail/useRideTitles';
import { useRideDetail } from '../hooks/useRides';
import type { ScreenProps } from '../navigation/routes';
import { mapSizes } from '../theme/map';

export function RideMapScreen({ route }: ScreenProps<'RideMap'>): ReactElement {
  const query = useRideDetail(route.params.rideId);
  const titles = useRideTitles(query.data?.ride);
  return (
    <Screen {...titles} isScrollable={!query.isSuccess} footer={query.isSuccess && <MapLegend />}>
      <QueryView query={query} skeleton={<SkeletonCards heroHeight={mapSizes.inline} count={0} />}>
        {(detail) => <RideMap detail={detail} isFullScreen />}
      </QueryView>
    </Screen>
  );
}
