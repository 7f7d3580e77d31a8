import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView } from '../components/QueryView';
import { Button, MessageView, Screen, SkeletonCards, SymbolIllustration } from '../components/ui';
import type { Hotspot } from '../domain/hotspots';
import { HotspotEvents } from '../features/hotspots/HotspotEvents';
import { useHotspotDetail } from '../hooks/useHotspots';
import type { ScreenProps } from '../navigation/routes';
import { mapSizes } from '../theme/map';

export function HotspotDetailScreen({
  route,
  navigation,
}: ScreenProps<'HotspotDetail'>): ReactElement {
  const { hotspotId, period } = route.params;
  const { t } = useTranslation();
  const query = useHotspotDetail(hotspotId, period);
  const detail = query.isSuccess ? query.data : null;

  function reportHazard({ lat, lon, closeCount, minGapCm }: Hotspot): void {
    const prefill = { position: { lat, lon }, closeCount, fallCount: 0, minGapCm };
    navigation.navigate('HazardReport', { prefill });
  }

  return (
    <Screen
      title={detail ? t('hotspots.name', { rank: detail.rank }) : t('hotspots.detail.title')}
      subtitle={t(`hotspots.periodNames.${period}`)}
      isScrollable={!detail}
      footer={
        detail && (
          <Button
            label={t('hotspots.detail.report')}
            icon="flag-outline"
            onPress={() => reportHazard(detail.hotspot)}
          />
        )
      }
    >
      <QueryView query={query} skeleton={<SkeletonCards heroHeight={mapSizes.inline} />}>
        {() =>
          detail ? (
            <HotspotEvents detail={detail} />
          ) : (
            <MessageView
              illustration={<SymbolIllustration icon="checkmark" tone="success" />}
              title={t('hotspots.detail.dissolved')}
              message={t('hotspots.detail.dissolvedMessage')}
            >
              <Button label={t('hotspots.detail.back')} onPress={navigation.goBack} />
            </MessageView>
          )
        }
      </QueryView>
    </Screen>
  );
}
