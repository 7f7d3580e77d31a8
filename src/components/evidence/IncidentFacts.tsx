import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Incident } from '../../domain/evidence';
import { useFormatter } from '../../hooks/useFormatter';
import { FactItem, ListGroup, Notice } from '../ui';

interface IncidentFactsProps {
  incident: Incident;
  /** Further `FactItem`s. */
  children?: ReactNode;
}

export function IncidentFacts({ incident, children }: IncidentFactsProps): ReactElement {
  const { t } = useTranslation();
  const { formatSpeed, formatCoordinates } = useFormatter();
  const { speedKmh, position, deviceName, hasRebuiltTimes, at } = incident;
  return (
    <>
      <ListGroup>
        <FactItem
          label={t('event.facts.speed')}
          value={speedKmh === null ? t('event.facts.unknown') : formatSpeed(speedKmh)}
        />
        <FactItem
          label={t('event.facts.coordinates')}
          value={position ? formatCoordinates(position) : t('event.facts.unknown')}
        />
        <FactItem label={t('event.facts.unit')} value={deviceName} />
        {children}
      </ListGroup>
      {hasRebuiltTimes && at !== null && (
        <Notice icon="time-outline" message={t('event.facts.rebuiltTimes')} />
      )}
    </>
  );
}
