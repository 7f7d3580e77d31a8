import type { Request, Route } from 'playwright-core';

import { RADIO_PATH } from '../../../dev/radios/controlProtocol';
import { DAY_MS } from '../../../src/domain/instant';
import type { Consent } from '../../../src/domain/types';
import type { Settings } from '../../../src/services/settings/settingsService';
import { getControl, openTab, press, typeText, waitForText } from '../../support/actions';
import { pairUnit, syncRides } from '../../support/flows';
import type { Scene, SceneSession } from '../scene';

const RING_ROAD_TITLE = 'New cycle lanes on the Leipzig ring road';
const AFTER_DARK_TITLE = 'Cycling after dark';

function createSettings(consent: Partial<Consent>): Partial<Settings> {
  return {
    hasCompletedWelcome: true,
    consent: { shareStats: false, surveys: false, email: null, updatedAt: 0, ...consent },
  };
}

/** Answers the POST requests to the backend with `handle`, or lets them pass again for null. */
async function interceptPosts(
  { page, backend }: SceneSession,
  handle: ((route: Route) => unknown) | null,
): Promise<void> {
  const pattern = `${backend?.url}/{segments,surveys/*/answers}`;
  await page.unroute(pattern);
  if (handle) {
    await page.route(pattern, handle);
  }
}

function respondWith(status: number): (route: Route) => Promise<void> {
  return (route) => route.fulfill({ status, headers: { 'Access-Control-Allow-Origin': '*' } });
}

/** Puts the same rides on the unit once more, a day earlier, and syncs them. */
async function syncRepeatedRides(session: SceneSession): Promise<void> {
  const { simulator } = session;
  simulator.setRides(
    simulator.rides.map((ride) => ({
      id: `${ride.id}-repeated`,
      startedAt: ride.startedAt - DAY_MS,
      endedAt: ride.endedAt - DAY_MS,
      route: ride.route.map((point) => ({ ...point, t: point.t - DAY_MS })),
      events: ride.events.map((event) => ({ ...event, at: event.at - DAY_MS, clip: null })),
    })),
  );
  await syncRides(session);
}

async function dismissToast({ page }: SceneSession): Promise<void> {
  await page.getByRole('alert').waitFor({ state: 'detached' });
}

async function scrollToText({ page }: SceneSession, text: string): Promise<void> {
  await page
    .getByText(text, { exact: true })
    .filter({ visible: true })
    .last()
    .scrollIntoViewIfNeeded();
}

async function openSurvey(session: SceneSession, title: string): Promise<void> {
  await press(session, new RegExp(`^${title}`));
}

export const scenes: Scene[] = [
  {
    name: 'uploads',
    options: { hasBackend: true },
    async run(session) {
      const { t, capture, captureScrolled } = session;
      await pairUnit(session);
      await syncRides(session);
      await dismissToast(session);
      await openTab(session, 'Share');
      await captureScrolled('off');
      await press(session, t('sharing.turnOn'));
      await captureScrolled('turn-on');
      await session.setSwitches({ database: 'pending', databaseStatementFilter: 'FROM routes' });
      await press(session, t('sharing.turnOnSheet.confirm'));
      await waitForText(session, t('sharing.queuing'));
      await capture('queuing');
      await session.setSwitches({ database: 'working' });
      await press(session, t('surveys.off.action'));
      await waitForText(session, RING_ROAD_TITLE);
      await scrollToText(session, t('sharing.on'));
      await captureScrolled('pending');

      await session.setOffline(true);
      await press(session, t('sharing.uploadNow'));
      await waitForText(session, t('sharing.requested.title'));
      await scrollToText(session, t('sharing.connection.offline.title'));
      await captureScrolled('offline');

      await interceptPosts(session, respondWith(503));
      await session.setOffline(false);
      await waitForText(session, t('sharing.connection.serverUnreachable.title'));
      await capture('server-unreachable');

      const stalledRoute = new Promise<Route>((resolve) => void interceptPosts(session, resolve));
      await press(session, t('common.tryAgain'));
      await getControl(session, t('sharing.uploading')).scrollIntoViewIfNeeded();
      await capture('uploading');

      await respondWith(400)(await stalledRoute);
      await waitForText(session, t('sharing.failed.title'));
      await scrollToText(session, t('sharing.noUpload'));
      await capture('failed');

      await interceptPosts(session, null);
      await press(session, t('common.tryAgain'));
      await waitForText(session, t('sharing.shortRideHint'));
      await capture('uploaded');

      await syncRepeatedRides(session);
      await dismissToast(session);
      await openTab(session, 'Share');
      await scrollToText(session, t('sharing.deferred', { count: 5 }));
      await capture('deferred');
    },
  },
  {
    name: 'still on the unit’s Wi-Fi',
    options: { hasBackend: true, settings: createSettings({ shareStats: true }) },
    async run(session) {
      const { t, page, simulator, capture } = session;
      await pairUnit(session);
      // Joining and leaving never end, so the phone stays on the network after the cancel.
      const hasOperation = (request: Request, name: string): boolean =>
        request.url().endsWith(RADIO_PATH) && request.postDataJSON().name === name;
      await page.route(`**${RADIO_PATH}`, async (route) => {
        if (!['join', 'leave'].some((name) => hasOperation(route.request(), name))) {
          await route.fallback();
        }
      });
      const joinRequest = page.waitForRequest((request) => hasOperation(request, 'join'));
      await press(session, t('devices.syncRidesFrom', { name: simulator.unit.name }));
      await joinRequest;
      await press(session, t('common.cancel'));
      await openTab(session, 'Share');
      await waitForText(session, t('sharing.connection.onUnitWifi.title'));
      await capture('on-unit-wifi');
    },
  },
  {
    name: 'commuter without a backend',
    options: { scenario: 'commuter', settings: createSettings({ shareStats: true }) },
    async run(session) {
      const { t, page, capture, captureScrolled } = session;
      await openTab(session, 'Share');
      await capture('no-backend-empty');
      await pairUnit(session);
      await syncRides(session);
      await dismissToast(session);
      await openTab(session, 'Share');
      await captureScrolled('no-backend-commuter');

      await session.setSwitches({ database: 'pending', databaseStatementFilter: 'GROUP BY state' });
      await page.reload();
      await openTab(session, 'Share');
      await capture('loading');
      await session.setSwitches({ database: 'failing' });
      await waitForText(session, t('errors.unexpected.title'));
      await capture('error');
    },
  },
  {
    name: 'surveys',
    options: {
      hasBackend: true,
      settings: createSettings({ surveys: true, email: 'kim@example' }),
    },
    async run(session) {
      const { t, page, backend, capture, captureScrolled } = session;
      const showList = (): Promise<void> =>
        getControl(session, t('hazardReport.action')).scrollIntoViewIfNeeded();
      await openTab(session, 'Rides');
      await session.setOffline(true);
      await openTab(session, 'Share');
      await showList();
      await capture('surveys-unavailable');
      const stalledRoute = new Promise<Route>(
        (resolve) => void page.route(`${backend?.url}/surveys`, resolve, { times: 1 }),
      );
      await session.setOffline(false);
      await (
        await stalledRoute
      ).fulfill({ json: [], headers: { 'Access-Control-Allow-Origin': '*' } });
      await waitForText(session, t('surveys.empty.title'));
      await capture('surveys-empty');

      await openTab(session, 'Rides');
      await openTab(session, 'Share');
      await session.setSwitches({ database: 'pending', databaseStatementFilter: 'id WHERE id' });
      await openSurvey(session, RING_ROAD_TITLE);
      await capture('survey-loading');
      await session.setSwitches({ database: 'failing' });
      await waitForText(session, t('errors.unexpected.title'));
      await capture('survey-error');
      await session.setSwitches({ database: 'working' });
      await press(session, t('common.tryAgain'));
      await capture('survey-new');
      await press(session, t('surveys.submit'));
      await capture('survey-no-answer');
      await press(session, 'Fairly unsafe', 'radio');
      await press(session, 'Cars passing too close', 'checkbox');
      await press(session, 'Drivers turning across my path', 'checkbox');
      await typeText(
        session,
        'What should the city change first?',
        'A kerb along the lane at the main station.',
      );
      await press(session, new RegExp(`^${t('surveys.contact.title')}`), 'checkbox');
      await getControl(session, t('surveys.contact.email'), 'textbox').scrollIntoViewIfNeeded();
      await capture('survey-invalid-email');
      await typeText(session, t('surveys.contact.email'), 'kim@example.org');
      await interceptPosts(session, respondWith(400));
      await press(session, t('surveys.submit'));
      await waitForText(session, t('surveys.errors.rejected'));
      await scrollToText(session, RING_ROAD_TITLE);
      await captureScrolled('survey-failed');

      await interceptPosts(session, null);
      await session.setOffline(true);
      await press(session, t('common.tryAgain'));
      await waitForText(session, t('surveys.results.queued.title'));
      await capture('survey-queued');
      await session.setOffline(false);
      await waitForText(session, t('surveys.results.sent.title'));
      await captureScrolled('survey-answered');
      await press(session, t('common.done'));

      await openSurvey(session, AFTER_DARK_TITLE);
      await press(session, 'Most days', 'radio');
      await press(session, t('common.back'));
      await showList();
      await capture('surveys-answered-and-draft');
      await openSurvey(session, AFTER_DARK_TITLE);
      await backend?.query(
        `UPDATE surveys SET closes_at = now() WHERE title = '${AFTER_DARK_TITLE}'`,
      );
      await press(session, t('surveys.submit'));
      await waitForText(session, t('surveys.results.closedUnsent.message'));
      await capture('survey-closed');
      await press(session, t('common.done'));
      await showList();
      await capture('surveys-closed');
    },
  },
  {
    name: 'hazard report',
    options: { switches: { streetMap: 'working' } },
    async run(session) {
      const { t, capture, captureScrolled } = session;
      await openTab(session, 'Share');
      await press(session, t('hazardReport.action'));
      await press(session, t('hazardReport.share'));
      await capture('hazard-without-rides');
      await press(session, t('common.back'));

      await pairUnit(session);
      await syncRides(session);
      await dismissToast(session);
      await openTab(session, 'Share');
      await press(session, t('hazardReport.action'));
      await capture('hazard-new');
      await getControl(session, t('hazardReport.place.mapLabel'), 'img').click({
        position: { x: 140, y: 90 },
      });
      await typeText(session, t('hazardReport.place.name'), 'Karl-Liebknecht-Straße');
      await press(session, t('hazardReport.categories.parking'), 'radio');
      await typeText(session, t('hazardReport.details.description'), 'Vans block the lane daily.');
      await scrollToText(session, t('hazardReport.disclosure.title'));
      await captureScrolled('hazard-filled');
      await press(session, t('common.back'));
      await capture('hazard-discard');
      await press(session, t('common.discard.confirm'));

      await openTab(session, 'Rides');
      await press(session, /:42,/);
      await press(session, new RegExp(`^${t('common.eventTypes.close_overtake')} · 120`));
      await press(session, t('event.reportHazard'));
      await captureScrolled('hazard-from-event');
      await press(session, t('hazardReport.share'));
      await getControl(session, t('common.done')).waitFor();
      await capture('hazard-shared');
      await press(session, new RegExp(`^${t('map.streetMap.show')}`));
      await capture('hazard-street-map');
    },
  },
];
