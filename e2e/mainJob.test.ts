import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { before, describe, it } from 'node:test';

import { unzipSync } from 'fflate';
import { extractText } from 'unpdf';

import { press, receiveExport, waitForText } from './support/actions';
import { completeWelcome, pairUnit } from './support/flows';
import { runSession } from './support/session';

const ARCHIVE_PATH = path.join(__dirname, '..', 'test-results', 'evidence.zip');
const MAX_TAP_COUNT = 6;

/** Opens the app anew, and counts the taps that the page receives from then on. */
async function relaunchAndCountTaps(page) {
  await page.addInitScript(() => {
    window.tapCount = 0;
    window.addEventListener('pointerdown', () => (window.tapCount += 1), true);
  });
  await page.reload();
  return () => page.evaluate(() => window.tapCount);
}

async function exportClosestOvertake(session) {
  const { t } = session;
  await press(session, t('rides.sync'));
  await waitForText(session, '2 rides and 3 videos synced');
  await press(session, /, 2 close overtakes$/);
  await press(session, /^Close overtake · 120\scm/);
  await press(session, t('event.export'));
  return receiveExport(session, () => press(session, t('evidence.export.share')));
}

describe('from Welcome to exported evidence', () => {
  let files, video, reportText, unitEvent, unitClip, firmware, tapCount, consoleProblems;

  before(() =>
    runSession({}, async (session) => {
      await completeWelcome(session);
      await pairUnit(session);
      const getTapCount = await relaunchAndCountTaps(session.page);
      const archive = await exportClosestOvertake(session);
      tapCount = await getTapCount();
      await mkdir(path.dirname(ARCHIVE_PATH), { recursive: true });
      await writeFile(ARCHIVE_PATH, archive.bytes);

      files = unzipSync(archive.bytes);
      const findFile = (extension) =>
        files[Object.keys(files).find((name) => name.endsWith(extension))];
      video = findFile('.mp4');
      const { text } = await extractText(findFile('.pdf').slice(), { mergePages: true });
      reportText = text.replace(/\s+/g, ' ');

      const { rides, clips, unit } = session.simulator;
      unitEvent = rides.flatMap((ride) => ride.events).find((event) => event.gapCm === 120);
      unitClip = clips.get(unitEvent.clip.id);
      firmware = unit.firmware;
      consoleProblems = session.consoleProblems;
    }),
  );

  function assertReportIncludes(expected) {
    assert.ok(reportText.includes(expected), `Expected "${expected}" in: ${reportText}`);
  }

  it('exports one video and one PDF', () => {
    assert.deepEqual(Object.keys(files).map(path.extname).sort(), ['.mp4', '.pdf']);
  });

  it("exports the unit's video byte for byte", () => {
    assert.equal(Buffer.compare(video, unitClip), 0);
  });

  it("prints the exported video's SHA-256", () => {
    assertReportIncludes(createHash('sha256').update(video).digest('hex'));
  });

  it('prints the coordinates', () => {
    assertReportIncludes(`${unitEvent.lat.toFixed(5)}, ${unitEvent.lon.toFixed(5)}`);
  });

  it('prints the local date', () => {
    const options = { timeZone: 'Europe/Berlin', dateStyle: 'long' };
    assertReportIncludes(new Date(unitEvent.at).toLocaleString('en-GB', options));
  });

  it('prints the local time', () => {
    const options = { timeZone: 'Europe/Berlin', timeStyle: 'medium' };
    assertReportIncludes(new Date(unitEvent.at).toLocaleString('en-GB', options));
  });

  it('prints the gap', () => {
    assertReportIncludes('120 cm');
  });

  it('prints the firmware', () => {
    assertReportIncludes(firmware);
  });

  it(`reaches the share sheet within ${MAX_TAP_COUNT} taps of opening the app`, () => {
    assert.ok(tapCount > 0 && tapCount <= MAX_TAP_COUNT, `tapCount is ${tapCount}`);
  });

  it('logs no console error or warning', () => {
    assert.deepEqual(consoleProblems, []);
  });
});
