import { gpx as convertGpx } from '@tmcw/togeojson';
import { DOMParser, onWarningStopParsing } from '@xmldom/xmldom';
import { strFromU8, unzipSync } from 'fflate';
import Papa from 'papaparse';

import { createTestServices } from '../../../../test/createTestServices';
import { buildUnitRide, RIDE_START, seedRide, UNIT_ORIGIN } from '../../../../test/rideFixtures';
import { updateEventExclusion } from '../../../database/events';
import { DAY_MS } from '../../../domain/instant';
import { LeewayError } from '../../../lib/errors';

let services;

beforeEach(async () => {
  services = await createTestServices();
});

const getExportedFile = () => services.platform.recorded.exportedFiles.at(-1);
const listStoredPaths = () => [...services.platform.files.contents.keys()];

function parseGpx(bytes) {
  const parser = new DOMParser({ onError: onWarningStopParsing });
  const xml = parser.parseFromString(strFromU8(bytes), 'text/xml');
  const { features } = convertGpx(xml);
  return {
    xml,
    track: features.find(({ geometry }) => geometry.type === 'LineString'),
    waypoints: features.filter(({ geometry }) => geometry.type === 'Point'),
  };
}

async function exportAsGpx(ride, origin = UNIT_ORIGIN) {
  const { rideId } = await services.rideImporter.importRide(ride, origin);
  await services.rideExport.exportRide(rideId, 'share');
  return parseGpx(getExportedFile().bytes);
}

async function exportArchive() {
  await services.rideExport.exportAllRides('share');
  const entries = unzipSync(getExportedFile().bytes);
  const readTable = (name) =>
    Papa.parse(strFromU8(entries[name]), { header: true, skipEmptyLines: true }).data;
  return { entries, rides: readTable('rides.csv'), events: readTable('events.csv') };
}

async function seedRides(rideCount) {
  for (let index = 0; index < rideCount; index += 1) {
    const startedAt = RIDE_START - index * DAY_MS;
    await seedRide(services, { id: `ride-${index}`, startedAt, lengthM: 100, events: [{}] });
  }
}

describe('the GPX file of a ride', () => {
  it('gives an independent parser the same points and times', async () => {
    const ride = buildUnitRide();
    const { track } = await exportAsGpx(ride);
    const points = track.geometry.coordinates.map(([lon, lat], index) => ({
      lat,
      lon,
      t: Date.parse(track.properties.coordinateProperties.times[index]),
    }));
    expect(points).toEqual(ride.route);
  });

  it('has a waypoint for each event with a position', async () => {
    const ride = buildUnitRide({ events: [{}, { type: 'fall' }, { lat: null, lon: null }] });
    const [overtake] = ride.events;
    expect((await exportAsGpx(ride)).waypoints).toMatchObject([
      {
        geometry: { coordinates: [overtake.lon, overtake.lat] },
        properties: {
          name: 'Close overtake · 120\u00a0cm',
          type: 'close_overtake',
          time: new Date(overtake.at).toISOString(),
        },
      },
      { properties: { name: 'Fall detected', type: 'fall' } },
    ]);
  });

  it('does not call an excluded event an overtake', async () => {
    const rideId = await seedRide(services, { events: [{}] });
    await updateEventExclusion(services.database, `${rideId}-0`, true);
    await services.rideExport.exportRide(rideId, 'share');
    expect(parseGpx(getExportedFile().bytes).waypoints).toMatchObject([
      { properties: { name: 'Not an overtake · 120\u00a0cm', type: 'excluded' } },
    ]);
  });

  it('leaves out points at 0,0', async () => {
    const ride = buildUnitRide({ lengthM: 50 });
    ride.route[0] = { ...ride.route[0], lat: 0, lon: 0 };
    expect((await exportAsGpx(ride)).track.geometry.coordinates).toHaveLength(2);
  });

  it('writes a longitude near 0 without an exponent', async () => {
    const ride = buildUnitRide({ lengthM: 50 });
    ride.route[0].lon = 1e-7;
    await exportAsGpx(ride);
    expect(strFromU8(getExportedFile().bytes)).toContain('lon="0.000000100000"');
  });

  it('has no times when the date is unknown', async () => {
    await exportAsGpx(buildUnitRide({ startedAt: 0, events: [{}] }));
    expect(strFromU8(getExportedFile().bytes)).not.toContain('<time>');
  });

  it('keeps markup in a device name as text', async () => {
    const deviceName = '</src><b>"Bike" & co';
    const { xml } = await exportAsGpx(buildUnitRide(), { ...UNIT_ORIGIN, deviceName });
    expect(xml.getElementsByTagName('src')[0].textContent).toBe(deviceName);
  });

  it("is named after the ride's local start time", async () => {
    await exportAsGpx(buildUnitRide({ id: '../ride' }));
    expect(getExportedFile().name).toBe('leeway-ride-2027-01-08-0742.gpx');
  });

  it('is refused for a ride that does not exist', async () => {
    await expect(services.rideExport.exportRide('missing', 'share')).rejects.toMatchObject({
      kind: 'notFound',
    });
  });
});

describe('the archive of all rides', () => {
  it('holds every ride and event when they span several pages', async () => {
    await seedRides(60);
    const { entries, rides, events } = await exportArchive();
    expect(new Set(rides.map((ride) => ride.ride_id)).size).toBe(60);
    expect(events.map((event) => event.ride_id)).toEqual(rides.map((ride) => ride.ride_id));
    expect(Object.keys(entries)).toEqual([
      ...rides.map((ride) => ride.gpx_file),
      'rides.csv',
      'events.csv',
    ]);
  });

  it('holds the route of each ride', async () => {
    await seedRide(services, { lengthM: 100 });
    const { entries, rides } = await exportArchive();
    expect(parseGpx(entries[rides[0].gpx_file]).track.geometry.coordinates).toHaveLength(5);
  });

  it("lists a ride's figures", async () => {
    await seedRide(services, { events: [{ gapCm: 120 }, { gapCm: 180 }] });
    expect((await exportArchive()).rides).toMatchObject([
      {
        started_at: '2027-01-08T06:42:00.000Z',
        utc_offset_minutes: '60',
        distance_m: '5000',
        overtake_count: '2',
        close_overtake_count: '1',
        min_gap_cm: '120',
        device_serial_number: 'LW-TEST-1',
      },
    ]);
  });

  it('leaves the cells of an unknown time and position empty', async () => {
    await seedRide(services, { startedAt: 0, events: [{ lat: null, lon: null }] });
    expect((await exportArchive()).events).toMatchObject([
      { type: 'close_overtake', at: '', latitude: '', longitude: '', gap_cm: '120' },
    ]);
  });

  it('gives undated rides distinct file names', async () => {
    await seedRide(services, { id: 'first', startedAt: 0 });
    await seedRide(services, { id: 'second', startedAt: 0 });
    expect((await exportArchive()).rides.map((ride) => ride.gpx_file)).toEqual([
      'gpx/leeway-ride-undated.gpx',
      'gpx/leeway-ride-undated-2.gpx',
    ]);
  });

  it.each(['=1+1', '@SUM(A1)', '-2\n+3'])(
    'keeps the name %j from being a formula',
    async (name) => {
      await services.rideImporter.importRide(buildUnitRide(), { ...UNIT_ORIGIN, deviceName: name });
      expect((await exportArchive()).rides[0].device_name).toBe(`'${name}`);
    },
  );

  it('keeps a negative coordinate a number', async () => {
    await seedRide(services, { events: [{ lon: -0.12 }] });
    expect((await exportArchive()).events[0].longitude).toBe('-0.12');
  });

  it('reports each finished ride', async () => {
    await seedRides(3);
    const counts = [];
    services.rideExport.progress.subscribe(({ exportedRideCount, totalRideCount }) =>
      counts.push(`${exportedRideCount}/${totalRideCount}`),
    );
    await exportArchive();
    expect(counts).toEqual(['0/3', '1/3', '2/3', '3/3', '0/0']);
  });

  it('delivers nothing and leaves no file after stop', async () => {
    await seedRides(3);
    const { rideExport } = services;
    rideExport.progress.subscribe((state) => state.exportedRideCount === 1 && rideExport.stop());
    expect(await rideExport.exportAllRides('share')).toBe(false);
    expect([getExportedFile(), listStoredPaths()]).toEqual([undefined, []]);
  });

  it('leaves no file when the storage is full', async () => {
    await seedRides(3);
    services.platform.files.capacityBytes = 2000;
    await expect(services.rideExport.exportAllRides('share')).rejects.toMatchObject({
      kind: 'storageFull',
    });
    expect(listStoredPaths()).toEqual([]);
  });
});

describe('the staged file', () => {
  it('is replaced by the next export', async () => {
    const rideId = await seedRide(services);
    await services.rideExport.exportAllRides('share');
    await services.rideExport.exportRide(rideId, 'share');
    expect(listStoredPaths()).toEqual(['exports/rides/leeway-ride-2027-01-08-0742.gpx']);
  });

  it('is removed after it was saved to a directory', async () => {
    await services.rideExport.exportRide(await seedRide(services), 'files');
    expect([getExportedFile().destination, listStoredPaths()]).toEqual(['directory', []]);
  });

  it('is removed when saving fails', async () => {
    services.platform.exporter.saveToDirectory = async () => {
      throw new LeewayError('exportFailed', 'The directory is read-only');
    };
    await expect(services.rideExport.exportAllRides('files')).rejects.toThrow('read-only');
    expect(listStoredPaths()).toEqual([]);
  });
});
