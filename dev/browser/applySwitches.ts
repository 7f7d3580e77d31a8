import { LeewayError, type ErrorKind } from '../../src/lib/errors';
import { sleep } from '../../src/lib/timers';
import type { Exporter, FileStore, Platform, SqlDatabase } from '../../src/platform';
import { readSwitches, type Switches } from './previewSettings';

const POLL_INTERVAL_MS = 50;

type FlagName = Extract<keyof Switches, `is${string}`>;

/** Wraps `operation` so that it rejects with `kind` while the switch `flagName` is set. */
function addFailure<Parameters extends unknown[], Result>(
  flagName: FlagName,
  kind: ErrorKind,
  operation: (...parameters: Parameters) => Promise<Result>,
): (...parameters: Parameters) => Promise<Result> {
  return async (...parameters) => {
    if (readSwitches()[flagName]) {
      throw new LeewayError(kind, `The preview switch ${flagName} is set`);
    }
    return operation(...parameters);
  };
}

async function waitUntilWorking(name: 'database' | 'printer', kind: ErrorKind): Promise<void> {
  while (readSwitches()[name] === 'pending') {
    await sleep(POLL_INTERVAL_MS);
  }
  if (readSwitches()[name] === 'failing') {
    throw new LeewayError(kind, `The preview switch ${name} is "failing"`);
  }
}

function wrapDatabase(database: SqlDatabase): SqlDatabase {
  async function checkStatement(sql: string): Promise<void> {
    if (sql.includes(readSwitches().databaseStatementFilter)) {
      await waitUntilWorking('database', 'unexpected');
    }
  }

  return {
    execAsync: (sql) => database.execAsync(sql),
    closeAsync: () => database.closeAsync(),
    async runAsync(sql, parameters) {
      await checkStatement(sql);
      return database.runAsync(sql, parameters);
    },
    async getAllAsync(sql, parameters) {
      // The launch reads the schema version, which must succeed for any screen to render.
      if (!sql.startsWith('PRAGMA')) {
        await checkStatement(sql);
      }
      return database.getAllAsync(sql, parameters);
    },
  };
}

function wrapFileStore(files: FileStore): FileStore {
  return {
    ...files,
    append: addFailure('isFileWriteFailing', 'storageFull', files.append),
    copy: addFailure('isFileWriteFailing', 'storageFull', files.copy),
    async read(path, offset, length) {
      const bytes = await files.read(path, offset, length);
      const { damagedPathPrefix } = readSwitches();
      const isDamaged = damagedPathPrefix !== null && path.startsWith(damagedPathPrefix);
      return isDamaged ? bytes.map((byte, index) => (index === 0 ? ~byte : byte)) : bytes;
    },
  };
}

function wrapExporter(exporter: Exporter): Exporter {
  return {
    shareFile: addFailure('isExportFailing', 'exportFailed', exporter.shareFile),
    shareText: addFailure('isExportFailing', 'exportFailed', exporter.shareText),
    saveToDirectory: addFailure('isExportFailing', 'exportFailed', exporter.saveToDirectory),
    saveVideoToPhotos: addFailure(
      'isPhotosPermissionDenied',
      'photosPermissionDenied',
      exporter.saveVideoToPhotos,
    ),
  };
}

/** Makes the stand-ins consult the switches on every call. */
export function applySwitches(platform: Platform): Platform {
  return {
    ...platform,
    openDatabase: addFailure('isDatabaseOpenFailing', 'databaseUnavailable', async () =>
      wrapDatabase(await platform.openDatabase()),
    ),
    preferences: {
      ...platform.preferences,
      set: addFailure('isPreferencesWriteFailing', 'unexpected', platform.preferences.set),
    },
    files: wrapFileStore(platform.files),
    exporter: wrapExporter(platform.exporter),
    printer: {
      async print(html, destinationPath) {
        await waitUntilWorking('printer', 'reportFailed');
        await platform.printer.print(html, destinationPath);
      },
    },
  };
}
