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
  isHotspotOnLines,
  selectHotspot,
  type Hotspot,
  type HotspotPeriod,
} from '../../domain/hotspots';
import { DEFAULT_THRESHOLD_CM } from '../../domain/overtakes';
import type { RouteLine } from '../../domain/types';
import type { ServiceContext } from '../serviceContext';

const CONTEXT_HOTSPOT_COUNT = 12;
const MAX_CONTEXT_ROUTE_COUNT = 5;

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
  /** The canvas has no streets, so a few of the rider's routes show where the top ranks are. */
  async function loadContextLines(hotspots: Hotspot[]): Promise<RouteLine[]> {
    const routes: RouteLine[][] = [];
    for (const hotspot of hotspots.slice(0, CONTEXT_HOTSPOT_COUNT)) {
      const [rideId] = hotspot.rideIds;
      if (
        rideId &&
        routes.length < MAX_CONTEXT_ROUTE_COUNT &&
        !isHotspotOnLines(hotspot, routes.flat())
      ) {
        routes.push(await getRouteLines(database, rideId));
      }
    }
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
