import { createTestPlatform } from '../../../../test/createTestPlatform';
import { createTestServices } from '../../../../test/createTestServices';
import {
  createServicesWithPackage,
  extractReportText,
  readReportHtml,
  REPORT_DETAILS,
  seedEvent,
  type EventOptions,
} from '../../../../test/evidenceFixtures';
import { REPORT_TEXT_LIMITS, type ReportDetails } from '../../../domain/reportDetails';
import type { Language } from '../../../domain/types';

interface ReportOptions extends EventOptions {
  details?: Partial<ReportDetails>;
  language?: Language;
}

async function printHtml({ details, language = 'en', ...options }: ReportOptions = {}) {
  const { platform, evidence, packageId } = await createServicesWithPackage(options);
  await evidence.updateDetails(packageId, { ...REPORT_DETAILS, ...details });
  await evidence.setReportLanguage(packageId, language);
  return readReportHtml(platform, await evidence.getPackage(packageId));
}

async function printText(options?: ReportOptions) {
  return extractReportText(await printHtml(options));
}

describe('the report of a close overtake', () => {
  it.each([
    'Type of incident Close overtake',
    '120 cm, measured from the handlebar end',
    'Date 8 January 2027',
    'Local time 07:50:20 (UTC+01:00)',
    '2027-01-08 06:50:20 UTC',
    'Place Karl-Liebknecht-Straße 48, Leipzig',
    '51.32248, 12.37000',
    'Inside a built-up area',
    '18 km/h',
    'Sketch of 300 m of the route',
    '§ 5 (4) StVO',
    'at least 1.5 m in built-up areas and at least 2 m outside',
    'Serial number LW-TEST-1',
    'Firmware 2.4.1',
    'not officially calibrated',
    '(26 bytes)',
    'the video file is unchanged',
    'Name Erika Musterfrau Address Beispielweg 7 04107 Leipzig',
    'Signature',
  ])('says "%s"', async (expectedText) => {
    expect(await printText()).toContain(expectedText);
  });

  it('embeds the still', async () => {
    expect(await printHtml()).toContain('<img src="data:image/jpeg;base64,/9j/2Q=="');
  });

  it('is German when the rider chooses so in the English app', async () => {
    const text = await printText({ language: 'de' });

    expect(text).toContain('Datum 8. Januar 2027');
    expect(text).toContain('§ 5 Abs. 4 StVO');
  });

  it('prints a negative offset with its minutes', async () => {
    const platform = createTestPlatform();
    platform.clock.getUtcOffsetMinutes = () => -210;
    const services = await createTestServices(platform);
    const saved = await services.evidence.saveEvent((await seedEvent(services)).eventId);

    expect(readReportHtml(platform, saved)).toContain('03:20:20 (UTC−03:30)');
  });
});

describe('the comparison with the law', () => {
  it.each([
    { gapCm: 120, area: 'builtUp', expected: '30 cm below the minimum for built-up areas' },
    { gapCm: 170, area: 'outsideBuiltUp', expected: '30 cm below the minimum outside' },
    { gapCm: 120, area: null, expected: '30 cm below the lower of these two minimums' },
  ] as const)('states the shortfall of $gapCm cm in $area', async ({ gapCm, area, expected }) => {
    expect(await printText({ event: { gapCm }, details: { area } })).toContain(expected);
  });

  it('states no shortfall for a lawful gap below the personal threshold', async () => {
    const text = await printText({ event: { gapCm: 150 }, origin: { thresholdCm: 200 } });

    expect(text).not.toContain('below');
  });
});

describe('the report of other events', () => {
  it('says "Fall detected", and cites no overtaking rule', async () => {
    const text = await printText({ event: { type: 'fall' } });

    expect(text).toContain('Fall detected');
    expect(text).not.toMatch(/StVO|Measured gap/);
  });

  it('says that the gap is unknown', async () => {
    expect(await printText({ event: { gapCm: null } })).toContain('No reading from the sensor');
  });

  it('has no sketch without a position', async () => {
    const html = await printHtml({ event: { lat: null, lon: null, speedKmh: null } });

    expect(html).toContain('No GPS position was recorded');
    expect(html).not.toContain('<svg');
  });

  it('says "Date unknown" for a clock that was not set', async () => {
    const text = await printText({ startedAt: 0 });

    expect(text).toContain('Date unknown');
    expect(text).not.toContain('1970');
  });

  it('says that a recorded video is not included', async () => {
    expect(await printText({ isClipReady: false })).toContain('not available for this report');
  });

  it('says that times were rebuilt', async () => {
    expect(await printText({ origin: { hasRebuiltTimes: true } })).toContain('times were rebuilt');
  });

  it('describes an OpenBikeSensor without serial number or firmware', async () => {
    const text = await printText({
      event: { clip: null },
      origin: { source: 'openbikesensor', deviceId: '', firmware: null },
    });

    expect(text).toContain('Serial number Not recorded Firmware Not recorded');
    expect(text).toContain('the device has no camera');
  });
});

describe('markup', () => {
  const MARKUP = '<i a="1">&$t(x)';
  const ESCAPED_MARKUP = '&lt;i a=&quot;1&quot;&gt;&amp;$t(x)';

  it.each(Object.keys(REPORT_TEXT_LIMITS))('stays text in the field %s', async (field) => {
    const html = await printHtml({ details: { [field]: MARKUP } });

    expect(html).toContain(ESCAPED_MARKUP);
    expect(html).not.toContain('<i ');
  });

  it.each(['deviceId', 'firmware'])('stays text in the %s of the recorder', async (field) => {
    expect(await printHtml({ origin: { [field]: MARKUP } })).toContain(ESCAPED_MARKUP);
  });
});
