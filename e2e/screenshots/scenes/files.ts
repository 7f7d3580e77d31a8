import { buildOpenBikeSensorCsv, buildRideRows } from '../../../test/openBikeSensorFixtures';
import { openTab, press, waitForText } from '../../support/actions';
import { importFiles } from '../../support/fileFlows';
import type { Scene } from '../scene';

function buildRideFile(trackId: string, rows = buildRideRows(1200, [82, 162, 117])): string {
  return buildOpenBikeSensorCsv(rows, { metadata: `OBSDataFormat=2&TrackId=${trackId}` });
}

const COMMUTE = buildRideFile('commute');

const RIDE_FILES = {
  '2027-01-08T07.00.00-7f3c.obsdata.csv': COMMUTE,
  'commute copy.csv': COMMUTE,
  'sensorData12.obsdata.csv': buildRideFile('repaired', [
    { Date: '01.01.1970' },
    ...buildRideRows(700, [140]).slice(1),
  ]).slice(0, -30),
  'sensorData13.obsdata.csv': buildRideFile('undated', [{ Date: '', Latitude: '', Confirmed: 1 }]),
};

const REFUSED_FILES = {
  'from Excel.csv': COMMUTE.replaceAll('08.01.2027', '08/01/2027'),
  'holiday.jpg': 'JFIF',
  'empty.csv': '',
  'format 3.csv': COMMUTE.replace('OBSDataFormat=2', 'OBSDataFormat=3'),
  'no gaps.csv': COMMUTE.replace('Left', 'Links'),
  'two gaps.csv': COMMUTE.replace('Right', 'Left'),
  'quote.csv': buildRideFile('quote', [{ Comment: '"van' }, {}]),
  'short line.csv': COMMUTE.replace(/;43000;.*/, ''),
  'sorted.csv': buildRideFile('sorted', [{}, { Millis: 1 }]),
  'time.csv': buildRideFile('time', [{ Time: '07:00' }]),
  'thousands.csv': buildRideFile('thousands', [{ Latitude: '51.300.050' }]),
  'at home.csv': buildRideFile('private', [{ InsidePrivacyArea: 1 }]),
};

export const scenes: Scene[] = [
  {
    name: 'import',
    async run(session) {
      const { t, capture, captureScrolled } = session;
      await openTab(session, 'Devices');
      await importFiles(session, {});
      await capture('import-intro');

      await importFiles(session, REFUSED_FILES, t('rideFiles.import.chooseFiles'));
      await waitForText(session, t('rideFiles.import.finished'));
      await captureScrolled('import-refused');

      await session.setSwitches({ database: 'pending', databaseStatementFilter: 'INTO routes' });
      await importFiles(session, RIDE_FILES, t('rideFiles.import.chooseFiles'));
      await waitForText(session, t('rideFiles.import.leaveHint'));
      await capture('import-progress');

      await press(session, t('common.cancel'));
      await session.setSwitches({ database: 'working' });
      await waitForText(session, t('rideFiles.import.stopped'));
      await capture('import-stopped');

      await importFiles(session, RIDE_FILES, t('rideFiles.import.chooseMoreFiles'));
      await waitForText(session, t('rideFiles.import.finished'));
      await captureScrolled('import-results');
    },
  },
  {
    name: 'export',
    async run(session) {
      const { t, capture, captureScrolled, setSwitches } = session;
      await openTab(session, 'Settings');
      await press(session, t('rideFiles.export.allRides.title'));
      await capture('export-all-empty');
      await press(session, t('common.close'));

      await openTab(session, 'Devices');
      await importFiles(session, RIDE_FILES);
      await waitForText(session, t('rideFiles.import.finished'));
      await press(session, /^commute copy/);
      await press(session, t('rides.detail.menu'));
      await press(session, new RegExp(`^${t('rideFiles.export.ride.title')}`));
      await capture('export-ride');

      await setSwitches({ isExportFailing: true });
      await press(session, t('rideFiles.export.share'));
      await waitForText(session, t('errors.exportFailed.title'));
      await captureScrolled('export-ride-failed');

      await setSwitches({ isExportFailing: false });
      await press(session, t('rideFiles.export.saveToFiles'));
      await waitForText(session, t('rideFiles.export.saved'));
      await capture('export-ride-saved');

      await press(session, t('common.back'));
      await press(session, t('rideFiles.import.showRides'));
      await openTab(session, 'Settings');
      await press(session, t('rideFiles.export.allRides.title'));
      await captureScrolled('export-all');

      await setSwitches({ database: 'pending', databaseStatementFilter: 'FROM routes' });
      await press(session, t('rideFiles.export.share'));
      await waitForText(session, t('rideFiles.export.allRides.progress', { done: 0, total: 3 }));
      await capture('export-all-progress');

      await setSwitches({ database: 'working', isFileWriteFailing: true });
      await waitForText(session, t('errors.storageFull.title'));
      await captureScrolled('export-all-storage-full');
    },
  },
];
