import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatEventTitle } from '../../components/rides/eventPresentation';
import { ChoiceItem, ListGroup, Notice } from '../../components/ui';
import { getClipState, type EvidencePackage } from '../../domain/evidence';
import { useFormatter } from '../../hooks/useFormatter';

interface HeldPackageChoicesProps {
  packages: EvidencePackage[];
  releasedIds: string[];
  onChange: (releasedIds: string[]) => void;
}

/** Names the held packages, and lets the rider release each one. */
export function HeldPackageChoices({
  packages,
  releasedIds,
  onChange,
}: HeldPackageChoicesProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();

  function toggleRelease(packageId: string): void {
    const otherIds = releasedIds.filter((id) => id !== packageId);
    onChange(releasedIds.includes(packageId) ? otherIds : [...otherIds, packageId]);
  }

  function formatSubtitle(evidencePackage: EvidencePackage): string {
    const { at, utcOffsetMinutes } = evidencePackage.facts;
    const date = formatter.formatInstant(at, 'weekdayDateTime', utcOffsetMinutes);
    const isWaiting = getClipState(evidencePackage) === 'waiting';
    return isWaiting ? `${date}\n${t('settings.deleteAll.heldWaiting')}` : date;
  }

  return (
    <>
      <Notice tone="warning" icon="lock-closed" message={t('settings.deleteAll.held')} />
      <ListGroup>
        {packages.map((evidencePackage) => (
          <ChoiceItem
            key={evidencePackage.id}
            title={formatEventTitle(evidencePackage.facts, t, formatter)}
            subtitle={formatSubtitle(evidencePackage)}
            role="checkbox"
            isChecked={releasedIds.includes(evidencePackage.id)}
            onPress={() => toggleRelease(evidencePackage.id)}
          />
        ))}
      </ListGroup>
    </>
  );
}
