import { toRideWithoutPositions, toUnsetClockRide } from '../../../dev/simulator/rides/faultyRides';
import type { ReportTextField } from '../../../src/domain/reportDetails';
import { buildOpenBikeSensorCsv, buildRideRows } from '../../../test/openBikeSensorFixtures';
import { getControl, openTab, press, typeText, waitForText } from '../../support/actions';
import { importFiles } from '../../support/fileFlows';
import { pairUnit, syncRides } from '../../support/flows';
import type { Scene, SceneSession } from '../scene';

const DETAILS: Record<ReportTextField, string> = {
  placeName: 'Jahnallee 14, Leipzig',
  numberPlate: 'L-XY 1234',
  vehicle: 'VW Golf',
  driver: 'ca. 50',
  description: 'Trotz Gegenverkehr überholt.',
  witnesses: 'Max Mustermann',
  reporterName: 'Erika Mustermann',
  reporterAddress: 'Beispielweg 7\n04107 Leipzig',
};

async function goBack(session: SceneSession, count = 1): Promise<void> {
  for (let index = 0; index < count; index += 1) {
    await press(session, session.t('common.back'));
  }
}

async function openRide(session: SceneSession, ride: 'overtakes' | 'fall'): Promise<void> {
  const { t } = session;
  await openTab(session, 'Rides');
  const labelEnd =
    ride === 'fall'
      ? t('rides.fallCount', { count: 1 })
      : t('rides.closeOvertakeCount', { count: 2 });
  await press(session, new RegExp(`, ${labelEnd}$`));
}

async function openOvertake(session: SceneSession, gapCm: number): Promise<void> {
  await press(session, new RegExp(`^[^:]+ · ${gapCm}\\scm, `));
}

async function openFall(session: SceneSession): Promise<void> {
  await press(session, new RegExp(`^${session.t('common.eventTypes.fall')}, `));
}

async function waitForToastToEnd({ page }: SceneSession): Promise<void> {
  await page.getByRole('alert').first().waitFor({ state: 'detached' });
}

async function saveAsEvidence(session: SceneSession): Promise<void> {
  await press(session, session.t('event.saveAsEvidence'));
  await waitForText(session, session.t('evidence.report.preview'));
  await waitForToastToEnd(session);
}

async function pressListItem(session: SceneSession, title: string): Promise<void> {
  await press(session, new RegExp(`^${title}(,|$)`));
}

async function closeSheet(session: SceneSession): Promise<void> {
  await getControl(session, session.t('common.dismissSheet')).click({ position: { x: 20, y: 8 } });
}

async function startWithRides(session: SceneSession): Promise<void> {
  await pairUnit(session);
  await syncRides(session);
  await waitForToastToEnd(session);
}

export const scenes: Scene[] = [
  {
    name: 'event',
    async run(session) {
      const { t, capture, captureScrolled } = session;
      await startWithRides(session);
      await openRide(session, 'overtakes');
      await waitForText(session, t('rides.events.title'));
      await session.setSwitches({ database: 'pending' });
      await openOvertake(session, 120);
      await capture('event-loading');
      await session.setSwitches({ database: 'working' });
      await getControl(session, t('event.player.play')).waitFor();
      await captureScrolled('event-close-overtake');

      await press(session, t('event.player.position'), 'slider');
      await waitForText(session, /^0:07/);
      await press(session, t('event.player.enterFullScreen'));
      await capture('event-full-screen');
      await press(session, t('event.player.exitFullScreen'));

      await session.setSwitches({ printer: 'pending' });
      await press(session, t('event.saveAsEvidence'));
      await capture('event-saving');
      await session.setSwitches({ printer: 'failing' });
      await waitForText(session, t('errors.reportFailed.title'));
      await capture('event-save-failed');
      await waitForToastToEnd(session);

      await goBack(session);
      await openOvertake(session, 180);
      await capture('event-no-clip');
      await pressListItem(session, t('event.exclusion.exclude'));
      await waitForText(session, t('event.exclusion.excludedTitle'));
      await waitForToastToEnd(session);
      await captureScrolled('event-excluded');

      await goBack(session);
      await session.setSwitches({ videoSurface: 'undecodable' });
      await openOvertake(session, 149);
      await waitForText(session, t('event.player.errorTitle'));
      await capture('event-video-error');

      await goBack(session);
      await session.setSwitches({ database: 'failing' });
      await openOvertake(session, 150);
      await waitForText(session, t('errors.unexpected.title'));
      await capture('event-error');
    },
  },
  {
    name: 'report',
    async run(session) {
      const { t, page, capture, captureScrolled } = session;
      await openTab(session, 'Evidence');
      await waitForText(session, t('evidence.empty.title'));
      await capture('list-empty');
      await startWithRides(session);
      await openRide(session, 'overtakes');
      await openOvertake(session, 120);
      await saveAsEvidence(session);
      await captureScrolled('detail');

      await pressListItem(session, t('evidence.report.addDetails'));
      await captureScrolled('details-empty');
      for (const [field, text] of Object.entries(DETAILS) as [ReportTextField, string][]) {
        await typeText(session, t(`evidence.details.fields.${field}`), text);
      }
      await press(session, t('evidence.details.areas.builtUp'), 'radio');
      await typeText(session, t('evidence.details.fields.numberPlate'), 'L-XY 1234 '.repeat(3));
      await page.getByText(t('evidence.details.tooLong', { limit: 20 })).scrollIntoViewIfNeeded();
      await capture('details-too-long');
      await typeText(session, t('evidence.details.fields.numberPlate'), DETAILS.numberPlate);
      await goBack(session);
      await capture('details-discard');
      await press(session, t('common.discard.cancel'));
      await press(session, t('evidence.details.save'));
      await press(session, t('evidence.report.preview'));
      await waitForText(session, t('report.title'));
      await waitForToastToEnd(session);
      await captureScrolled('preview');

      await goBack(session);
      await press(session, t('evidence.deletion.action'));
      await capture('delete-confirmation');
      await press(session, t('common.cancel'));
      await press(session, new RegExp(`^${t('evidence.hold.title')},`), 'switch');
      await waitForText(session, t('evidence.deletion.heldHint'));
      await capture('detail-held');
    },
  },
  {
    name: 'export',
    async run(session) {
      const { t, capture, captureScrolled } = session;
      await startWithRides(session);
      await openRide(session, 'fall');
      await openFall(session);
      await capture('event-fall');
      await press(session, t('event.export'));
      await waitForText(session, t('evidence.export.title'));
      await captureScrolled('export');

      await session.setSwitches({ isPhotosPermissionDenied: true });
      await pressListItem(session, t('evidence.export.saveToPhotos'));
      await waitForText(session, t('errors.photosPermissionDenied.title'));
      await capture('export-photos-denied');
      await session.setSwitches({ damagedPathPrefix: 'evidence/' });
      await press(session, t('evidence.export.share'));
      await waitForText(session, t('errors.clipDamaged.title'));
      await capture('export-damaged');
      await session.setSwitches({ damagedPathPrefix: null, database: 'pending' });
      await press(session, t('evidence.export.share'));
      await capture('export-progress');
      await session.setSwitches({ database: 'working' });

      await press(session, t('event.openEvidence'));
      await press(session, new RegExp(`^${t('evidence.hold.title')},`), 'switch');
      await goBack(session, 3);
      await openRide(session, 'overtakes');
      for (const gapCm of [150, 120]) {
        await openOvertake(session, gapCm);
        await saveAsEvidence(session);
        await goBack(session, 2);
      }
      await goBack(session);
      await session.setSwitches({ database: 'pending' });
      await openTab(session, 'Evidence');
      await capture('list-loading');
      await session.setSwitches({ database: 'failing' });
      await waitForText(session, t('errors.unexpected.title'));
      await capture('list-error');
      await session.setSwitches({ database: 'working' });
      await press(session, t('common.tryAgain'));
      await waitForText(session, t('evidence.status.held'));
      await captureScrolled('list');
    },
  },
  {
    name: 'missing clips',
    options: { scenario: 'overwrittenClip' },
    async run(session) {
      const { t, simulator, capture, captureScrolled } = session;
      simulator.injectFault({ kind: 'corrupt', path: '/v1/clips/c-17', count: Infinity });
      await pairUnit(session);
      await press(session, t('devices.syncRidesFrom', { name: simulator.unit.name }));
      await press(session, t('sync.result.showRides'));
      await openRide(session, 'overtakes');
      await openOvertake(session, 120);
      await capture('event-clip-overwritten');
      await saveAsEvidence(session);
      await capture('detail-clip-lost');
      await goBack(session, 2);

      await openOvertake(session, 149);
      await capture('event-clip-failed');
      await saveAsEvidence(session);
      await capture('detail-waiting');
      await press(session, t('evidence.export.action'));
      await capture('export-waiting');
      await closeSheet(session);
      await press(session, new RegExp(`^${t('evidence.hold.title')},`), 'switch');
      await goBack(session, 2);
      await press(session, t('rides.detail.menu'));
      await pressListItem(session, t('rides.detail.delete'));
      await waitForText(session, t('settings.deleteRide.waiting', { count: 1 }));
      await captureScrolled('delete-ride-waiting');
      await press(session, t('common.cancel'));
      await goBack(session);
      await openTab(session, 'Evidence');
      await captureScrolled('list-without-videos');
      await openTab(session, 'Settings');
      await press(session, t('settings.deleteAll.action'));
      await waitForText(session, t('settings.deleteAll.held'));
      await captureScrolled('delete-all-held');
    },
  },
  {
    name: 'render crash',
    expectedConsoleProblems: /crashing/,
    async run(session) {
      await startWithRides(session);
      await openRide(session, 'overtakes');
      await session.setSwitches({ videoSurface: 'crashing' });
      await openOvertake(session, 120);
      await waitForText(session, session.t('common.crash.title'));
      await session.capture('render-crash');
    },
  },
  {
    name: 'missing facts',
    async run(session) {
      const { t, simulator, capture } = session;
      simulator.setRides(
        simulator.rides.slice(0, 1).map(toRideWithoutPositions).map(toUnsetClockRide),
      );
      await startWithRides(session);
      await openRide(session, 'fall');
      await openFall(session);
      await capture('event-unknown-date-and-position');
      await goBack(session, 2);

      const rows = [{ Date: '01.01.1970' }, ...buildRideRows(700, [999]).slice(1)];
      await openTab(session, 'Devices');
      const label = new RegExp(`^${t('devices.importFile')},`);
      await importFiles(session, { 'ride.csv': buildOpenBikeSensorCsv(rows) }, label);
      await waitForText(session, t('rideFiles.import.finished'));
      await goBack(session);
      await openTab(session, 'Rides');
      await press(session, new RegExp(`, ${t('rides.closeOvertakeCount', { count: 0 })}$`));
      await press(session, new RegExp(`^${t('common.eventTypes.overtake')}, `));
      await capture('event-openbikesensor');
    },
  },
];
