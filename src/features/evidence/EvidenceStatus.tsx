import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Pill, Row } from '../../components/ui';
import { getClipState, type EvidencePackage } from '../../domain/evidence';
import { useFormatter } from '../../hooks/useFormatter';

interface EvidenceStatusProps {
  evidencePackage: EvidencePackage;
  /** Pills that stand before the status. */
  children?: ReactNode;
}

export function EvidenceStatus({ evidencePackage, children }: EvidenceStatusProps): ReactElement {
  const { t } = useTranslation();
  const { formatInstant } = useFormatter();
  const { held, exportedAt } = evidencePackage;
  const clipState = getClipState(evidencePackage);
  return (
    <Row canWrap gap="xs">
      {children}
      {held && <Pill label={t('evidence.status.held')} tone="warning" icon="lock-closed" />}
      {exportedAt === null ? (
        <Pill label={t('evidence.status.saved')} />
      ) : (
        <Pill
          label={t('evidence.status.exported', { date: formatInstant(exportedAt, 'date') })}
          tone="success"
        />
      )}
      {clipState === 'waiting' && (
        <Pill label={t('evidence.status.waiting')} tone="primary" icon="time-outline" />
      )}
      {clipState === 'lost' && <Pill label={t('evidence.status.lost')} tone="danger" />}
      {clipState === 'none' && <Pill label={t('evidence.status.none')} />}
    </Row>
  );
}
