import { listEvents } from '../../database/events';
import {
  countRides,
  getRide,
  listRides,
  type RideCursor,
  type RidePage,
} from '../../database/rides';
import { getRoutePoints } from '../../database/routes';
import type { Ride, RideEvent } from '../../domain/types';
import { selectLanguage } from '../../i18n/createI18n';
import type { Formatter } from '../../i18n/formatter';
import { encodeUtf8 } from '../../lib/bytes';
import { LeewayError } from '../../lib/errors';
import type { RideExportProgress } from '../../stores/rideExportStore';
import type { ServiceContext } from '../serviceContext';
import { writeZip, type ZipArchive } from '../zipWriter';
import { EVENTS_TABLE, RIDES_TABLE } from './csvTables';
import { buildGpx } from './gpx';

/** Memory holds the summaries and events of one page, and the route of one ride. */
const PAGE_RIDE_COUNT = 25;

interface ArchiveOptions {
  signal: AbortSignal;
  onProgress: (progress: RideExportProgress) => void;
}

/** Each method writes into an empty `directory`, and returns the path of its file. */
export interface RideFileWriter {
  writeGpx(directory: string, rideId: string): Promise<string>;
  writeArchive(directory: string, options: ArchiveOptions): Promise<string>;
}

/** Names hold only the ride's local start time, so no stored text reaches a path. */
function buildBaseName({ startedAt, utcOffsetMinutes }: Ride, formatter: Formatter): string {
  if (startedAt === null) {
    return 'leeway-ride-undated';
  }
  const date = formatter.formatInstant(startedAt, 'isoDate', utcOffsetMinutes);
  const time = formatter.formatInstant(startedAt, 'time', utcOffsetMinutes);
  return `leeway-ride-${date}-${time.replace(':', '')}`;
}

/** Returns a function that appends "-2", "-3" and so on to a name that it has seen before. */
function createNameDeduplicator(): (name: string) => string {
  const countsByName = new Map<string, number>();
  return (name) => {
    const count = (countsByName.get(name) ?? 0) + 1;
    countsByName.set(name, count);
    return count === 1 ? name : `${name}-${count}`;
  };
}

export function createRideFileWriter({
  platform,
  database,
  i18n,
  formatters,
}: ServiceContext): RideFileWriter {
  const getFormatter = (): Formatter => formatters[selectLanguage([i18n.language])];

  async function encodeGpx(ride: Ride, events: RideEvent[]): Promise<Uint8Array> {
    const route = await getRoutePoints(database, ride.id);
    return encodeUtf8(buildGpx({ ride, route, events }, i18n.t, getFormatter()));
  }

  async function writeGpx(directory: string, rideId: string): Promise<string> {
    const ride = await getRide(database, rideId);
    if (!ride) {
      throw new LeewayError('notFound', `No ride has the id ${rideId}`);
    }
    const path = `${directory}/${buildBaseName(ride, getFormatter())}.gpx`;
    await platform.files.append(path, await encodeGpx(ride, await listEvents(database, rideId)));
    return path;
  }

  /** The tables grow in `directory` while the GPX files stream into the archive. */
  async function addRides(
    archive: ZipArchive,
    directory: string,
    onProgress: ArchiveOptions['onProgress'],
  ): Promise<void> {
    const appendText = (fileName: string, text: string): Promise<void> =>
      platform.files.append(`${directory}/${fileName}`, encodeUtf8(text));
    const deduplicateName = createNameDeduplicator();
    const totalRideCount = await countRides(database);
    let exportedRideCount = 0;
    let cursor: RideCursor | null = null;

    await appendText(RIDES_TABLE.fileName, RIDES_TABLE.header);
    await appendText(EVENTS_TABLE.fileName, EVENTS_TABLE.header);
    do {
      const page: RidePage = await listRides(database, { limit: PAGE_RIDE_COUNT, cursor });
      let rideLines = '';
      let eventLines = '';
      for (const ride of page.rides) {
        onProgress({ exportedRideCount, totalRideCount });
        const events = await listEvents(database, ride.id);
        const gpxPath = `gpx/${deduplicateName(buildBaseName(ride, getFormatter()))}.gpx`;
        await archive.addBytes(gpxPath, await encodeGpx(ride, events));
        rideLines += RIDES_TABLE.formatRows([{ ...ride, gpxPath }]);
        eventLines += EVENTS_TABLE.formatRows(events);
        exportedRideCount += 1;
      }
      await appendText(RIDES_TABLE.fileName, rideLines);
      await appendText(EVENTS_TABLE.fileName, eventLines);
      cursor = page.nextCursor;
    } while (cursor);

    for (const { fileName } of [RIDES_TABLE, EVENTS_TABLE]) {
      await archive.addFile(fileName, `${directory}/${fileName}`);
      await platform.files.remove(`${directory}/${fileName}`);
    }
    onProgress({ exportedRideCount, totalRideCount: exportedRideCount });
  }

  async function writeArchive(
    directory: string,
    { signal, onProgress }: ArchiveOptions,
  ): Promise<string> {
    const today = getFormatter().formatInstant(platform.clock.now(), 'isoDate');
    const path = `${directory}/leeway-rides-${today}.zip`;
    await writeZip(platform.files, path, (archive) => addRides(archive, directory, onProgress), {
      signal,
    });
    return path;
  }

  return { writeGpx, writeArchive };
}
