import {
  countOvertakesByGap,
  listCloseOvertakes,
  listEventsByIds,
  type EventWithOffset,
} from '../../database/events';
import { listRides } from '../../database/rides';
import { buildGapDistribution, type GapDistribution } from '../../domain/gapDistribution';
import {
  findHotspots,
  getPeriodStart,
  selectHotspot,
  type Hotspot,
  type HotspotPeriod,
} from '../../domain/hotspots';
import { DEFAULT_THRESHOLD_CM } from '../../domain/overtakes';
import type { ServiceContext } from '../serviceContext';

export interface HotspotOverview {
  /** In rank order. */
  hotspots: Hotspot[];
  distribution: GapDistribution;
  /** The threshold of the newest ride. Each overtake was judged by that of its own ride. */
  thresholdCm: number;
}

export interface HotspotDetail {
  hotspot: Hotspot;
  /** Counted from 1. */
  rank: number;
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
  return {
    async getHotspotOverview(period) {
      const since = getPeriodStart(period, clock.now());
      const [newestRide] = (await listRides(database, { limit: 1 })).rides;
      return {
        hotspots: findHotspots(await listCloseOvertakes(database, since)),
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
          events: await listEventsByIds(database, hotspot.eventIds),
        }
      );
    },
  };
}
