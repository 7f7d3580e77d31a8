import { failInterruptedClips } from '../../database/clips';
import type { SyncRequest } from '../../domain/syncProgress';
import type { ServiceContext } from '../serviceContext';
import type { SyncDependencies } from './syncRun';
import { createSyncSession, type SyncSession } from './syncSession';

export interface SyncService {
  /** Returns the unfinished session of the same request if there is one. `run` starts it. */
  prepareSession(request: SyncRequest): SyncSession;
  /** Undoes what a killed app left behind. Can follow `stop`. */
  start(): Promise<void>;
  /** Cancels every sync and resolves when normal networking is restored. */
  stop(): Promise<void>;
}

function canServeRequest(session: SyncSession, { deviceId, clipId }: SyncRequest): boolean {
  return (
    session.isUnfinished() &&
    session.request.deviceId === deviceId &&
    session.request.clipId === clipId
  );
}

export function createSyncService(
  context: ServiceContext,
  dependencies: SyncDependencies,
): SyncService {
  const { changes, database, platform } = context;
  const sessions = new Set<SyncSession>();

  return {
    prepareSession(request) {
      const unfinishedSession = [...sessions].find((session) => canServeRequest(session, request));
      if (unfinishedSession) {
        return unfinishedSession;
      }
      const session = createSyncSession(context, dependencies, request, () =>
        sessions.delete(session),
      );
      sessions.add(session);
      return session;
    },

    async start() {
      if ((await failInterruptedClips(database)) > 0) {
        changes.notify('clips');
      }
      // iOS keeps a network configuration, and rejoins it, until the app removes it.
      for (const { wifiSsid } of await dependencies.devices.listDevices()) {
        await platform.wifi.leave(wifiSsid);
      }
    },

    async stop() {
      await Promise.all([...sessions].map((session) => session.cancel()));
    },
  };
}
