import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useContentPadding } from '../../components/ui';
import { useSyncProgress, type SyncSession } from '../../hooks/useSync';
import { spacing } from '../../theme';
import { SyncRideCard } from './SyncRideCard';

interface SyncRideListProps {
  session: SyncSession;
  header: ReactElement;
  footer?: ReactElement;
}

export function SyncRideList({ session, header, footer }: SyncRideListProps): ReactElement {
  // Each card subscribes to its own ride, because new data makes the list lay out every item.
  const rideCount = useSyncProgress(session, ({ rides }) => rides.length);
  const indexes = useMemo(() => [...Array(rideCount).keys()], [rideCount]);
  return (
    <FlashList
      data={indexes}
      keyExtractor={String}
      renderItem={({ item }) => (
        <View style={styles.spaced}>
          <SyncRideCard session={session} index={item} />
        </View>
      )}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ListFooterComponentStyle={styles.spaced}
      contentContainerStyle={useContentPadding(true)}
    />
  );
}

const styles = StyleSheet.create({ spaced: { paddingTop: spacing.md } });
