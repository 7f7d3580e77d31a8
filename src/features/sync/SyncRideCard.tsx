import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { RouteThumbnail } from '../../components/rides/RouteThumbnail';
import { Icon, ListGroup, ListItem } from '../../components/ui';
import type { SyncRide } from '../../domain/syncProgress';
import { useFormatter } from '../../hooks/useFormatter';
import { useSyncProgress, type SyncSession } from '../../hooks/useSync';
import { colors, sizes } from '../../theme';
import { FailedItem } from './FailedItem';
import { SyncClipItem } from './SyncClipItem';

const RIDE_WITHOUT_ROUTE = { thumbnail: [] };

function StatusIndicator({ status }: Pick<SyncRide, 'status'>): ReactElement | null {
  if (status === 'importing') {
    return <ActivityIndicator color={colors.primary} aria-hidden />;
  }
  return status === 'waiting' ? null : (
    <Icon name="checkmark-circle" color="success" size={sizes.iconLarge} />
  );
}

function RideItem({ item }: { item: SyncRide }): ReactElement {
  const { listedStartedAt, status, errorKind, ride } = item;
  const { t } = useTranslation();
  const { formatDistance, formatInstant } = useFormatter();
  const statusLabel = t(`sync.rideStatus.${status}`);
  const startedAt = ride ? ride.startedAt : listedStartedAt;
  const title = formatInstant(startedAt, 'weekdayDateTime', ride?.utcOffsetMinutes);
  if (errorKind !== null) {
    return <FailedItem item={item} title={title} statusLabel={statusLabel} errorKind={errorKind} />;
  }
  return (
    <ListItem
      leading={<RouteThumbnail ride={ride ?? RIDE_WITHOUT_ROUTE} />}
      title={title}
      subtitle={ride ? `${formatDistance(ride.distanceM)} · ${statusLabel}` : statusLabel}
      trailing={<StatusIndicator status={status} />}
    />
  );
}

export function SyncRideCard({
  session,
  index,
}: {
  session: SyncSession;
  index: number;
}): ReactElement | null {
  const syncRide = useSyncProgress(session, ({ rides }) => rides[index]);
  if (!syncRide) {
    return null;
  }
  return (
    <ListGroup>
      <RideItem item={syncRide} />
      {syncRide.clips.map((clip) => (
        <SyncClipItem
          key={clip.id}
          session={session}
          clip={clip}
          utcOffsetMinutes={syncRide.ride?.utcOffsetMinutes}
        />
      ))}
    </ListGroup>
  );
}
