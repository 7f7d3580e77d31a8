import { act, screen, waitFor } from '@testing-library/react-native';

import { getCellCorners } from '../protocol/grid';
import { measureSeparationM } from '../src/domain/distance';
import { createTestPlatform } from '../test/createTestPlatform';
import { attachFakeBackend } from '../test/fakeBackend';
import { openTab, press, renderTestApp, typeText } from '../test/renderTestApp';
import {
  buildClip,
  buildRoutePoint,
  completeClips,
  seedRide,
  UNIT_ORIGIN,
} from '../test/rideFixtures';

const STARTED_AT = Date.UTC(2026, 5, 1, 6);
const MID_RIDE_EVENTS = [{ clip: buildClip('clip') }, {}];

/** Opens Share with one ride of 5 km on the phone. */
async function renderShareScreen({ shareStats, events = MID_RIDE_EVENTS, backendUrl }) {
  const platform = createTestPlatform();
  const backend = attachFakeBackend(platform);
  if (backendUrl !== undefined) {
    platform.config.backendUrl = backendUrl;
  }
  await renderTestApp({
    platform,
    async seed(services) {
      await seedRide(services, { startedAt: STARTED_AT, events });
      await completeClips(services);
      await services.settings.updateSettings({ consent: { shareStats } });
      await services.sharing.updateQueue();
    },
  });
  await openTab('Share');
  return { platform, backend };
}

it('acceptance check 8: shows no pending segment and makes no request with sharing off', async () => {
  const { platform } = await renderShareScreen({ shareStats: false });

  expect(await screen.findByLabelText('0 anonymised segments pending, Sharing off')).toBeVisible();
  expect(platform.recorded.requestUrls).toEqual([]);
});

it('acceptance check 9: uploads no cell near the ends of a ride, and no device id', async () => {
  const events = Array.from({ length: 49 }, (_, index) => ({ distanceM: (index + 1) * 100 }));
  const { backend } = await renderShareScreen({ shareStats: false, events });

  await press('Turn on sharing');
  await press('Start sharing');
  await press('Upload now');
  await screen.findByText(/^Last upload/);

  const distancesM = backend.segments
    .flatMap(({ cellId }) => getCellCorners(cellId))
    .flatMap((corner) =>
      [0, 5000].map((endM) => measureSeparationM(corner, buildRoutePoint(endM))),
    );
  expect(backend.segments).toHaveLength(30);
  expect(Math.min(...distancesM)).toBeGreaterThan(300);
  expect(JSON.stringify(backend.calls)).not.toContain(UNIT_ORIGIN.deviceId);
});

it('acceptance check 10: keeps an upload queued offline, and sends it on reconnect', async () => {
  const { platform, backend } = await renderShareScreen({ shareStats: true });
  await act(async () => platform.network.setConnected(false));

  await press('Upload now');
  await screen.findByText('Upload queued');
  expect(screen.getByText('You’re offline')).toBeVisible();
  expect(screen.getByLabelText(/^2 anonymised segments pending/)).toBeVisible();
  expect(backend.calls).toEqual([]);

  await act(async () => platform.network.setConnected(true));
  await screen.findByLabelText(/^0 anonymised segments pending/);
  expect(backend.segments).toHaveLength(2);
});

it('acceptance check 11: deletes rides, clips and the queue without an upload', async () => {
  const { platform } = await renderShareScreen({ shareStats: true });
  await screen.findByLabelText(/^2 anonymised segments pending/);
  expect(platform.files.contents.size).toBe(1);

  await openTab('Settings');
  await press(/^Delete all data without upload/);
  await typeText('Type DELETE to confirm', 'DELETE');
  await press('Delete everything');
  await screen.findByText('All data deleted');

  await openTab('Rides');
  await screen.findByText('No rides yet — sync your unit.');
  await openTab('Share');
  await screen.findByLabelText(/^0 anonymised segments pending/);
  expect(platform.files.contents.size).toBe(0);
  expect(platform.recorded.requestUrls).toEqual([]);
});

it.each([
  [503, 'The server can’t be reached'],
  [400, 'Upload failed'],
])('explains a %d, and uploads on "Try again"', async (status, title) => {
  const { backend } = await renderShareScreen({ shareStats: true });
  backend.fault = status;

  await press('Upload now');
  await screen.findByText(title);
  backend.fault = null;
  await press('Try again');

  await screen.findByText('2 segments sent. Thank you!');
  await waitFor(() => expect(screen.queryByText(title)).toBeNull());
});

it('offers no upload in a build without a backend', async () => {
  await renderShareScreen({ shareStats: true, backendUrl: null });

  expect(await screen.findByText('This version has no server')).toBeVisible();
  expect(await screen.findByRole('button', { name: 'Upload now' })).toBeDisabled();
});
