import { createTestServices } from '../../../../test/createTestServices';
import { buildClip, completeClips, RIDE_START, seedRide } from '../../../../test/rideFixtures';
import { DAY_MS } from '../../../domain/instant';

/** A ride in the future is not shared, so tests of the queue do not use the machine's date. */
export function setClockAfterRide(platform) {
  platform.clock.now = () => RIDE_START + DAY_MS;
}

/** Imports a ride with one close overtake, whose clip is ready unless `isClipReady` is false. */
export async function seedIncident(services, { isClipReady = true, ...rideOptions } = {}) {
  const rideId = await seedRide(services, { events: [{ clip: buildClip('c-1') }], ...rideOptions });
  if (isClipReady) {
    await completeClips(services);
  }
  const { events } = await services.rides.getRideDetail(rideId);
  return { rideId, eventId: events[0].id };
}

export async function countRows({ database }, table) {
  return (await database.selectOne(`SELECT count(*) AS rowCount FROM ${table}`)).rowCount;
}

export function listFiles({ platform }, directory) {
  return [...platform.files.contents.keys()].filter((path) => path.startsWith(directory));
}

/** Makes the write `object[method]` fail as on a full disk, until the clip files are removed. */
export function rejectWhileClipsExist(services, object, method) {
  const original = object[method];
  object[method] = (...parameters) =>
    listFiles(services, 'clips/').length > 0
      ? Promise.reject(new Error('database or disk is full'))
      : original(...parameters);
}

/** Resolves when `object[method]` is next called. That call never returns. */
function suspendAt(object, method) {
  const original = object[method];
  return new Promise((resolve) => {
    object[method] = () => {
      object[method] = original;
      resolve();
      return new Promise(() => undefined);
    };
  });
}

/** Starts `action`, abandons it inside `object[method]`, and launches the app again. */
export async function killAndRelaunch(services, { object, method }, action) {
  const suspension = suspendAt(object, method);
  void action();
  await suspension;
  return createTestServices(services.platform);
}
