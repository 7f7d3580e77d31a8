import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, Screen } from '../components/ui';
import { ChapterItem } from '../features/manual/ChapterItem';
import { MANUAL_CHAPTER_IDS } from '../i18n/manual/chapterIds';
import type { ScreenProps } from '../navigation/routes';

export function ManualScreen({ navigation }: ScreenProps<'Manual'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('settings.manual.title')} subtitle={t('settings.manual.subtitle')}>
      <ListGroup>
        {MANUAL_CHAPTER_IDS.map((chapterId) => (
          <ChapterItem
            key={chapterId}
            chapterId={chapterId}
            onPress={() => navigation.navigate('ManualChapter', { chapterId })}
          />
        ))}
      </ListGroup>
    </Screen>
  );
}
