import type { SqlExecutor } from '../../database/database';
import { getEvent, listEvents, updateEventExclusion } from '../../database/events';
import {
  countRides,
  getRide,
  listDayTotals,
  listRides,
  updateEventSummary,
  type RideCursor,
  type RidePage,
} from '../../database/rides';
import { getRouteLines } from '../../database/routes';
import type { RideFilter } from '../../domain/rideFilter';
import { summarizeEvents, type SummarizedRide } from '../../domain/rideSummary';
import type { RideEvent, RouteLine } from '../../domain/types';
import { buildWeeklyTotals, getChartDayRange, type WeekTotals } from '../../domain/weeklyTotals';
import { LeewayError } from '../../lib/errors';
import { createRideFilterStore, type RideFilterStore } from '../../stores/rideFilterStore';
import type { ServiceContext } from '../serviceContext';
import type { SharingService } from '../sharing/sharingService';
import { createHotspotService, type HotspotService } from './hotspotService';

export const RIDE_PAGE_SIZE = 30;

export interface RideDetail {
  ride: SummarizedRide;
  lines: RouteLine[];
  events: RideEvent[];
}

export interface EventDetail {
  event: RideEvent;
  ride: SummarizedRide;
}

export interface ExclusionChange {
  eventId: string;
  isExcluded: boolean;
}

/** A method that takes an id rejects with `notFound` when nothing has that id. */
export interface RideService extends HotspotService {
  filterStore: RideFilterStore;
  countRides(): Promise<number>;
  getRidePage(filter: RideFilter, cursor: RideCursor | null): Promise<RidePage>;
  /** `today` is a calendar day, as `toLocalDay` returns it. */
  getWeeklyTotals(today: number): Promise<WeekTotals[]>;
  getRideDetail(rideId: string): Promise<RideDetail>;
  getEventDetail(eventId: string): Promise<EventDetail>;
  /** Takes an overtake out of the stats, hotspots and unsent segments, or puts it back. */
  setEventExcluded(change: ExclusionChange): Promise<void>;
}

async function requireRide(database: SqlExecutor, rideId: string): Promise<SummarizedRide> {
  const ride = await getRide(database, rideId);
  if (!ride) {
    throw new LeewayError('notFound', `No ride has rideId ${rideId}`);
  }
  return ride;
}

async function requireEvent(database: SqlExecutor, eventId: string): Promise<RideEvent> {
  const event = await getEvent(database, eventId);
  if (!event) {
    throw new LeewayError('notFound', `No event has eventId ${eventId}`);
  }
  return event;
}

export function createRideService(
  context: ServiceContext,
  { sharing }: { sharing: Pick<SharingService, 'requeueRide'> },
): RideService {
  const { database, changes } = context;

  async function setEventExcluded({ eventId, isExcluded }: ExclusionChange): Promise<void> {
    const { rideId, type } = await requireEvent(database, eventId);
    if (type === 'fall') {
      throw new RangeError(`eventId must name an overtake, received the fall ${eventId}`);
    }
    await database.runTransaction(async (transaction) => {
      await updateEventExclusion(transaction, eventId, isExcluded);
      const summary = summarizeEvents(await listEvents(transaction, rideId));
      await updateEventSummary(transaction, rideId, summary);
    });
    changes.notify('rides');
    await sharing.requeueRide(rideId);
  }

  return {
    ...createHotspotService(context),
    filterStore: createRideFilterStore(),
    countRides: () => countRides(database),
    getRidePage: (filter, cursor) => listRides(database, { limit: RIDE_PAGE_SIZE, cursor, filter }),
    getWeeklyTotals: async (today) =>
      buildWeeklyTotals(await listDayTotals(database, getChartDayRange(today)), today),
    getRideDetail: async (rideId) => ({
      ride: await requireRide(database, rideId),
      lines: await getRouteLines(database, rideId),
      events: await listEvents(database, rideId),
    }),
    async getEventDetail(eventId) {
      const event = await requireEvent(database, eventId);
      return { event, ride: await requireRide(database, event.rideId) };
    },
    setEventExcluded,
  };
}
