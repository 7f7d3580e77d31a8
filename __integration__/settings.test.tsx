import { screen, waitFor } from '@testing-library/react-native';

import { buildClip, completeClips, seedRide } from '../test/rideFixtures';
import { openTab, press, renderTestApp, typeText } from '../test/renderTestApp';

async function openSettings(seed) {
  const platform = await renderTestApp({ seed });
  await openTab('Settings');
  return platform;
}

async function seedHeldEvidence(services, event = {}) {
  const rideId = await seedRide(services, { events: [event] });
  const { events } = await services.rides.getRideDetail(rideId);
  const { id } = await services.evidence.saveEvent(events[0].id);
  await services.evidence.setHeld(id, true);
}

it('switches the language at once', async () => {
  await openSettings();
  await press(/^Language/);
  await press('Deutsch', 'radio');
  expect(await screen.findByRole('heading', { name: 'Optionen' })).toBeOnTheScreen();
});

it('saves an e-mail address', async () => {
  await openSettings();
  await press(/^E-mail/);
  await typeText('E-mail for surveys (optional)', 'rider@example.org');
  await press('Save');
  expect(
    await screen.findByRole('button', { name: 'E-mail, rider@example.org' }),
  ).toBeOnTheScreen();
});

it('reports a setting that could not be stored', async () => {
  const platform = await openSettings();
  platform.preferences.set = () => Promise.reject(new Error('injected failure'));
  await press(/^Survey invitations/, 'switch');
  expect(await screen.findByText(/^Something went wrong/)).toBeOnTheScreen();
});

it('opens a chapter of the manual', async () => {
  await openSettings();
  await press('Manual');
  await press(/^Evidence and reporting/);
  expect(await screen.findByText('Never publish a video.')).toBeOnTheScreen();
});

it('names the configured operator in the privacy notice', async () => {
  await openSettings();
  await press('Privacy notice');
  expect(await screen.findByText(/Example Operator\s+privacy@example.org/)).toBeOnTheScreen();
});

it('frees the space of ride videos', async () => {
  await openSettings(async (services) => {
    await seedRide(services, { events: [{ clip: buildClip('c-1') }] });
    await completeClips(services);
  });
  await press('Storage');
  await press('Free up space');
  await press('Remove videos');
  expect(await screen.findByText('Nothing to free up')).toBeOnTheScreen();
});

it('warns before deleting a ride whose evidence waits for its video', async () => {
  await renderTestApp({
    seed: (services) => seedHeldEvidence(services, { clip: buildClip('c-1') }),
  });
  await press(/8 Jan/);
  await press('Ride options');
  await press(/^Delete ride/);
  expect(await screen.findByText(/^1 piece of evidence .* still waiting/)).toBeOnTheScreen();
});

describe('Delete all data without upload', () => {
  it('warns of held evidence that waits for its video', async () => {
    await openSettings((services) => seedHeldEvidence(services, { clip: buildClip('c-1') }));
    await press('Delete all data without upload');
    expect(
      await screen.findByRole('checkbox', { name: /Still waiting for its video/ }),
    ).toBeOnTheScreen();
  });

  it('shows progress until it has finished', async () => {
    const platform = await openSettings();
    let finishClearing;
    platform.files.clearCache = () => new Promise((resolve) => (finishClearing = resolve));
    await press('Delete all data without upload');
    await typeText('Type DELETE to confirm', 'DELETE');
    await press('Delete everything');
    await screen.findByRole('progressbar', { name: 'Deleting your data', value: { now: 90 } });

    await waitFor(() => finishClearing());
    expect(await screen.findByText('All data deleted')).toBeOnTheScreen();
  });

  it('stays disabled until DELETE is typed', async () => {
    await openSettings();
    await press('Delete all data without upload');
    await typeText('Type DELETE to confirm', 'DELET');
    expect(screen.getByRole('button', { name: 'Delete everything' })).toBeDisabled();
  });

  it('keeps held evidence by default', async () => {
    await openSettings(seedHeldEvidence);
    await press('Delete all data without upload');
    await typeText('Type DELETE to confirm', 'DELETE');
    await press('Delete everything');
    await openTab('Evidence');
    expect(await screen.findByText('Held')).toBeOnTheScreen();
  });

  it('deletes held evidence that the rider releases in the sheet', async () => {
    const platform = await openSettings(seedHeldEvidence);
    await press('Delete all data without upload');
    await press(/^Close overtake · 120\scm/, 'checkbox');
    await typeText('Type DELETE to confirm', 'DELETE');
    await press('Delete everything');
    await screen.findByText('All data deleted');
    expect(platform.files.contents.size).toBe(0);
  });
});
