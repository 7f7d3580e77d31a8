import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView } from '../components/QueryView';
import { Screen, SkeletonCards } from '../components/ui';
import { EvidenceOverview } from '../features/evidence/EvidenceOverview';
import { EvidenceRetention } from '../features/evidence/EvidenceRetention';
import { ExportButton } from '../features/evidence/ExportButton';
import { useDeleteEvidence, useEvidencePackage } from '../hooks/useEvidence';
import { useFormatter } from '../hooks/useFormatter';
import type { ScreenProps } from '../navigation/routes';
import { evidenceSizes } from '../theme/evidence';

export function EvidenceDetailScreen({
  route,
  navigation,
}: ScreenProps<'EvidenceDetail'>): ReactElement {
  const { t } = useTranslation();
  const { formatInstant } = useFormatter();
  const deletion = useDeleteEvidence(route.params.packageId);
  const isDeleting = deletion.isPending || deletion.isSuccess;
  const query = useEvidencePackage(route.params.packageId, isDeleting);
  const facts = query.data?.facts;
  return (
    <Screen
      title={facts ? t(`common.eventTypes.${facts.type}`) : t('evidence.title')}
      subtitle={facts && formatInstant(facts.at, 'longDateTime', facts.utcOffsetMinutes)}
      footer={query.isSuccess && <ExportButton evidencePackage={query.data} />}
    >
      <QueryView
        query={query}
        skeleton={<SkeletonCards count={2} heroHeight={evidenceSizes.playerSkeleton} />}
      >
        {(evidencePackage) => (
          <>
            <EvidenceOverview evidencePackage={evidencePackage} />
            <EvidenceRetention
              evidencePackage={evidencePackage}
              isDeleting={isDeleting}
              onDelete={() => deletion.mutate(undefined, { onSuccess: () => navigation.goBack() })}
            />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
