import { getRide } from '../../database/rides';
import { DEFAULT_THRESHOLD_CM } from '../../domain/overtakes';
import type { SummarizedRide } from '../../domain/rideSummary';
import { encodeUtf8, MEGABYTE } from '../../lib/bytes';
import { getErrorKind, LeewayError } from '../../lib/errors';
import { createTaskGroup } from '../../lib/taskGroup';
import { createEventLoopYielder, throwIfAborted } from '../../lib/timers';
import type { PickedFile } from '../../platform';
import type { FileImportStore, FileResult } from '../../stores/fileImportStore';
import type { ServiceContext } from '../serviceContext';
import { parseOpenBikeSensorCsvInSteps, type OpenBikeSensorRide } from './parseOpenBikeSensorCsv';
import type { RideImporter } from './rideImporter';

export const MAX_FILE_BYTES = 50 * MEGABYTE;
const DEVICE_NAME = 'OpenBikeSensor';

export interface FileImportService {
  /** Opens the file picker and imports the chosen files. `store` gets progress and results. */
  pickAndImportFiles(store: FileImportStore): Promise<void>;
  /** Null when the ride has been deleted since its import. */
  findRide(rideId: string): Promise<SummarizedRide | null>;
  /** Aborts a running import. Rides that are complete stay. */
  stop(): Promise<void>;
}

/** Reports progress, yields to the UI, and rejects with `cancelled` after an abort. */
type Checkpoint = (fileFraction: number) => Promise<void>;

async function readText(file: PickedFile): Promise<string> {
  if (file.sizeBytes > MAX_FILE_BYTES) {
    throw new LeewayError(
      'fileTooLarge',
      `sizeBytes must be at most ${MAX_FILE_BYTES}, received ${file.sizeBytes}`,
      { details: { limitMb: MAX_FILE_BYTES / MEGABYTE } },
    );
  }
  try {
    return new TextDecoder().decode(await file.readBytes());
  } catch (cause) {
    throw new LeewayError('fileUnreadable', 'Reading the picked file failed', { cause });
  }
}

async function parseFile(file: PickedFile, checkpoint: Checkpoint): Promise<OpenBikeSensorRide> {
  await checkpoint(0);
  const steps = parseOpenBikeSensorCsvInSteps(await readText(file));
  let step = steps.next();
  while (!step.done) {
    await checkpoint(step.value);
    step = steps.next();
  }
  return step.value;
}

function setResult(store: FileImportStore, index: number, result: FileResult): void {
  store.setState(({ entries }) => ({
    entries: entries.map((entry, entryIndex) =>
      entryIndex === index ? { ...entry, result } : entry,
    ),
    fileFraction: 0,
  }));
}

export function createFileImportService(
  { platform, database, hasher }: ServiceContext,
  { rideImporter }: { rideImporter: RideImporter },
): FileImportService {
  const tasks = createTaskGroup();

  /** Hashes the ride and not the file, so that a copy saved by a spreadsheet is recognised. */
  function hashContent({ startedAt, endedAt, route, events }: OpenBikeSensorRide): Promise<string> {
    return hasher.hashBytes(encodeUtf8(JSON.stringify([startedAt, endedAt, route, events])));
  }

  async function importFile(file: PickedFile, checkpoint: Checkpoint): Promise<FileResult> {
    const parsed = await parseFile(file, checkpoint);
    const id = parsed.trackId ?? (await hashContent(parsed));
    await checkpoint(1);
    const { rideId, isDuplicate } = await rideImporter.importRide(
      { ...parsed, id },
      {
        source: 'openbikesensor',
        deviceId: parsed.deviceId ?? '',
        deviceName: DEVICE_NAME,
        firmware: parsed.firmware,
        thresholdCm: DEFAULT_THRESHOLD_CM,
        hasRebuiltTimes: parsed.hasRebuiltTimes,
      },
    );
    const ride = await getRide(database, rideId);
    if (!ride) {
      throw new LeewayError('notFound', `No ride has the imported id ${rideId}`);
    }
    const status = isDuplicate ? 'duplicate' : 'imported';
    return { status, ride, hasCutOffLine: parsed.hasCutOffLine };
  }

  async function importFiles(
    files: PickedFile[],
    store: FileImportStore,
    signal: AbortSignal,
  ): Promise<void> {
    const yieldToEventLoop = createEventLoopYielder();
    const checkpoint: Checkpoint = async (fileFraction) => {
      store.setState({ fileFraction });
      await yieldToEventLoop();
      throwIfAborted(signal);
    };

    store.setState({
      entries: files.map((file) => ({ fileName: file.name, result: { status: 'waiting' } })),
      isImporting: true,
    });
    for (const [index, file] of files.entries()) {
      setResult(store, index, { status: 'importing' });
      const result = await importFile(file, checkpoint).catch((error: unknown): FileResult =>
        getErrorKind(error) === 'cancelled' ? { status: 'skipped' } : { status: 'refused', error },
      );
      setResult(store, index, result);
    }
    store.setState({ isImporting: false });
  }

  async function pickAndImportFiles(store: FileImportStore, signal: AbortSignal): Promise<void> {
    const files = await platform.filePicker.pickFiles();
    if (files.length > 0) {
      await importFiles(files, store, signal);
      // The picker's copies hold the full routes, and the positions in privacy areas too.
      await platform.files.clearCache();
    }
  }

  return {
    pickAndImportFiles: (store) => tasks.run((signal) => pickAndImportFiles(store, signal)),
    findRide: (rideId) => getRide(database, rideId),
    stop: tasks.abortAll,
  };
}
