import fc from 'fast-check';

import { unitRideSchema } from '../../../../protocol/unit';
import { buildOpenBikeSensorCsv as buildCsv } from '../../../../test/openBikeSensorFixtures';
import { createI18n } from '../../../i18n/createI18n';
import { describeError } from '../../../i18n/describeError';
import { LeewayError } from '../../../lib/errors';
import { parseOpenBikeSensorCsv as parseCsv } from '../parseOpenBikeSensorCsv';

const SEED = 20270108;
const ORIGINAL = buildCsv(
  [
    { Date: '01.01.1970', InsidePrivacyArea: 1 },
    { Left: 110, Confirmed: 7 },
    { Left: 60, Confirmed: 1, Invalid: 1 },
    { Left: 255, Confirmed: 2 },
  ],
  { metadata: 'OBSDataFormat=2&TrackId=track-1&TimeZone=GPS', getEchoCount: (index) => index * 9 },
);
const FORMAT_1 = `Date;Time;Latitude;Longitude;Lid;Case;Confirmed
03.05.2020;10:00:00;48.70000;9.10000;255;255;0
03.05.2020;10:00:01;48.70005;9.10000;60;85;1
`;

const mapFields = (text, transform, delimiter = ';') =>
  text.replace(/^.+$/gm, (line) => line.split(';').map(transform).join(delimiter));
const quoteField = (field) => `"${field}"`;
const writeDecimalComma = (field) => field.replace(/^(\d+)\.(\d+)$/, '$1,$2');
const mapHeader = (text, transform) => text.replace(/^Date;.*/m, transform);

describe('a file that went through a spreadsheet or an editor', () => {
  it.each([
    ['a byte order mark', `\ufeff${ORIGINAL}`],
    ['CRLF', ORIGINAL.replaceAll('\n', '\r\n')],
    ['CR', ORIGINAL.replaceAll('\n', '\r')],
    ['mixed line endings', ORIGINAL.replace('\n', '\r\n')],
    ['no final line ending', ORIGINAL.trimEnd()],
    ['commas', ORIGINAL.replaceAll(';', ',')],
    ['tabs', ORIGINAL.replaceAll(';', '\t')],
    ['spaces around fields', ORIGINAL.replaceAll(';', ' ; ')],
    ['quotes', mapFields(ORIGINAL, quoteField)],
    ['decimal commas', mapFields(ORIGINAL, writeDecimalComma)],
    [
      'quoted decimal commas between commas',
      mapFields(ORIGINAL, (field) => quoteField(writeDecimalComma(field)), ','),
    ],
    ['whole numbers with ".0"', mapFields(ORIGINAL, (field) => field.replace(/^\d+$/, '$&.0'))],
    ['no leading zeros', ORIGINAL.replaceAll('08.01.2027;07', '8.1.2027;7')],
    ['an upper-case header', mapHeader(ORIGINAL, (line) => line.toUpperCase())],
    ['lower-case metadata', ORIGINAL.toLowerCase()],
    ['column names in words', ORIGINAL.replace('InsidePrivacyArea', 'Inside Privacy Area')],
    ['padded rows', ORIGINAL.replaceAll('\n', ';;;;\n')],
    ['empty rows', ORIGINAL.replaceAll('\n', '\n\n;;;\n  \n')],
    ['lines above the header', `sep=;\nRide to work, date and time in UTC\n${ORIGINAL}`],
    ['a comment of two lines', ORIGINAL.replace('43000;', '43000;"van;\nwhite"')],
  ])('gives the same ride with %s', (_description, text) => {
    expect(parseCsv(text)).toEqual(parseCsv(ORIGINAL));
  });
});

describe('a cut-off last line', () => {
  const text = buildCsv([{}, { Left: 120, Confirmed: 1, InsidePrivacyArea: 1 }]);
  const lastLineStart = text.indexOf('08.01.2027;07:00:01');
  const flagsEnd = text.lastIndexOf(';58;');

  it('is left out and reported wherever it ends before its flags', () => {
    for (let length = lastLineStart + 1; length < flagsEnd; length += 1) {
      expect(parseCsv(text.slice(0, length))).toMatchObject({
        route: [{ lat: 51.3 }],
        events: [],
        hasCutOffLine: true,
      });
    }
  });

  it('is read when only unused fields are missing', () => {
    expect(parseCsv(text.slice(0, flagsEnd))).toEqual(parseCsv(text));
  });

  it('is left out when a spreadsheet has padded it', () => {
    const padded = `${text.slice(0, text.lastIndexOf('.380000'))}${';'.repeat(14)}\n`;
    expect(parseCsv(padded).route).toHaveLength(1);
  });

  it('is left out when it ends inside quotes', () => {
    const quoted = mapFields(text, quoteField);
    expect(parseCsv(quoted.slice(0, quoted.lastIndexOf('380000'))).hasCutOffLine).toBe(true);
  });
});

describe('a complete last line without a line ending', () => {
  const FORMAT_1_WITH_EMPTY_FLAGS = `Date;Time;Latitude;Longitude;Left;Confirmed;insidePrivacyArea
03.05.2020;10:00:00;48.70000;9.10000;255;;
03.05.2020;10:00:01;48.70005;9.10000;85;1;`;

  it.each([
    ['format 2', buildCsv([{}, { Left: 85, Confirmed: 1 }]).trimEnd()],
    ['format 1', FORMAT_1.trimEnd()],
    ['a file that leaves its flags empty', FORMAT_1_WITH_EMPTY_FLAGS],
  ])('is read in %s', (_description, text) => {
    expect(parseCsv(text)).toMatchObject({ events: [{ gapCm: 85 }], hasCutOffLine: false });
  });
});

describe('a mutated file', () => {
  const { t } = createI18n('en');
  const insertion = fc.oneof(
    fc.constantFrom('', ';', ',', '"', '\n', '\r', '\0', '-', '.', '%', '=', 'NaN', '1e999'),
    fc.constantFrom('31.12.9999', '00.00.0000', '24:00:00', '9'.repeat(400), '4294967295'),
    fc.nat().map(String),
    fc.string({ unit: 'binary', maxLength: 4 }),
  );
  const index = fc.noBias(fc.nat());
  const mutation = fc.oneof(
    fc.tuple(index, fc.nat(30), insertion).map(([position, length, inserted]) => (text) => {
      const start = position % (text.length + 1);
      return text.slice(0, start) + inserted + text.slice(start + length);
    }),
    fc.tuple(index, fc.nat(18), insertion).map(([line, column, inserted]) => (text) => {
      const rows = text.split('\n').map((row) => row.split(';'));
      rows[line % rows.length][column] = inserted;
      return rows.map((row) => row.join(';')).join('\n');
    }),
    fc.tuple(index, index).map(([from, to]) => (text) => {
      const lines = text.split('\n');
      lines[to % lines.length] = lines[from % lines.length];
      return lines.join('\n');
    }),
    index.map((length) => (text) => text.slice(0, length % (text.length + 1))),
  );
  const mutatedText = fc
    .tuple(fc.constantFrom(ORIGINAL, FORMAT_1), fc.array(mutation, { minLength: 1, maxLength: 4 }))
    .map(([text, mutations]) => mutations.reduce((result, mutate) => mutate(result), text));

  function classifyOutcome(text) {
    let ride;
    try {
      ride = parseCsv(text);
    } catch (error) {
      expect(error).toBeInstanceOf(LeewayError);
      expect(describeError(error, t).message).not.toMatch(/{{(line|column|value)}}/);
      return 'error';
    }
    unitRideSchema.parse(ride);
    expect(ride.route.length + ride.events.length).toBeGreaterThan(0);
    expect(ride.endedAt).toBeGreaterThanOrEqual(ride.startedAt);
    return 'ride';
  }

  it('gives a valid ride or a typed error, and nothing else', () => {
    const outcomes = new Set();
    fc.assert(
      fc.property(mutatedText, (text) => void outcomes.add(classifyOutcome(text))),
      { seed: SEED, numRuns: 3000 },
    );
    expect(outcomes).toEqual(new Set(['ride', 'error']));
  });
});
