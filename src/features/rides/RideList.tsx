import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ErrorPanel } from '../../components/ErrorPanel';
import { Button, MessageView, SkeletonCards, SymbolIllustration } from '../../components/ui';
import { isFilterActive, NO_RIDE_FILTER } from '../../domain/rideFilter';
import type { SummarizedRide } from '../../domain/rideSummary';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useDevices } from '../../hooks/useDevices';
import { useRideCount, useRideFilter, useRideList, useWeeklyTotals } from '../../hooks/useRides';
import { spacing } from '../../theme';
import { NoRidesView } from './NoRidesView';
import { RideCard } from './RideCard';
import { RideListToolbar } from './RideListToolbar';
import { RidesHero } from './RidesHero';

function renderRide({ item }: { item: SummarizedRide }): ReactElement {
  return <RideCard ride={item} />;
}

function NoMatchView({ onClear }: { onClear: () => void }): ReactElement {
  const { t } = useTranslation();
  useAnnouncement(t('rides.noMatch.title'));
  return (
    <MessageView
      illustration={<SymbolIllustration icon="search-outline" />}
      title={t('rides.noMatch.title')}
      message={t('rides.noMatch.message')}
    >
      <Button label={t('rides.filter.clear')} variant="secondary" onPress={onClear} />
    </MessageView>
  );
}

export function RideList(): ReactElement {
  const [filter, setFilter] = useRideFilter();
  const query = useRideList(filter);
  const weeksQuery = useWeeklyTotals();
  const error = query.error ?? weeksQuery.error;
  const listRef = useRef<FlashListRef<SummarizedRide>>(null);
  useScrollToTop(listRef);
  const hasNoMatch = !error && query.data?.length === 0;
  const hasNoRides = hasNoMatch && !isFilterActive(filter);
  const hasNoUnit = useDevices().data?.length === 0;
  const rideCount = useRideCount().data;

  // A filter that outlived the last ride would hide the empty state, and then the next sync's rides.
  useEffect(() => {
    if (rideCount === 0) {
      setFilter(NO_RIDE_FILTER);
    }
  }, [rideCount, setFilter]);

  function reload(): void {
    void query.refetch();
    void weeksQuery.refetch();
  }

  async function loadNextPage(): Promise<void> {
    if (query.isRefetching) {
      // Fetching a page would cancel the running refresh, so this call only waits for it.
      await query.fetchNextPage({ cancelRefetch: false });
    }
    if (query.hasNextPage) {
      await query.fetchNextPage({ cancelRefetch: false });
    }
  }

  return (
    <FlashList
      ref={listRef}
      data={error ? undefined : query.data}
      keyExtractor={(ride) => ride.id}
      renderItem={renderRide}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        <>
          <RidesHero
            weeks={weeksQuery.data}
            hasChart={!hasNoRides && !error}
            hasSyncButton={!(hasNoRides && hasNoUnit)}
          />
          {!hasNoRides && <RideListToolbar />}
        </>
      }
      ListFooterComponent={
        <View style={[styles.footer, hasNoRides && styles.emptyFooter]}>
          {error && <ErrorPanel error={error} onRetry={reload} />}
          {!error && query.isPending && <SkeletonCards />}
          {!error && query.hasNextPage && <SkeletonCards count={1} />}
          {hasNoRides && <NoRidesView hasNoUnit={hasNoUnit} />}
          {hasNoMatch && !hasNoRides && <NoMatchView onClear={() => setFilter(NO_RIDE_FILTER)} />}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
  emptyFooter: { paddingTop: '8%' },
});
