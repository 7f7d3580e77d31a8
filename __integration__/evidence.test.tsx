import { createHash } from 'node:crypto';

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { unzipSync } from 'fflate';

import { LeewayError } from '../src/lib/errors';
import type { Services } from '../src/services/createServices';
import { createTestPlatform, type TestPlatform } from '../test/createTestPlatform';
import {
  extractReportText,
  listFilePaths,
  seedEvent,
  type EventOptions,
} from '../test/evidenceFixtures';
import { openTab, press, renderTestApp, typeText } from '../test/renderTestApp';
import { attachSimulatedUnit, pairSimulatedUnit } from '../test/simulatedUnit';

async function openEvent(options?: EventOptions): Promise<TestPlatform> {
  const platform = await renderTestApp({ seed: (services) => seedEvent(services, options) });
  await press(/^Fri 8 Jan/);
  await press(/^Close overtake · 120\scm, /);
  return platform;
}

async function seedPackage(services: Services, options?: EventOptions): Promise<void> {
  await services.evidence.saveEvent((await seedEvent(services, options)).eventId);
}

async function openPackage(): Promise<TestPlatform> {
  const platform = await renderTestApp({ seed: seedPackage });
  await openTab('Evidence');
  await press(/^Close overtake · 120\scm, Fri 8 Jan/);
  return platform;
}

/** Presses Share in the open export sheet, and unpacks what the share sheet receives. */
async function shareArchive({ recorded }: TestPlatform) {
  await screen.findByText('Export evidence');
  await press('Share');
  await waitFor(() => expect(recorded.exportedFiles).toHaveLength(1));
  const [video, report] = Object.values(unzipSync(recorded.exportedFiles[0]!.bytes));
  return { video: video!, reportText: extractReportText(report!) };
}

function getVideoSurface() {
  return screen.getByTestId('video-surface', { includeHiddenElements: true });
}

describe('acceptance checks', () => {
  it('7: exports a PDF with place, date, time, gap and the hash of the video', async () => {
    const platform = await openEvent();
    await press('Save as evidence');
    await press(/^Add details/);
    await typeText('Street or place', 'Jahnallee 14');
    await press('Save report');
    await screen.findByRole('button', { name: 'Edit details, Jahnallee 14' });
    await press('Export');

    const { video, reportText } = await shareArchive(platform);

    expect(reportText).toContain('Place Jahnallee 14 Coordinates (WGS 84) 51.32248, 12.37000');
    expect(reportText).toContain('Date 8 January 2027 Local time 07:50:20');
    expect(reportText).toContain('Measured gap 120 cm');
    expect(reportText).toContain(`SHA-256 ${createHash('sha256').update(video).digest('hex')}`);
  });

  it('12: shows a fall as a black marker, and prints "Fall detected"', async () => {
    const platform = await renderTestApp({
      async seed(services) {
        await services.settings.updateSettings({ isStreetMapEnabled: true });
        await seedEvent(services, { event: { type: 'fall' } });
      },
    });
    await press(/^Fri 8 Jan/);
    // The street map draws the marker kind `fall` with the black image.
    fireEvent.press(await screen.findByTestId('street-map-marker-fall'));
    await press('Export');

    const { reportText } = await shareArchive(platform);

    expect(reportText).toContain('Type of incident Fall detected');
  });
});

describe('Event detail', () => {
  it('opens the player just before the event', async () => {
    await openEvent();

    await waitFor(() => expect(getVideoSurface().props.initialPositionS).toBe(6.5));
  });

  it('plays in slow motion, and pauses for a step of one frame', async () => {
    await openEvent();
    await press('Playback speed 1×');
    await press('Play');
    expect(getVideoSurface().props).toMatchObject({ isPlaying: true, playbackRate: 0.5 });

    await press('Next frame');

    expect(getVideoSurface().props.isPlaying).toBe(false);
    expect(screen.getByText('0:06.53', { includeHiddenElements: true })).toBeTruthy();
  });

  it('continues in full screen at the same position', async () => {
    await openEvent();
    await press('Play');
    act(() => getVideoSurface().props.onPositionChange(7.5));

    await press('Full screen');

    expect(screen.getByRole('button', { name: 'Leave full screen' })).toBeOnTheScreen();
    expect(getVideoSurface().props).toMatchObject({ isPlaying: true, initialPositionS: 7.5 });
  });

  it('confirms saved evidence with a haptic', async () => {
    const { system } = await openEvent();
    const playHaptic = jest.spyOn(system, 'playSuccessHaptic');

    await press('Save as evidence');

    await screen.findByText('Saved as evidence');
    expect(playHaptic).toHaveBeenCalledTimes(1);
  });

  it('starts a hazard report at the place of the event', async () => {
    await openEvent();

    await press('Report hazard');

    expect(await screen.findByText('Chosen: 51.32248, 12.37000')).toBeOnTheScreen();
  });

  it('excludes a false reading, and restores it', async () => {
    await openEvent();

    await press(/^Not an overtake/);
    await press('Restore');

    expect(await screen.findByRole('button', { name: 'Save as evidence' })).toBeOnTheScreen();
  });

  it('offers pairing for a missing clip whose unit was forgotten', async () => {
    await openEvent({ isClipReady: false });

    expect(await screen.findByRole('button', { name: 'Pair unit' })).toBeOnTheScreen();
  });
});

describe('Evidence', () => {
  it('gives a waiting package the clip that the rider downloads from it', async () => {
    const platform = createTestPlatform();
    const simulator = await attachSimulatedUnit(platform);
    await renderTestApp({
      platform,
      async seed(services) {
        const { id: deviceId } = await pairSimulatedUnit(services, simulator);
        const clip = simulator.addClip('clip-1', Uint8Array.of(1, 2, 3));
        await seedPackage(services, { event: { clip }, origin: { deviceId }, isClipReady: false });
      },
    });
    await openTab('Evidence');
    await screen.findByText('Waiting for video');
    await press(/^Close overtake/);

    await press('Download video');

    expect(await screen.findByRole('button', { name: 'Play' })).toBeOnTheScreen();
  });

  it('deletes a package only after its hold is released', async () => {
    const platform = await openPackage();
    await press(/^Hold/, 'switch');
    await screen.findByRole('button', { name: 'Delete, Release the hold first', disabled: true });

    await press(/^Hold/, 'switch');
    await press('Delete');
    await press('Delete evidence');

    await screen.findByText('No evidence yet');
    expect(listFilePaths(platform, 'evidence')).toEqual([]);
  });

  it('says that a damaged clip is not exported', async () => {
    const platform = await openPackage();
    platform.files.contents.get(listFilePaths(platform, 'evidence')[0]!)!.fill(0);

    await press('Export');
    await press('Share');

    expect(await screen.findByText('The video is damaged')).toBeOnTheScreen();
  });

  it('previews the report in the chosen language', async () => {
    await openPackage();
    await press('Preview report');

    await press('Deutsch', 'radio');

    expect(await screen.findByText('Vorfallbericht')).toBeOnTheScreen();
  });

  it('keeps the typed details when the report cannot be rebuilt', async () => {
    const platform = await openPackage();
    jest.spyOn(platform.printer, 'print').mockRejectedValue(new LeewayError('reportFailed', ''));
    await press(/^Add details/);
    await typeText('Number plate', 'L-XY 1234');

    await press('Save report');

    await screen.findByText(/^Couldn’t create the report/);
    expect(screen.getByLabelText('Number plate')).toHaveDisplayValue('L-XY 1234');
  });
});
