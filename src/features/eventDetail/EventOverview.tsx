import type { ReactElement } from 'react';

import { IncidentFacts } from '../../components/evidence/IncidentFacts';
import { ClipPlayer } from '../../components/player/ClipPlayer';
import { MissingClipPanel } from '../../components/player/MissingClipPanel';
import { describeIncident, getMissingClipReason } from '../../domain/evidence';
import type { Ride, RideEvent } from '../../domain/types';
import { EventActions } from './EventActions';
import { EventExclusion } from './EventExclusion';
import { EventReading } from './EventReading';

export function EventOverview({ event, ride }: { event: RideEvent; ride: Ride }): ReactElement {
  const incident = describeIncident(event, ride);
  return (
    <>
      {event.clip?.status === 'ready' ? (
        <ClipPlayer clip={event.clip} />
      ) : (
        <MissingClipPanel
          reason={getMissingClipReason(ride.source, event.clip)}
          deviceId={ride.deviceId}
          clipId={event.clip?.id}
        />
      )}
      <EventReading event={event} thresholdCm={ride.thresholdCm} />
      <IncidentFacts incident={incident} />
      {!event.isExcluded && <EventActions eventId={event.id} incident={incident} />}
      {event.type !== 'fall' && <EventExclusion event={event} />}
    </>
  );
}
