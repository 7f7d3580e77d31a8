import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useContentPadding } from '../../components/ui';
import type { FileImportStore } from '../../stores/fileImportStore';
import { spacing } from '../../theme';
import { FileResultCard } from './FileResultCard';
import { ImportHero } from './ImportHero';

interface FileResultListProps {
  store: FileImportStore;
  onOpenRide: (rideId: string) => void;
}

/** A virtualised list, because a sensor's SD card holds hundreds of files. */
export function FileResultList({ store, onOpenRide }: FileResultListProps): ReactElement {
  const entries = useStore(store, (state) => state.entries);
  const hasFooter = true;
  return (
    <FlashList
      data={entries}
      getItemType={(entry) => entry.result.status}
      renderItem={({ item }) => (
        <View style={styles.item}>
          <FileResultCard entry={item} onOpenRide={onOpenRide} />
        </View>
      )}
      ListHeaderComponent={<ImportHero store={store} />}
      contentContainerStyle={useContentPadding(hasFooter)}
    />
  );
}

const styles = StyleSheet.create({ item: { paddingTop: spacing.md } });
