import { act, screen, waitFor } from '@testing-library/react-native';

import { LeewayError } from '../src/lib/errors';
import { createTestPlatform } from '../test/createTestPlatform';
import {
  buildOpenBikeSensorCsv,
  buildPickedFile,
  buildRideRows,
} from '../test/openBikeSensorFixtures';
import { openTab, press, renderTestApp } from '../test/renderTestApp';
import { seedRide } from '../test/rideFixtures';

const RIDE_TEXT = buildOpenBikeSensorCsv(buildRideRows(120, [82, 162]));
const RIDE_FILE = buildPickedFile('commute.csv', RIDE_TEXT);

async function importFiles(files) {
  const platform = createTestPlatform();
  platform.pickedFiles = files;
  await renderTestApp({ platform });
  await screen.findByText('No rides yet — sync your unit.');
  await press('Import from file');
  return platform;
}

async function openRideExport() {
  const platform = await renderTestApp({ seed: seedRide });
  await press(/^Fri 8 Jan/);
  await press('Ride options');
  await press(/^Export as GPX/);
  return platform;
}

async function openAllRidesExport(seed?) {
  const platform = await renderTestApp({ seed });
  await openTab('Settings');
  await press('Export all rides');
  return platform;
}

describe('import from file', () => {
  it('shows a result for each file', async () => {
    await importFiles([
      buildPickedFile('from Excel.csv', RIDE_TEXT.replaceAll('08.01.2027', '08/01/2027')),
      RIDE_FILE,
      buildPickedFile('copy.csv', RIDE_TEXT),
    ]);
    expect(await screen.findByRole('heading', { name: '1 ride imported' })).toBeOnTheScreen();
    expect(screen.getByText(/Line 3 has the date “08\/01\/2027”/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^commute\.csv, Imported/ })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^copy\.csv, Already imported/ })).toBeOnTheScreen();
  });

  it('opens the ride of a result', async () => {
    await importFiles([RIDE_FILE]);
    await press(/^commute\.csv, Imported/);
    expect(await screen.findByRole('button', { name: /^Close overtake · 82/ })).toBeOnTheScreen();
  });

  it('lists the imported ride on Rides', async () => {
    await importFiles([RIDE_FILE]);
    await press('Show rides');
    expect(await screen.findByRole('button', { name: /1 close overtake/ })).toBeOnTheScreen();
  });

  it('offers the picker again after it was closed without a choice', async () => {
    const platform = await importFiles([]);
    platform.pickedFiles = [RIDE_FILE];
    await press('Choose files');
    expect(await screen.findByRole('heading', { name: '1 ride imported' })).toBeOnTheScreen();
  });

  it('can be cancelled while it shows progress', async () => {
    let finishRead;
    const pendingRead = new Promise((resolve) => (finishRead = resolve));
    await importFiles([{ ...RIDE_FILE, readBytes: () => pendingRead }]);
    await screen.findByRole('progressbar', { name: 'Import progress' });
    await press('Cancel');
    await act(async () => finishRead(await RIDE_FILE.readBytes()));
    expect(await screen.findByText('Not imported')).toBeOnTheScreen();
  });
});

describe('export', () => {
  it('shares one ride as GPX after saying that it holds the full route', async () => {
    const { recorded } = await openRideExport();
    await screen.findByText(/holds your full route/);
    await press('Share');
    await waitFor(() =>
      expect(recorded.exportedFiles).toMatchObject([
        { destination: 'share', name: 'leeway-ride-2027-01-08-0742.gpx' },
      ]),
    );
  });

  it('shows a failure in the sheet', async () => {
    const { exporter } = await openRideExport();
    exporter.shareFile = async () => {
      throw new LeewayError('exportFailed', 'No app can receive the file');
    };
    await press('Share');
    expect(await screen.findByText('Couldn’t export')).toBeOnTheScreen();
  });

  it('saves all rides as one ZIP after saying that it holds the full routes', async () => {
    const { recorded } = await openAllRidesExport(seedRide);
    await screen.findByText(/hold the full route of every ride/);
    await press('Save to Files');
    await screen.findByText('Export saved');
    expect(recorded.exportedFiles).toMatchObject([
      { destination: 'directory', name: expect.stringMatching(/^leeway-rides-.*\.zip$/) },
    ]);
  });

  it('says when there are no rides to export', async () => {
    await openAllRidesExport();
    expect(await screen.findByText(/no rides to export/)).toBeOnTheScreen();
  });
});
