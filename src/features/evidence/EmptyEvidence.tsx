import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, MessageView, SymbolIllustration } from '../../components/ui';

export function EmptyEvidence(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <MessageView
      illustration={<SymbolIllustration icon="shield-checkmark-outline" />}
      title={t('evidence.empty.title')}
      message={t('evidence.empty.message')}
    >
      <Button
        label={t('evidence.empty.action')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Rides' })}
      />
      <Button
        label={t('evidence.empty.manual')}
        variant="text"
        onPress={() => navigation.navigate('ManualChapter', { chapterId: 'evidence' })}
      />
    </MessageView>
  );
}
