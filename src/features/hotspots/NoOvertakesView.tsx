import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, MessageView, SymbolIllustration } from '../../components/ui';
import type { HotspotPeriod } from '../../domain/hotspots';

interface NoOvertakesViewProps {
  period: HotspotPeriod;
  onShowAll: () => void;
}

export function NoOvertakesView({ period, onShowAll }: NoOvertakesViewProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <MessageView
      illustration={<SymbolIllustration icon="flame-outline" />}
      title={t('hotspots.empty.title')}
      message={t('hotspots.empty.message')}
    >
      {period === 'all' ? (
        <Button label={t('hotspots.empty.back')} onPress={navigation.goBack} />
      ) : (
        <Button label={t('hotspots.empty.showAll')} onPress={onShowAll} />
      )}
    </MessageView>
  );
}
