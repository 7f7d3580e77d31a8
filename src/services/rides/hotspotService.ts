import {
  countOvertakesByGap,
  listCloseOvertakes,
  listEventsByIds,
  type EventWithOffset,
} from '../../database/events';
import { listRides } from '../../database/rides';
import { getRouteLines } from '../../database/routes';
import { buildGapDistribution, type GapDistribution } from '../../domain/gapDistribution';
import {
  findHotspots,
  getPeriodStart,
  selectHotspot,
  type Hotspot,
  type HotspotPeriod,
} from '../../domain/hotspots';
import { DEFAULT_THRESHOLD_CM } from '../../domain/overtakes';
import type { RouteLine } from '../../domain/types';
import type { ServiceContext } from '../serviceContext';

/** The highest ranks each bring a route to the map, which has no streets of its own. */
const CONTEXT_ROUTE_COUNT = 5;

export interface HotspotOverview {
  /** In rank order. */
  hotspots: Hotspot[];
  lines: RouteLine[];
  distribution: GapDistribution;
  /** The threshold of the newest ride. Each overtake was judged by that of its own ride. */
  thresholdCm: number;
}

export interface HotspotDetail {
  hotspot: Hotspot;
  /** Counted from 1. */
  rank: number;
  lines: RouteLine[];
  events: EventWithOffset[];
}

export interface HotspotService {
  getHotspotOverview(period: HotspotPeriod): Promise<HotspotOverview>;
  /** Null when the place no longer has repeated close overtakes. */
  getHotspotDetail(hotspotId: string, period: HotspotPeriod): Promise<HotspotDetail | null>;
}

export function createHotspotService({
  platform: { clock },
  database,
}: ServiceContext): HotspotService {
  async function loadContextLines(hotspots: Hotspot[]): Promise<RouteLine[]> {
    const rideIds = new Set(
      hotspots.slice(0, CONTEXT_ROUTE_COUNT).map((hotspot) => hotspot.closestRideId),
    );
    const routes = await Promise.all([...rideIds].map((rideId) => getRouteLines(database, rideId)));
    return routes.flat();
  }

  return {
    async getHotspotOverview(period) {
      const since = getPeriodStart(period, clock.now());
      const [newestRide] = (await listRides(database, { limit: 1 })).rides;
      const hotspots = findHotspots(await listCloseOvertakes(database, since));
      return {
        hotspots,
        lines: await loadContextLines(hotspots),
        distribution: buildGapDistribution(await countOvertakesByGap(database, since)),
        thresholdCm: newestRide?.thresholdCm ?? DEFAULT_THRESHOLD_CM,
      };
    },

    async getHotspotDetail(hotspotId, period) {
      const since = getPeriodStart(period, clock.now());
      const hotspots = findHotspots(await listCloseOvertakes(database, since));
      const hotspot = selectHotspot(hotspots, hotspotId);
      return (
        hotspot && {
          hotspot,
          rank: hotspots.indexOf(hotspot) + 1,
          lines: await loadContextLines([hotspot]),
          events: await listEventsByIds(database, hotspot.eventIds),
        }
      );
    },
  };
}
