import { MAX_EVENT_COUNT } from '../../../../protocol/unit';
import {
  buildOpenBikeSensorCsv as buildCsv,
  buildRideRows,
  FILE_START,
} from '../../../../test/openBikeSensorFixtures';
import { isValidInstant } from '../../../domain/instant';
import { parseOpenBikeSensorCsv as parseCsv } from '../parseOpenBikeSensorCsv';

const getGaps = (text) => parseCsv(text).events.map((event) => event.gapCm);

describe('format 2', () => {
  it('gives a ride as the unit would serve it', () => {
    expect(parseCsv(buildCsv([{}, { Left: 110, Confirmed: 7 }]))).toMatchObject({
      id: 'track-1',
      startedAt: FILE_START,
      endedAt: FILE_START + 1000,
      route: [
        { lat: 51.3, lon: 12.38, t: FILE_START },
        { lat: 51.30005, lon: 12.38, t: FILE_START + 1000 },
      ],
      events: [
        {
          id: 'e-1',
          type: 'overtake',
          at: FILE_START + 1000,
          lat: 51.30005,
          lon: 12.38,
          gapCm: 110,
          speedKmh: 20.5,
          clip: null,
        },
      ],
    });
  });

  it('decodes the recorder from the metadata line', () => {
    const metadata = 'OBSDataFormatVersion=2&OBSFirmwareVersion=v1%20beta&DeviceId=00ff';
    expect(parseCsv(buildCsv([{}], { metadata }))).toMatchObject({
      firmware: 'v1 beta',
      deviceId: '00ff',
      trackId: null,
    });
  });

  it('ignores a TrackId that is longer than the protocol allows', () => {
    const metadata = `TrackId=${'x'.repeat(65)}`;
    expect(parseCsv(buildCsv([{}], { metadata })).trackId).toBeNull();
  });

  it('reads rows that are longer than the header', () => {
    const text = buildCsv([{}, { Left: 10, Confirmed: 1 }], {
      getEchoCount: (index) => index + 30,
    });
    expect(getGaps(text)).toEqual([10]);
  });

  it('reads a file of several chunks without losing a row', () => {
    const text = buildCsv(buildRideRows(3000, [90, 160]), { getEchoCount: () => 20 });
    const { route, events } = parseCsv(text);
    expect([route.length, events.length]).toEqual([3000, 2]);
  });
});

describe('overtakes', () => {
  it('does not count an unconfirmed reading', () => {
    expect(getGaps(buildCsv([{ Left: 90 }]))).toEqual([]);
  });

  it('does not count an invalid reading', () => {
    expect(getGaps(buildCsv([{ Left: 90, Confirmed: 1, Invalid: 1 }]))).toEqual([]);
  });

  it.each([
    ['', null],
    [999, null],
    [-1, null],
    [998, 998],
    [255, 255],
    [0, 0],
  ])('reads a confirmed Left of %j as the gap %j', (Left, expectedGapCm) => {
    expect(getGaps(buildCsv([{ Left, Confirmed: 4 }]))).toEqual([expectedGapCm]);
  });

  it('leaves an empty speed unknown', () => {
    expect(parseCsv(buildCsv([{ Confirmed: 1, Speed: '' }])).events[0].speedKmh).toBeNull();
  });

  it('makes two events and one point of a repeated row', () => {
    const second = { Time: '07:00:00', Millis: 42_000, Latitude: 51.3 };
    const { route, events } = parseCsv(
      buildCsv([
        { ...second, Left: 80, Confirmed: 2 },
        { ...second, Left: 170, Confirmed: 19 },
      ]),
    );
    expect(route).toHaveLength(1);
    expect(events).toMatchObject([
      { id: 'e-1', gapCm: 80 },
      { id: 'e-2', gapCm: 170 },
    ]);
  });
});

describe('positions', () => {
  it.each([
    ['without coordinates', { Latitude: '', Longitude: '' }],
    ['at 0,0', { Latitude: '0.000000', Longitude: '0.000000' }],
    ['inside a privacy area', { InsidePrivacyArea: 1 }],
  ])('keeps the overtake but no position of a row %s', (_description, overrides) => {
    const { route, events } = parseCsv(buildCsv([{ ...overrides, Left: 95, Confirmed: 1 }, {}]));
    expect(route).toHaveLength(1);
    expect(events).toMatchObject([{ gapCm: 95, lat: null, lon: null }]);
  });

  it('reads the southern and western hemispheres', () => {
    const { route } = parseCsv(buildCsv([{ Latitude: '-34.6', Longitude: '-58.4' }]));
    expect(route).toMatchObject([{ lat: -34.6, lon: -58.4 }]);
  });
});

describe('times', () => {
  const UNSET_CLOCK = { Date: '01.01.1970', Time: '00:00:42' };

  it('reads ISO dates', () => {
    expect(parseCsv(buildCsv([{ Date: '2027-01-08' }])).startedAt).toBe(FILE_START);
  });

  it('subtracts 18 s from GPS time', () => {
    const text = buildCsv([{}], { metadata: 'TimeZone=GPS' });
    expect(parseCsv(text).startedAt).toBe(FILE_START - 18_000);
  });

  it.each([
    ['in 1970', UNSET_CLOCK],
    ['empty', { Date: '', Time: '' }],
    ['more than an hour early', { Time: '05:59:59' }],
    ['more than an hour late', { Time: '08:00:01' }],
  ])('rebuilds the times from Millis when a clock reading is %s', (_description, clock) => {
    expect(parseCsv(buildCsv([{ ...clock, Confirmed: 1 }, {}]))).toMatchObject({
      startedAt: FILE_START,
      events: [{ at: FILE_START }],
      hasRebuiltTimes: true,
    });
  });

  it('trusts a clock that disagrees with Millis by exactly an hour', () => {
    expect(parseCsv(buildCsv([{ Time: '06:00:00' }, {}]))).toMatchObject({
      startedAt: FILE_START - 3_600_000,
      hasRebuiltTimes: false,
    });
  });

  it('rebuilds from the last valid reading when the clock is lost at the end', () => {
    expect(parseCsv(buildCsv([{}, {}, UNSET_CLOCK])).endedAt).toBe(FILE_START + 2000);
  });

  it('subtracts 18 s from rebuilt GPS times too', () => {
    const text = buildCsv([UNSET_CLOCK, {}], { metadata: 'TimeZone=GPS' });
    expect(parseCsv(text).startedAt).toBe(FILE_START - 18_000);
  });

  it('keeps the duration but no date when no reading is valid', () => {
    const { startedAt, endedAt } = parseCsv(buildCsv([UNSET_CLOCK, UNSET_CLOCK, UNSET_CLOCK]));
    expect([isValidInstant(startedAt), endedAt - startedAt]).toEqual([false, 2000]);
  });
});

describe('format 1', () => {
  const HEADER =
    'Date;Time;Latitude;Longitude;Course;Speed;Right;Left;Confirmed;insidePrivacyArea;';
  const buildRow = (second, left) => `03.05.2020;10:00:0${second};48.7;9.1;0;18;60;${left};1;0;`;

  it('finds Left by name and reads 255 as no reading', () => {
    expect(getGaps([HEADER, buildRow(0, 130), buildRow(1, 255)].join('\n'))).toEqual([130, null]);
  });

  it('takes the gap of version 1.0 from Case', () => {
    const text = 'Date;Time;Latitude;Longitude;Lid;Case;Confirmed\n3.5.2020;10:00:00;48;9;60;85;1';
    expect(getGaps(text)).toEqual([85]);
  });

  it('restores the order of sorted rows', () => {
    expect(getGaps([HEADER, buildRow(1, 90), buildRow(0, 130)].join('\n'))).toEqual([130, 90]);
  });

  it('starts the ride at the first valid clock reading', () => {
    const text = [HEADER, '00.00.2000;00:00:00;0;0;0;0;255;255;0;0;', buildRow(0, 130)].join('\n');
    expect(parseCsv(text).startedAt).toBe(Date.UTC(2020, 4, 3, 10));
  });
});

describe('refusals', () => {
  const VALID_TEXT = buildCsv([{}, {}, {}]);

  function getRefusal(text) {
    try {
      return parseCsv(text);
    } catch ({ kind, details }) {
      return { kind, ...details };
    }
  }

  it.each([
    ['no text', '', { kind: 'fileEmpty' }],
    ['a header without rows', buildCsv([]), { kind: 'fileEmpty' }],
    ['another table', 'Date;Payee;Amount\n08.01.2027;Bakery;3,20', { kind: 'fileNotRecognized' }],
    [
      'a later format',
      buildCsv([{}], { metadata: 'OBSDataFormat=3' }),
      { kind: 'fileFormatUnsupported', value: '3' },
    ],
    [
      'a missing column',
      VALID_TEXT.replace('Left', 'Links'),
      { kind: 'fileColumnMissing', column: 'Left' },
    ],
    [
      'a repeated column',
      VALID_TEXT.replace('Right', 'Left'),
      { kind: 'fileColumnRepeated', column: 'Left' },
    ],
    [
      'a quote that is never closed',
      buildCsv([{}, { Comment: '"pothole' }, {}]),
      { kind: 'fileQuoteUnclosed', line: 4 },
    ],
    [
      'an incomplete row before the last',
      VALID_TEXT.replace(/(51\.300050;12\.3).*/, '$1'),
      { kind: 'fileRowIncomplete', line: 4 },
    ],
    [
      'rows that go back in Millis',
      buildCsv([{}, { Millis: 1000 }]),
      { kind: 'fileRowsOutOfOrder', line: 4 },
    ],
    [
      'neither positions nor overtakes',
      buildCsv([{ InsidePrivacyArea: 1 }, { Latitude: '' }]),
      { kind: 'fileHasNoRide' },
    ],
    [
      'more events than a ride may have',
      buildCsv(Array(MAX_EVENT_COUNT + 1).fill({ Confirmed: 1 })),
      { kind: 'rideTooLarge' },
    ],
  ])('names the cause for %s', (_description, text, expected) => {
    expect(getRefusal(text)).toEqual(expected);
  });

  it.each([
    ['Date', '08/01/2027', 'fileDateInvalid'],
    ['Date', '08.01.27', 'fileDateInvalid'],
    ['Date', '31.02.2027', 'fileDateInvalid'],
    ['Date', '46395', 'fileDateInvalid'],
    ['Time', '07:00', 'fileTimeInvalid'],
    ['Time', '7:00:01 PM', 'fileTimeInvalid'],
    ['Millis', '43.000', 'fileValueInvalid'],
    ['Latitude', '51.300.050', 'fileValueInvalid'],
    ['Latitude', '51300050', 'fileValueInvalid'],
    ['Longitude', '0x10', 'fileValueInvalid'],
    ['Left', '1.1', 'fileValueInvalid'],
    ['Speed', '20. Mai', 'fileValueInvalid'],
    ['InsidePrivacyArea', 'TRUE', 'fileValueInvalid'],
  ])('names the line of the %s value %j', (column, value, kind) => {
    const text = buildCsv([{}, { Confirmed: 1, [column]: value }]);
    expect(getRefusal(text)).toEqual({ kind, line: 4, column, value });
  });

  it('counts empty lines in the line number', () => {
    const text = buildCsv([{}, { Time: 'noon' }]).replaceAll('\n', '\n\n');
    expect(getRefusal(text).line).toBe(7);
  });

  it('shortens a long value', () => {
    expect(getRefusal(buildCsv([{ Date: 'x'.repeat(500) }])).value).toBe(`${'x'.repeat(40)}…`);
  });
});
