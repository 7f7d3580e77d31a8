import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useContentPadding } from '../../components/ui';
import type { FileImportEntry, FileImportStore } from '../../stores/fileImportStore';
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
  const isImporting = useStore(store, (state) => state.isImporting);
  const listRef = useRef<FlashListRef<FileImportEntry>>(null);
  const hasBottomBar = true;

  // The rider may have scrolled away from the progress before choosing more files.
  useEffect(() => {
    if (isImporting) {
      listRef.current?.scrollToTop();
    }
  }, [isImporting]);

  return (
    <FlashList
      ref={listRef}
      data={entries}
      getItemType={(entry) => entry.result.status}
      renderItem={({ item }) => (
        <View style={styles.item}>
          <FileResultCard entry={item} onOpenRide={onOpenRide} />
        </View>
      )}
      ListHeaderComponent={<ImportHero store={store} />}
      contentContainerStyle={useContentPadding(hasBottomBar)}
    />
  );
}

const styles = StyleSheet.create({ item: { paddingTop: spacing.md } });
