import type { TFunction } from 'i18next';

import type { EventType, RideEvent } from '../../domain/types';
import type { Formatter } from '../../i18n/formatter';
import type { Tone } from '../../theme';
import type { IconName } from '../ui';

interface EventAppearance {
  icon: IconName;
  tone: Tone;
}

const APPEARANCES: Record<EventType, EventAppearance> = {
  overtake: { icon: 'car-outline', tone: 'neutral' },
  close_overtake: { icon: 'warning', tone: 'danger' },
  fall: { icon: 'alert-circle', tone: 'fall' },
};
const EXCLUDED_APPEARANCE: EventAppearance = { icon: 'remove-circle-outline', tone: 'neutral' };

export function getEventAppearance(event: {
  type: EventType;
  isExcluded?: boolean;
}): EventAppearance {
  return event.isExcluded ? EXCLUDED_APPEARANCE : APPEARANCES[event.type];
}

/** "Close overtake · 120 cm", or only the type when there is no gap. */
export function formatEventTitle(
  { type, gapCm }: Pick<RideEvent, 'type' | 'gapCm'>,
  t: TFunction,
  formatter: Formatter,
): string {
  const typeName = t(`common.eventTypes.${type}`);
  return gapCm === null ? typeName : `${typeName} · ${formatter.formatGap(gapCm)}`;
}
