import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { getClipState, type ClipState, type EvidencePackage } from '../../domain/evidence';
import { useEvidenceExport, type EvidenceExport } from '../../hooks/useEvidenceExport';
import type { ManualChapterId } from '../../i18n/manual/chapterIds';
import { getErrorKind } from '../../lib/errors';
import { ErrorNotice } from '../ErrorNotice';
import { getErrorPresentation } from '../errorPresentation';
import { LabeledProgress } from '../progress/LabeledProgress';
import { Button, Column, ListGroup, ListItem, Sheet, type SheetVisibilityProps } from '../ui';
import { ReportDetailsItem } from './ReportDetailsItem';
import { ReportLanguagePicker } from './ReportLanguagePicker';

const MESSAGE_KEYS = {
  attached: 'evidence.export.withVideo',
  waiting: 'evidence.export.waitingForVideo',
  lost: 'evidence.export.withoutVideo',
  none: 'evidence.export.withoutVideo',
} as const satisfies Record<ClipState, string>;

function ExportProgressView({ progress, reset }: EvidenceExport): ReactElement {
  const { t } = useTranslation();
  const step = useStore(progress, (state) => state.step);
  return (
    <Column gap="lg">
      <LabeledProgress label={t(`evidence.export.steps.${step}`)} progress={progress} />
      <Button label={t('common.cancel')} variant="secondary" onPress={reset} />
    </Column>
  );
}

interface ExportSheetProps extends SheetVisibilityProps {
  evidencePackage: EvidencePackage;
}

export function ExportSheet({ evidencePackage, isOpen, onClose }: ExportSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: packageId, clip, sourceClip, details, reportLanguage } = evidencePackage;
  // An export attaches a ready clip first.
  const hasVideo = clip !== null || sourceClip?.status === 'ready';
  const clipState = hasVideo ? 'attached' : getClipState(evidencePackage);
  const exporting = useEvidenceExport(packageId, onClose);
  const { chapterId } = getErrorPresentation(getErrorKind(exporting.error));

  function close(): void {
    exporting.reset();
    onClose();
  }

  function editDetails(): void {
    close();
    navigation.navigate('ReportDetails', { packageId });
  }

  function openChapter(id: ManualChapterId): void {
    close();
    navigation.navigate('ManualChapter', { chapterId: id });
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={close}
      isDismissible={!exporting.isRunning}
      title={t('evidence.export.title')}
      message={exporting.isRunning ? undefined : t(MESSAGE_KEYS[clipState])}
    >
      {exporting.isRunning ? (
        <ExportProgressView {...exporting} />
      ) : (
        <>
          {exporting.error && (
            <ErrorNotice error={exporting.error}>
              {chapterId && (
                <Button
                  label={t('common.readManual')}
                  variant="text"
                  onPress={() => openChapter(chapterId)}
                />
              )}
            </ErrorNotice>
          )}
          <Button
            label={t('evidence.export.share')}
            icon="share-outline"
            onPress={() => exporting.start('share')}
          />
          <ListGroup>
            <ListItem
              icon="folder-outline"
              title={t('evidence.export.saveToFiles')}
              subtitle={hasVideo ? t('evidence.export.saveToFilesHint') : undefined}
              onPress={() => exporting.start('files')}
            />
            {hasVideo && (
              <ListItem
                icon="images-outline"
                title={t('evidence.export.saveToPhotos')}
                subtitle={t('evidence.export.saveToPhotosHint')}
                onPress={() => exporting.start('photos')}
              />
            )}
          </ListGroup>
          {!details && (
            <ListGroup>
              <ReportDetailsItem details={details} onPress={editDetails} />
            </ListGroup>
          )}
          <ReportLanguagePicker packageId={packageId} language={reportLanguage} />
        </>
      )}
    </Sheet>
  );
}
