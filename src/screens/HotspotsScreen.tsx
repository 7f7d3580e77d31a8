import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView } from '../components/QueryView';
import { Screen, SkeletonCards } from '../components/ui';
import type { HotspotPeriod } from '../domain/hotspots';
import { HotspotRanking } from '../features/hotspots/HotspotRanking';
import { NoOvertakesView } from '../features/hotspots/NoOvertakesView';
import { PeriodPicker } from '../features/hotspots/PeriodPicker';
import { useHotspotOverview } from '../hooks/useHotspots';
import { mapSizes } from '../theme/map';

export function HotspotsScreen(): ReactElement {
  const { t } = useTranslation();
  const [period, setPeriod] = useState<HotspotPeriod>('all');
  const query = useHotspotOverview(period);
  const hasOvertakes = query.isSuccess && query.data.distribution.overtakeCount > 0;
  const periodPicker = <PeriodPicker period={period} onChange={setPeriod} />;
  return (
    <Screen
      title={t('hotspots.title')}
      subtitle={t('hotspots.subtitle')}
      isScrollable={!hasOvertakes}
    >
      {!hasOvertakes && periodPicker}
      <QueryView query={query} skeleton={<SkeletonCards heroHeight={mapSizes.inline} />}>
        {(overview) =>
          hasOvertakes ? (
            <HotspotRanking overview={overview} period={period} periodPicker={periodPicker} />
          ) : (
            <NoOvertakesView period={period} onShowAll={() => setPeriod('all')} />
          )
        }
      </QueryView>
    </Screen>
  );
}
