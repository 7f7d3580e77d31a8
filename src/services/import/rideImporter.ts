import type { UnitEvent, UnitRide } from '../../../protocol/unit';
import { insertEvents } from '../../database/events';
import { getRide, insertRide } from '../../database/rides';
import { insertRoute } from '../../database/routes';
import { consumeTombstone } from '../../database/tombstones';
import { hasPosition } from '../../domain/distance';
import { isCloseOvertake } from '../../domain/overtakes';
import {
  summarizeEvents,
  summarizeRecording,
  toValidInstant,
  type SummarizedRide,
} from '../../domain/rideSummary';
import type { RideEvent, RideOrigin } from '../../domain/types';
import { encodeUtf8 } from '../../lib/bytes';
import { getRideClipsDirectory } from '../filePaths';
import type { ServiceContext } from '../serviceContext';

/** 96 bits of the hash, in hex. */
const RIDE_ID_LENGTH = 24;

export interface RideImportResult {
  rideId: string;
  /** True when the ride was already stored; nothing has changed then. */
  isDuplicate: boolean;
}

export interface RideImporter {
  /** Stores a ride with its route, events and pending clips, completely or not at all. */
  importRide(ride: UnitRide, origin: RideOrigin): Promise<RideImportResult>;
}

function buildEvent(
  unitEvent: UnitEvent,
  { rideId, index, thresholdCm }: { rideId: string; index: number; thresholdCm: number },
): RideEvent {
  const id = `${rideId}-${index}`;
  const clipId = `${id}-clip`;
  const { type, clip, speedKmh } = unitEvent;
  const gapCm = type === 'fall' ? null : unitEvent.gapCm;
  const { lat, lon } = hasPosition(unitEvent) ? unitEvent : { lat: null, lon: null };
  return {
    id,
    rideId,
    type: isCloseOvertake(gapCm, thresholdCm) ? 'close_overtake' : type,
    at: toValidInstant(unitEvent.at),
    lat,
    lon,
    gapCm,
    speedKmh,
    isExcluded: false,
    clip: clip && {
      ...clip,
      id: clipId,
      eventId: id,
      deviceClipId: clip.id,
      localUri: `${getRideClipsDirectory(rideId)}/${clipId}.mp4`,
      status: 'pending',
    },
  };
}

export function createRideImporter({
  platform: { clock },
  database,
  hasher,
  changes,
}: ServiceContext): RideImporter {
  /** The id is safe in a file name, and the same when a deleted ride is imported again. */
  async function deriveRideId(deviceId: string, deviceRideId: string): Promise<string> {
    const hash = await hasher.hashBytes(encodeUtf8(JSON.stringify([deviceId, deviceRideId])));
    return hash.slice(0, RIDE_ID_LENGTH);
  }

  async function importRide(unitRide: UnitRide, origin: RideOrigin): Promise<RideImportResult> {
    const rideId = await deriveRideId(origin.deviceId, unitRide.id);
    const importedAt = clock.now();
    const { lines, ...recording } = summarizeRecording(unitRide);
    const events = unitRide.events.map((event, index) =>
      buildEvent(event, { rideId, index, thresholdCm: origin.thresholdCm }),
    );
    const ride: SummarizedRide = {
      ...origin,
      ...recording,
      ...summarizeEvents(events),
      id: rideId,
      deviceRideId: unitRide.id,
      utcOffsetMinutes: clock.getUtcOffsetMinutes(
        recording.startedAt ?? recording.endedAt ?? importedAt,
      ),
      importedAt,
    };

    const isDuplicate = await database.runTransaction(async (transaction) => {
      if (await getRide(transaction, rideId)) {
        return true;
      }
      const { wasShared } = await consumeTombstone(transaction, origin.deviceId, unitRide.id);
      await insertRide(transaction, ride, wasShared);
      await insertRoute(transaction, rideId, { lines, points: unitRide.route });
      await insertEvents(transaction, events);
      return false;
    });
    if (!isDuplicate) {
      changes.notify('rides');
    }
    return { rideId, isDuplicate };
  }

  return { importRide };
}
