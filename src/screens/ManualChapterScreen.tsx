import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, Screen, Section } from '../components/ui';
import { ChapterItem } from '../features/manual/ChapterItem';
import { MarkdownCard } from '../features/manual/MarkdownCard';
import { useFormatter } from '../hooks/useFormatter';
import { MANUALS } from '../i18n/manual';
import { MANUAL_CHAPTER_IDS } from '../i18n/manual/chapterIds';
import type { ScreenProps } from '../navigation/routes';

export function ManualChapterScreen({
  navigation,
  route,
}: ScreenProps<'ManualChapter'>): ReactElement {
  const { t } = useTranslation();
  const { chapterId } = route.params;
  const { title, markdown } = MANUALS[useFormatter().language][chapterId];
  const nextChapterId = MANUAL_CHAPTER_IDS[MANUAL_CHAPTER_IDS.indexOf(chapterId) + 1];
  return (
    <Screen title={title} subtitle={t('settings.manual.title')}>
      <MarkdownCard markdown={markdown} />
      {nextChapterId && (
        <Section title={t('settings.manual.next')}>
          <ListGroup>
            <ChapterItem
              chapterId={nextChapterId}
              onPress={() => navigation.replace('ManualChapter', { chapterId: nextChapterId })}
            />
          </ListGroup>
        </Section>
      )}
    </Screen>
  );
}
