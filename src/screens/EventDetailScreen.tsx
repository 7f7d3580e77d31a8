import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView } from '../components/QueryView';
import { Screen, SkeletonCards } from '../components/ui';
import { EventOverview } from '../features/eventDetail/EventOverview';
import { useEvent } from '../hooks/useEvents';
import { useFormatter } from '../hooks/useFormatter';
import type { ScreenProps } from '../navigation/routes';
import { evidenceSizes } from '../theme/evidence';

export function EventDetailScreen({ route }: ScreenProps<'EventDetail'>): ReactElement {
  const { t } = useTranslation();
  const { formatInstant } = useFormatter();
  const query = useEvent(route.params.eventId);
  const { data } = query;
  return (
    <Screen
      title={data ? t(`common.eventTypes.${data.event.type}`) : t('event.title')}
      subtitle={data && formatInstant(data.event.at, 'longDateTime', data.ride.utcOffsetMinutes)}
    >
      <QueryView
        query={query}
        skeleton={<SkeletonCards count={2} heroHeight={evidenceSizes.playerSkeleton} />}
      >
        {({ event, ride }) => <EventOverview key={event.id} event={event} ride={ride} />}
      </QueryView>
    </Screen>
  );
}
