import type { SqlExecutor } from '../../database/database';
import { getEvent } from '../../database/events';
import { getRide } from '../../database/rides';
import { getRoutePoints } from '../../database/routes';
import { describeIncident, type EvidencePackage } from '../../domain/evidence';
import { cleanRoute } from '../../domain/route';
import { buildRouteSketch } from '../../domain/routeSketch';
import { LeewayError } from '../../lib/errors';

/** Reads everything that a package freezes about an event. Rejects with `notFound`. */
export async function collectFacts(
  database: SqlExecutor,
  eventId: string,
): Promise<Pick<EvidencePackage, 'facts' | 'sourceClip'>> {
  const event = await getEvent(database, eventId);
  const ride = event && (await getRide(database, event.rideId));
  if (!event || !ride) {
    throw new LeewayError('notFound', `No event has eventId ${eventId}`);
  }
  const incident = describeIncident(event, ride);
  const route = cleanRoute(await getRoutePoints(database, ride.id));
  const { clip } = event;
  return {
    facts: {
      ...incident,
      sketch: incident.position && buildRouteSketch(route, incident.position, incident.at),
      recordedClip: clip && {
        sizeBytes: clip.sizeBytes,
        durationS: clip.durationS,
        eventOffsetS: clip.eventOffsetS,
        sha256: clip.sha256,
      },
    },
    sourceClip: clip,
  };
}
