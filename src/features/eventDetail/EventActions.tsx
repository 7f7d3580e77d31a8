import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ExportSheet } from '../../components/evidence/ExportSheet';
import { Button, Column, Row } from '../../components/ui';
import type { Incident } from '../../domain/evidence';
import { useEvidenceOfEvent, useSaveEvidence } from '../../hooks/useEvidence';
import { useToasts } from '../../hooks/useToasts';
import type { HazardReportPrefill } from '../../navigation/routes';

function toHazardPrefill({ type, position, gapCm }: Incident): HazardReportPrefill {
  return {
    position,
    closeCount: Number(type === 'close_overtake'),
    fallCount: Number(type === 'fall'),
    minGapCm: gapCm,
  };
}

interface EventActionsProps {
  eventId: string;
  incident: Incident;
}

export function EventActions({ eventId, incident }: EventActionsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showSuccess } = useToasts();
  const { data: savedPackage } = useEvidenceOfEvent(eventId);
  const saving = useSaveEvidence(eventId);
  const savingForExport = useSaveEvidence(eventId);
  const [isExportOpen, setIsExportOpen] = useState(false);

  function openEvidence(): void {
    if (savedPackage) {
      navigation.navigate('EvidenceDetail', { packageId: savedPackage.id });
      return;
    }
    saving.mutate(undefined, {
      onSuccess({ id }) {
        showSuccess(t('evidence.savedToast'));
        navigation.navigate('EvidenceDetail', { packageId: id });
      },
    });
  }

  function openExport(): void {
    if (savedPackage) {
      setIsExportOpen(true);
      return;
    }
    savingForExport.mutate(undefined, { onSuccess: () => setIsExportOpen(true) });
  }

  return (
    <Column gap="sm">
      <Button
        label={t(savedPackage ? 'event.openEvidence' : 'event.saveAsEvidence')}
        icon={savedPackage ? 'shield-checkmark' : 'shield-checkmark-outline'}
        isBusy={saving.isPending}
        isDisabled={savingForExport.isPending}
        onPress={openEvidence}
      />
      <Row canWrap gap="sm">
        <Button
          label={t('event.export')}
          icon="share-outline"
          variant="secondary"
          isBusy={savingForExport.isPending}
          isDisabled={saving.isPending}
          onPress={openExport}
          style={styles.sharedWidth}
        />
        <Button
          label={t('event.reportHazard')}
          icon="flag-outline"
          variant="secondary"
          isDisabled={saving.isPending || savingForExport.isPending}
          onPress={() =>
            navigation.navigate('HazardReport', { prefill: toHazardPrefill(incident) })
          }
          style={styles.sharedWidth}
        />
      </Row>
      {savedPackage && (
        <ExportSheet
          evidencePackage={savedPackage}
          isOpen={isExportOpen}
          onClose={() => setIsExportOpen(false)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ sharedWidth: { flexGrow: 1 } });
