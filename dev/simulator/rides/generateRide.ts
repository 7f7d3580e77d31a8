import type { UnitClip, UnitEvent, UnitRide } from '../../../protocol/unit';
import { measureSeparationM } from '../../../src/domain/distance';
import type { Position, RoutePoint } from '../../../src/domain/types';
import type { Path } from './leipzigPaths';
import type { Random } from './random';

const SAMPLE_INTERVAL_S = 2;
const GPS_DRIFT_DEGREES = 0.000004;
const RED_LIGHT_PROBABILITY = 0.2;
const STOP_AFTER_FALL_S = 100;

export interface PlannedEvent {
  /** The share of the path that lies before the event, from 0 to 1. */
  progress: number;
  type: UnitEvent['type'];
  gapCm: number | null;
  clip: UnitClip | null;
}

export interface RidePlan {
  id: string;
  startedAt: number;
  path: Path;
  events: PlannedEvent[];
}

interface Sample extends Position {
  travelledM: number;
  speedMps: number;
  /** How long the rider stands after this sample. */
  stopS: number;
}

function roundTo(value: number, digitCount: number): number {
  return Number(value.toFixed(digitCount));
}

/** One sample for each interval of movement, at a speed that varies around a cruising speed. */
function samplePath(path: Path, random: Random): Sample[] {
  const samples: Sample[] = [];
  const cruisingSpeedMps = random(5, 6);
  const drift = { lat: 0, lon: 0 };
  let speedMps = cruisingSpeedMps;
  let travelledM = 0;
  path.slice(1).forEach((to, index) => {
    const from = path[index] ?? to;
    const lengthM = measureSeparationM(from, to);
    let stopS = index > 0 && random(0, 1) < RED_LIGHT_PROBABILITY ? random(10, 45) : 0;
    for (let offsetM = 0; offsetM < lengthM; offsetM += speedMps * SAMPLE_INTERVAL_S) {
      speedMps += (cruisingSpeedMps - speedMps) * 0.1 + random(-0.4, 0.4);
      drift.lat = drift.lat * 0.9 + random(-GPS_DRIFT_DEGREES, GPS_DRIFT_DEGREES);
      drift.lon = drift.lon * 0.9 + random(-GPS_DRIFT_DEGREES, GPS_DRIFT_DEGREES);
      samples.push({
        lat: roundTo(from.lat + ((to.lat - from.lat) * offsetM) / lengthM + drift.lat, 6),
        lon: roundTo(from.lon + ((to.lon - from.lon) * offsetM) / lengthM + drift.lon, 6),
        travelledM: travelledM + offsetM,
        speedMps,
        stopS,
      });
      stopS = 0;
    }
    travelledM += lengthM;
  });
  return samples;
}

export function generateRide(plan: RidePlan, random: Random): UnitRide {
  const samples = samplePath(plan.path, random);
  const totalM = samples.at(-1)?.travelledM ?? 0;
  const upcomingEvents = [...plan.events].sort((a, b) => a.progress - b.progress);
  const route: RoutePoint[] = [];
  const events: UnitEvent[] = [];
  let t = plan.startedAt;

  for (const { lat, lon, travelledM, speedMps, stopS } of samples) {
    const [planned] = upcomingEvents;
    const isEventDue = planned !== undefined && travelledM >= planned.progress * totalM;
    if (isEventDue) {
      upcomingEvents.shift();
      const { type, gapCm, clip } = planned;
      const speedKmh = roundTo(speedMps * 3.6, 1);
      events.push({ id: `e-${events.length + 1}`, type, at: t, lat, lon, gapCm, speedKmh, clip });
    }
    const standingS = isEventDue && planned.type === 'fall' ? STOP_AFTER_FALL_S : stopS;
    for (let elapsedS = 0; elapsedS <= standingS; elapsedS += SAMPLE_INTERVAL_S) {
      route.push({ lat, lon, t });
      t += SAMPLE_INTERVAL_S * 1000;
    }
  }
  return { id: plan.id, startedAt: plan.startedAt, endedAt: route.at(-1)?.t ?? t, route, events };
}
