import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView } from '../components/QueryView';
import { Screen } from '../components/ui';
import { EmptyEvidence } from '../features/evidence/EmptyEvidence';
import { EvidenceList } from '../features/evidence/EvidenceList';
import { useEvidencePackages } from '../hooks/useEvidence';

export function EvidenceScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useEvidencePackages();
  const count = query.isSuccess ? query.data.length : 0;
  return (
    <Screen
      isTab
      title={t('evidence.title')}
      subtitle={count > 0 ? t('evidence.packageCount', { count }) : undefined}
      isScrollable={count === 0}
    >
      <QueryView query={query}>
        {(packages) => (count === 0 ? <EmptyEvidence /> : <EvidenceList packages={packages} />)}
      </QueryView>
    </Screen>
  );
}
