import { generateRide } from '../../../bench/generateRides';
import { toRideWithoutPositions, toUnsetClockRide } from '../../../dev/simulator/rides/faultyRides';
import type { UnitRide } from '../../../protocol/unit';
import { DAY_MS } from '../../../src/domain/instant';
import { buildUnitRide } from '../../../test/rideFixtures';
import { getControl, openTab, press, waitForText } from '../../support/actions';
import { pairUnit, syncRides } from '../../support/flows';
import type { Scene, SceneSession } from '../scene';

const RIDE_CARD = /\d\skm · /;

async function openRide({ page }: SceneSession, index: number): Promise<void> {
  await page.getByRole('button', { name: RIDE_CARD }).nth(index).click();
}

async function goBack(session: SceneSession): Promise<void> {
  await press(session, session.t('common.back'));
}

/** A ride without events, whose recording stopped for a fifth of the way. */
function toRideWithGap(ride: UnitRide): UnitRide {
  const { length } = ride.route;
  const route = ride.route.filter((_, index) => index < length * 0.4 || index > length * 0.6);
  return { ...ride, route, events: [] };
}

export const scenes: Scene[] = [
  {
    name: 'empty, loading and failing',
    async run(session) {
      const { t, page, capture, setSwitches } = session;
      await waitForText(session, t('rides.empty.title'));
      await capture('empty');

      await setSwitches({ database: 'pending', databaseStatementFilter: 'sort_at' });
      await page.reload();
      await getControl(session, t('common.loading'), 'progressbar').waitFor();
      await capture('loading');

      await setSwitches({ database: 'failing' });
      await page.reload();
      await getControl(session, t('common.tryAgain')).waitFor();
      await capture('error');
    },
  },
  {
    name: 'ride detail',
    options: { switches: { streetMap: 'working' } },
    async run(session) {
      const { t, capture, captureScrolled, setSwitches } = session;
      await pairUnit(session);
      await syncRides(session);
      await capture('list-after-sync');

      await openRide(session, 0);
      await getControl(session, t('map.expand')).waitFor();
      await captureScrolled('detail');
      await press(session, t('rides.detail.menu'));
      await capture('detail-menu');
      await press(session, t('rides.detail.delete'));
      await capture('detail-delete');
      await press(session, t('common.cancel'));

      await press(session, t('map.expand'));
      await capture('map');
      await press(session, t('map.zoomIn'));
      await capture('map-zoomed');
      await goBack(session);
      await press(session, new RegExp(`^${t('map.streetMap.show')}`));
      await capture('detail-street-map');
      await session.setOffline(true);
      await waitForText(session, t('map.streetMap.offline'));
      await capture('detail-street-map-offline');
      await setSwitches({ streetMap: 'pending' });
      await session.setOffline(false);
      await waitForText(session, t('map.streetMap.loading'));
      await capture('detail-street-map-loading');
      await waitForText(session, t('map.streetMap.failed'));
      await capture('detail-street-map-failed');
      await goBack(session);

      await setSwitches({ database: 'pending', databaseStatementFilter: 'FROM routes' });
      await openRide(session, 1);
      await capture('detail-loading');
      await setSwitches({ database: 'working' });
      await capture('detail-fall');
      await goBack(session);

      await setSwitches({ database: 'failing' });
      await openRide(session, 0);
      await capture('detail-error');
    },
  },
  {
    name: 'incomplete rides',
    async run(session) {
      const { t, simulator, capture, captureScrolled } = session;
      const variants = [toUnsetClockRide, toRideWithoutPositions, toRideWithGap];
      const rides = simulator.rides
        .slice(-1)
        .flatMap((ride) => variants.map((toVariant) => toVariant(ride)))
        .map((ride, index) => ({
          ...ride,
          id: `incomplete-${index}`,
          startedAt: ride.startedAt - index * 1000,
        }));
      simulator.setRides(rides);
      await pairUnit(session);
      await syncRides(session);
      await captureScrolled('list-incomplete');
      const cardLabels = {
        'no-date': new RegExp(`^${t('common.dateUnknown')}`),
        'no-route': /, 0[.,]0\skm/,
        gap: new RegExp(`, ${t('rides.closeOvertakeCount', { count: 0 })}`),
      };
      for (const [name, label] of Object.entries(cardLabels)) {
        await press(session, label);
        await capture(`detail-${name}`);
        await goBack(session);
      }
    },
  },
  {
    name: 'many events',
    async run(session) {
      const { t, simulator, capture } = session;
      simulator.setRides([generateRide({ pointCount: 2500, pointIntervalS: 1, eventCount: 400 })]);
      await pairUnit(session);
      await syncRides(session);
      await openRide(session, 0);
      await capture('detail-many-events');
      await press(session, t('rides.events.incidentsOnly'));
      await capture('detail-incidents-only');
    },
  },
  {
    name: 'several units',
    options: { scenario: 'severalUnits' },
    async run(session) {
      const { t, capture } = session;
      await pairUnit(session);
      await press(session, t('devices.pairAnother'));
      await press(session, t('devices.pairing.search'));
      await press(session, /^BikeCam 91C7,/);
      await waitForText(session, t('devices.pairAnother'));
      await openTab(session, 'Rides');
      await press(session, t('rides.sync'));
      await capture('choose-unit');
    },
  },
  {
    name: 'commuter',
    options: { scenario: 'commuter' },
    async run(session) {
      const { t, capture, captureScrolled } = session;
      await pairUnit(session);
      await syncRides(session);
      await capture('list');

      await press(session, t('hotspots.title'));
      await waitForText(session, t('hotspots.subtitle'));
      await captureScrolled('hotspots');
      await press(session, t('hotspots.periodNames.month'), 'radio');
      await press(session, new RegExp(`^${t('hotspots.name', { rank: 1 })},`));
      await captureScrolled('hotspot-detail');
      await goBack(session);
      await goBack(session);

      await press(session, t('rides.filter.open'));
      await press(session, new RegExp(`^${t('rides.filter.hasIncidents')}`), 'switch');
      await press(session, t('rides.filter.previousMonth'));
      await press(session, /^\S+ 9\.? \S+( \d{4})?$/);
      await press(session, /^\S+ 18\.? \S+( \d{4})?$/);
      await captureScrolled('filter');
      await press(session, t('rides.filter.apply'));
      await capture('list-filtered');

      await press(session, t('rides.filter.open'));
      for (let month = 0; month < 4; month += 1) {
        await press(session, t('rides.filter.previousMonth'));
      }
      await press(session, /^\S+ 9\.? \S+( \d{4})?$/);
      await press(session, t('rides.filter.apply'));
      await waitForText(session, t('rides.noMatch.title'));
      await captureScrolled('no-match');
    },
  },
  {
    name: 'false reading',
    async run(session) {
      const { t, simulator, capture, captureScrolled } = session;
      const events = [{ gapCm: 20 }, { gapCm: 130, distanceM: 2510 }];
      simulator.setRides([buildUnitRide({ events })]);
      await pairUnit(session);
      await syncRides(session);
      await press(session, t('hotspots.title'));
      await press(session, new RegExp(`^${t('hotspots.name', { rank: 1 })},`));
      await press(session, new RegExp(`^${t('common.eventTypes.close_overtake')} · 20`));
      await press(session, new RegExp(`^${t('event.exclusion.exclude')}`));
      await goBack(session);
      await waitForText(session, t('hotspots.detail.dissolved'));
      await capture('hotspot-dissolved');
      await press(session, t('hotspots.detail.back'));
      await goBack(session);
      await openRide(session, 0);
      await captureScrolled('detail-excluded');
    },
  },
  {
    name: 'hotspot states',
    async run(session) {
      const { t, simulator, capture, setSwitches } = session;
      const shiftMs = 60 * DAY_MS;
      simulator.setRides(
        simulator.rides.map((ride) => ({
          ...ride,
          events: ride.events.map((event) => ({ ...event, at: event.at - shiftMs })),
        })),
      );
      await pairUnit(session);
      await syncRides(session);
      await setSwitches({ database: 'pending', databaseStatementFilter: 'GROUP BY gap_cm' });
      await press(session, t('hotspots.title'));
      await capture('hotspots-loading');
      await setSwitches({ database: 'working' });
      await waitForText(session, t('hotspots.noHotspots.title'));
      await capture('hotspots-none');
      await press(session, t('hotspots.periodNames.month'), 'radio');
      await capture('hotspots-empty');
      await setSwitches({ database: 'failing' });
      await press(session, t('hotspots.periodNames.year'), 'radio');
      await capture('hotspots-error');
    },
  },
];
