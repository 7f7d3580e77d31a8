import { hasPosition } from './distance';
import type { ReportDetails } from './reportDetails';
import type { RouteSketch } from './routeSketch';
import type { Clip, EventType, Language, Position, Ride, RideEvent, RideOrigin } from './types';

export type ClipFacts = Pick<Clip, 'sizeBytes' | 'durationS' | 'eventOffsetS' | 'sha256'>;

/** What was recorded about an event, with the facts of its ride that describe it. */
export interface Incident extends RideOrigin {
  type: EventType;
  at: number | null;
  utcOffsetMinutes: number;
  position: Position | null;
  gapCm: number | null;
  speedKmh: number | null;
}

/** Frozen when the package is saved, so that it outlives the ride and the device. */
export interface EvidenceFacts extends Incident {
  sketch: RouteSketch | null;
  /** The clip that the unit recorded, whether or not the package has it yet. */
  recordedClip: ClipFacts | null;
}

export interface EvidencePackage {
  id: string;
  eventId: string;
  createdAt: number;
  facts: EvidenceFacts;
  /** Null until the rider has added some. */
  details: ReportDetails | null;
  reportLanguage: Language;
  /** The package's own copy of the clip. Null until that clip has arrived. */
  clip: (ClipFacts & { localUri: string }) | null;
  stillUri: string | null;
  pdfUri: string;
  held: boolean;
  exportedAt: number | null;
  /** The ride's copy of the recorded clip. Null when that ride is deleted or has no such clip. */
  sourceClip: SourceClip | null;
}

/** A package whose PDF has not been printed yet. */
export type PackageDraft = Omit<EvidencePackage, 'pdfUri'>;

export type SourceClip = Pick<Clip, 'id' | 'status' | 'localUri'>;

export type ExportDestination = 'share' | 'files' | 'photos';

export type MissingClipReason =
  | 'noCamera'
  | 'notRecorded'
  | 'pending'
  | 'downloading'
  | 'failed'
  | 'removed'
  | 'overwritten'
  | 'rideDeleted'
  | 'notAttached';

export function describeIncident(event: RideEvent, ride: Ride): Incident {
  return {
    type: event.type,
    at: event.at,
    utcOffsetMinutes: ride.utcOffsetMinutes,
    position: hasPosition(event) ? { lat: event.lat, lon: event.lon } : null,
    gapCm: event.gapCm,
    speedKmh: event.speedKmh,
    source: ride.source,
    deviceId: ride.deviceId,
    deviceName: ride.deviceName,
    firmware: ride.firmware,
    thresholdCm: ride.thresholdCm,
    hasRebuiltTimes: ride.hasRebuiltTimes,
  };
}

/** Why an event cannot play a clip. `notAttached`: the clip is ready, but not in the package. */
export function getMissingClipReason(
  source: RideOrigin['source'],
  clip: SourceClip | null,
): MissingClipReason {
  if (clip === null) {
    return source === 'openbikesensor' ? 'noCamera' : 'notRecorded';
  }
  return clip.status === 'ready' ? 'notAttached' : clip.status;
}

/** For a package whose `clip` is null. */
export function getMissingPackageClipReason({
  facts,
  sourceClip,
}: EvidencePackage): MissingClipReason {
  return facts.recordedClip !== null && sourceClip === null
    ? 'rideDeleted'
    : getMissingClipReason(facts.source, sourceClip);
}

/** `waiting`: the clip can still arrive. `lost`: it cannot. `none`: no clip was recorded. */
export type ClipState = 'attached' | 'waiting' | 'lost' | 'none';

export function getClipState({ clip, facts, sourceClip }: EvidencePackage): ClipState {
  if (clip !== null) {
    return 'attached';
  }
  if (facts.recordedClip === null) {
    return 'none';
  }
  return sourceClip === null || sourceClip.status === 'overwritten' ? 'lost' : 'waiting';
}
