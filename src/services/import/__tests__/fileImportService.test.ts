import { createTestServices } from '../../../../test/createTestServices';
import {
  buildOpenBikeSensorCsv as buildCsv,
  buildPickedFile,
  buildRideRows,
} from '../../../../test/openBikeSensorFixtures';
import { countRides } from '../../../database/rides';
import { createFileImportStore } from '../../../stores/fileImportStore';
import { MAX_FILE_BYTES } from '../fileImportService';

const RIDE_TEXT = buildCsv(buildRideRows(60, [149, 150]));
const WITHOUT_TRACK_ID = { metadata: 'OBSDataFormat=2' };

async function importFiles(services, files, store = createFileImportStore()) {
  services.platform.pickedFiles = files.map((file) =>
    typeof file === 'string' ? buildPickedFile('ride.csv', file) : file,
  );
  await services.fileImport.pickAndImportFiles(store);
  return store.getState().entries.map((entry) => entry.result);
}

async function importForStatuses(files) {
  const results = await importFiles(await createTestServices(), files);
  return results.map((result) => result.status);
}

it('stores the recorder and counts close overtakes at 150 cm', async () => {
  const [{ ride }] = await importFiles(await createTestServices(), [RIDE_TEXT]);
  expect(ride).toMatchObject({
    source: 'openbikesensor',
    deviceId: '7f3c',
    firmware: 'v0.21.2',
    thresholdCm: 150,
    overtakeCount: 2,
    closeOvertakeCount: 1,
    hasRebuiltTimes: false,
  });
});

it('stores that the times were rebuilt', async () => {
  const text = buildCsv([{ Date: '01.01.1970' }, {}]);
  const [{ ride }] = await importFiles(await createTestServices(), [text]);
  expect(ride.hasRebuiltTimes).toBe(true);
});

it('stores no date for a ride without a valid clock reading', async () => {
  const text = buildCsv([{ Date: '01.01.1970' }, { Date: '01.01.1970' }]);
  const [{ ride }] = await importFiles(await createTestServices(), [text]);
  expect(ride).toMatchObject({ startedAt: null, durationS: 1 });
});

describe('duplicates', () => {
  it('recognises the same TrackId with other content', async () => {
    expect(await importForStatuses([RIDE_TEXT, buildCsv([{}])])).toEqual(['imported', 'duplicate']);
  });

  it('recognises a copy without a TrackId that a spreadsheet saved', async () => {
    const text = buildCsv([{}, {}], WITHOUT_TRACK_ID);
    const copy = text.replaceAll(';', '\t').replaceAll('\n', '\r\n');
    expect(await importForStatuses([text, copy])).toEqual(['imported', 'duplicate']);
  });

  it('tells apart two files without a TrackId that start at the same time', async () => {
    const texts = [buildCsv([{}], WITHOUT_TRACK_ID), buildCsv([{}, {}], WITHOUT_TRACK_ID)];
    expect(await importForStatuses(texts)).toEqual(['imported', 'imported']);
  });

  it('imports the file of a deleted ride again', async () => {
    const services = await createTestServices();
    const [{ ride }] = await importFiles(services, [RIDE_TEXT]);
    await services.deletion.deleteRide(ride.id);
    expect(await importFiles(services, [RIDE_TEXT])).toMatchObject([{ status: 'imported' }]);
  });
});

describe('refusals', () => {
  it('goes on after a refused file', async () => {
    expect(await importForStatuses(['not a ride', RIDE_TEXT])).toEqual(['refused', 'imported']);
  });

  it('refuses a file over 50 MB without reading it', async () => {
    const file = { name: 'large.csv', sizeBytes: MAX_FILE_BYTES + 1, readBytes: jest.fn() };
    const [{ error }] = await importFiles(await createTestServices(), [file]);
    expect(error.kind).toBe('fileTooLarge');
    expect(file.readBytes).not.toHaveBeenCalled();
  });

  it('refuses a file that cannot be read', async () => {
    const file = { name: 'a.csv', sizeBytes: 1, readBytes: () => Promise.reject(new Error('EIO')) };
    const [{ error }] = await importFiles(await createTestServices(), [file]);
    expect(error.kind).toBe('fileUnreadable');
  });
});

it('keeps the last results when the picker is cancelled', async () => {
  const services = await createTestServices();
  const store = createFileImportStore();
  await importFiles(services, [RIDE_TEXT], store);
  expect(await importFiles(services, [], store)).toMatchObject([{ status: 'imported' }]);
});

it("clears the picker's copies from the cache", async () => {
  const services = await createTestServices();
  services.platform.files.clearCache = jest.fn();
  await importFiles(services, ['not a ride']);
  expect(services.platform.files.clearCache).toHaveBeenCalledTimes(1);
});

describe('a large file', () => {
  const LARGE_TEXT = buildCsv(buildRideRows(2000), {
    metadata: 'TrackId=large',
    getEchoCount: () => 30,
  });
  const isPartlyRead = ({ fileFraction }) => fileFraction > 0 && fileFraction < 1;

  it('reports progress while it is parsed', async () => {
    const store = createFileImportStore();
    const states = [];
    store.subscribe((state) => states.push(state));
    await importFiles(await createTestServices(), [LARGE_TEXT], store);
    expect(states.filter(isPartlyRead).length).toBeGreaterThan(1);
  });

  it('is skipped with all later files after stop, and earlier rides stay', async () => {
    const services = await createTestServices();
    const store = createFileImportStore();
    store.subscribe((state) => isPartlyRead(state) && void services.fileImport.stop());
    const results = await importFiles(services, [RIDE_TEXT, LARGE_TEXT, 'not a ride'], store);
    expect(results.map((result) => result.status)).toEqual(['imported', 'skipped', 'skipped']);
    expect(await countRides(services.database)).toBe(1);
  });
});
