import { getSignalStrength } from '../../domain/devices';
import type { DiscoveredUnit } from '../unit/types';

function isShownAlike(a: DiscoveredUnit, b: DiscoveredUnit): boolean {
  const [strengthA, strengthB] = [a, b].map(({ rssiDbm }) => rssiDbm && getSignalStrength(rssiDbm));
  return a.name === b.name && a.batteryPct === b.batteryPct && strengthA === strengthB;
}

/**
 * Adds an advertisement to the scan result. Units keep their order, so that none moves under the
 * rider's finger. Returns `units` itself when nothing visible changed, because a unit advertises
 * several times a second.
 */
export function mergeDiscoveredUnit(
  units: DiscoveredUnit[],
  update: DiscoveredUnit,
): DiscoveredUnit[] {
  const known = units.find((unit) => unit.bleId === update.bleId);
  if (!known) {
    return [...units, update];
  }
  // The name and the service data can arrive in separate packets.
  const merged = {
    bleId: known.bleId,
    name: update.name ?? known.name,
    rssiDbm: update.rssiDbm ?? known.rssiDbm,
    batteryPct: update.batteryPct ?? known.batteryPct,
  };
  return isShownAlike(known, merged)
    ? units
    : units.map((unit) => (unit === known ? merged : unit));
}
