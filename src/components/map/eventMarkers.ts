import type { TFunction } from 'i18next';

import { hasPosition } from '../../domain/distance';
import type { RideEvent } from '../../domain/types';
import type { Formatter } from '../../i18n/formatter';
import { formatEventTitle } from '../rides/eventPresentation';
import type { LabeledMarker } from './mapContent';

function formatLabel({ type, gapCm }: RideEvent, t: TFunction): string | undefined {
  if (type === 'fall') {
    return t('rides.legend.fall');
  }
  return type === 'close_overtake' ? String(gapCm) : undefined;
}

/** The counted events that have a position. The smallest gap comes first and so keeps its label. */
export function buildEventMarkers(
  events: readonly RideEvent[],
  t: TFunction,
  formatter: Formatter,
): LabeledMarker[] {
  const getSortGap = ({ gapCm }: RideEvent): number => gapCm ?? Number.MAX_SAFE_INTEGER;
  // A ride can have 5,000 events but few distinct gaps, and translating a text is slow.
  const descriptions = new Map<string, string>();

  function describeEvent(event: RideEvent): string {
    const key = `${event.type}:${event.gapCm}`;
    const description =
      descriptions.get(key) ??
      t('map.eventMarker', { description: formatEventTitle(event, t, formatter) });
    descriptions.set(key, description);
    return description;
  }

  return events
    .filter((event) => !event.isExcluded)
    .filter(hasPosition)
    .sort((left, right) => getSortGap(left) - getSortGap(right))
    .map((event) => ({
      id: event.id,
      kind: event.type,
      lat: event.lat,
      lon: event.lon,
      label: formatLabel(event, t),
      accessibilityLabel: describeEvent(event),
    }));
}
