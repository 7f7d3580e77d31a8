import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useContentPadding } from '../../components/ui';
import { useSyncProgress, type SyncSession } from '../../hooks/useSync';
import { spacing } from '../../theme';
import { SyncRideCard } from './SyncRideCard';

/** Rides move when a stage changes, and the list must not scroll after them. */
const FIXED_SCROLL_POSITION = { disabled: true };

interface SyncRideListProps {
  session: SyncSession;
  header: ReactElement;
  footer?: ReactElement;
}

export function SyncRideList({ session, header, footer }: SyncRideListProps): ReactElement {
  const rides = useSyncProgress(session, (progress) => progress.rides);
  return (
    <FlashList
      data={rides}
      keyExtractor={(ride) => ride.deviceRideId}
      renderItem={({ item }) => (
        <View style={styles.spaced}>
          <SyncRideCard session={session} syncRide={item} />
        </View>
      )}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ListFooterComponentStyle={styles.spaced}
      maintainVisibleContentPosition={FIXED_SCROLL_POSITION}
      contentContainerStyle={useContentPadding(true)}
    />
  );
}

const styles = StyleSheet.create({ spaced: { paddingTop: spacing.md } });
