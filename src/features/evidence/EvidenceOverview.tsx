import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IncidentFacts } from '../../components/evidence/IncidentFacts';
import { ReportDetailsItem } from '../../components/evidence/ReportDetailsItem';
import { ClipPlayer } from '../../components/player/ClipPlayer';
import { MissingClipPanel } from '../../components/player/MissingClipPanel';
import { getEventAppearance } from '../../components/rides/eventPresentation';
import { FactItem, ListGroup, ListItem, Pill, Section } from '../../components/ui';
import { getMissingPackageClipReason, type EvidencePackage } from '../../domain/evidence';
import { useFormatter } from '../../hooks/useFormatter';
import { EvidenceStatus } from './EvidenceStatus';

/** Splits a hash into groups, so that it wraps on a narrow screen and is easier to compare. */
function groupHash(sha256: string): string {
  return sha256.replace(/(.{8})(?!$)/g, '$1 ');
}

export function EvidenceOverview({
  evidencePackage,
}: {
  evidencePackage: EvidencePackage;
}): ReactElement {
  const { t } = useTranslation();
  const { formatInstant, formatBytes, formatGap } = useFormatter();
  const navigation = useNavigation();
  const { id: packageId, clip, facts, details, sourceClip, createdAt } = evidencePackage;
  return (
    <>
      <EvidenceStatus evidencePackage={evidencePackage}>
        {facts.gapCm !== null && (
          <Pill label={formatGap(facts.gapCm)} {...getEventAppearance(facts)} />
        )}
      </EvidenceStatus>
      {clip ? (
        <ClipPlayer clip={clip} />
      ) : (
        <MissingClipPanel
          reason={getMissingPackageClipReason(evidencePackage)}
          deviceId={facts.deviceId}
          clipId={sourceClip?.id}
        />
      )}
      <Section title={t('evidence.report.title')}>
        <ListGroup>
          <ReportDetailsItem
            details={details}
            onPress={() => navigation.navigate('ReportDetails', { packageId })}
          />
          <ListItem
            icon="document-text-outline"
            title={t('evidence.report.preview')}
            onPress={() => navigation.navigate('ReportPreview', { packageId })}
          />
          <ListItem
            icon="book-outline"
            title={t('evidence.report.howTo')}
            onPress={() => navigation.navigate('ManualChapter', { chapterId: 'evidence' })}
          />
        </ListGroup>
      </Section>
      <Section title={t('evidence.package.title')}>
        <IncidentFacts incident={facts}>
          <FactItem
            label={t('evidence.package.savedAt')}
            value={formatInstant(createdAt, 'weekdayDateTime')}
          />
          {clip && (
            <FactItem label={t('evidence.package.videoSize')} value={formatBytes(clip.sizeBytes)} />
          )}
          {clip && <FactItem label={t('evidence.package.sha256')} value={groupHash(clip.sha256)} />}
        </IncidentFacts>
      </Section>
    </>
  );
}
