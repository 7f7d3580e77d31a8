import Papa from 'papaparse';

import { LeewayError } from '../../../lib/errors';
import { shortenValue } from './values';

/** The header is the first line that holds at least three of these words. */
const HEADER_WORDS = /\b(date|time|latitude|longitude|confirmed)\b/gi;
const MIN_HEADER_WORD_COUNT = 3;
/** The metadata line, and whatever an editor put above the header, fit into this many characters. */
const MAX_HEAD_LENGTH = 65_536;
const LATEST_FORMAT_VERSION = 2;

/** Field indexes. An optional column that the file lacks has the index -1. */
export interface Columns {
  date: number;
  time: number;
  millis: number;
  latitude: number;
  longitude: number;
  speed: number;
  left: number;
  confirmed: number;
  invalid: number;
  insidePrivacyArea: number;
}

export interface Header {
  columns: Columns;
  /** The column names as the file spells them. */
  names: string[];
  delimiter: string;
  /** Counted from 1. */
  lineNumber: number;
  /** The index in the text at which the rows start. */
  bodyOffset: number;
  isFormat1: boolean;
  usesGpsTime: boolean;
  trackId: string | null;
  deviceId: string | null;
  firmware: string | null;
}

/** Keys are in lower case. Keys without a value are left out. */
function parseMetadata(lines: string[], delimiter: string): Map<string, string> {
  // A spreadsheet quotes the metadata line and pads it with empty fields.
  const fields = Papa.parse<string[]>(lines.join('\n'), { delimiter }).data.flat();
  const entries = [...new URLSearchParams(fields.join('&'))];
  return new Map(
    entries
      .map(([key, value]) => [key.trim().toLowerCase(), value.trim()] as const)
      .filter(([, value]) => value !== ''),
  );
}

function parseFormatVersion(metadata: Map<string, string>): number | null {
  const value = metadata.get('obsdataformat') ?? metadata.get('obsdataformatversion');
  if (value === undefined) {
    return null;
  }
  const version = Number.parseInt(value, 10);
  if (!(version >= 1 && version <= LATEST_FORMAT_VERSION)) {
    throw new LeewayError('fileFormatUnsupported', 'OBSDataFormat must be 1 or 2', {
      details: { value: shortenValue(value) },
    });
  }
  return version;
}

/** "Inside Privacy Area" and "inside_privacy_area" name the same column. */
function normalizeName(name: string): string {
  return name.toLowerCase().replace(/[^a-z0-9]/g, '');
}

function findColumns(names: string[]): Columns {
  const normalizedNames = names.map(normalizeName);

  function findColumn(column: string): number {
    const index = normalizedNames.indexOf(normalizeName(column));
    if (index !== normalizedNames.lastIndexOf(normalizeName(column))) {
      throw new LeewayError('fileColumnRepeated', `The header repeats the column ${column}`, {
        details: { column },
      });
    }
    return index;
  }

  function requireColumn(column: string): number {
    const index = findColumn(column);
    if (index === -1) {
      throw new LeewayError('fileColumnMissing', `The header lacks the column ${column}`, {
        details: { column },
      });
    }
    return index;
  }

  return {
    date: requireColumn('Date'),
    time: requireColumn('Time'),
    millis: findColumn('Millis'),
    latitude: requireColumn('Latitude'),
    longitude: requireColumn('Longitude'),
    speed: findColumn('Speed'),
    // Format 1.0 calls the overtaking side "Case".
    left: requireColumn(normalizedNames.includes('case') ? 'Case' : 'Left'),
    confirmed: requireColumn('Confirmed'),
    invalid: findColumn('Invalid'),
    insidePrivacyArea: findColumn('InsidePrivacyArea'),
  };
}

/** Reads the metadata line and the column names. Lines of `text` must end in a line feed. */
export function parseHeader(text: string): Header {
  const lines = text.slice(0, MAX_HEAD_LENGTH).split('\n');
  const headerIndex = lines.findIndex(
    (line) => (line.match(HEADER_WORDS)?.length ?? 0) >= MIN_HEADER_WORD_COUNT,
  );
  const headerLine = lines[headerIndex];
  if (headerLine === undefined) {
    throw text.trim() === ''
      ? new LeewayError('fileEmpty', 'The text is empty')
      : new LeewayError('fileNotRecognized', 'No line of text is an OpenBikeSensor header');
  }

  // papaparse guesses the delimiter from the header alone: rows differ in length and can hold
  // decimal commas, and both mislead its guess.
  const { data, meta } = Papa.parse<string[]>(headerLine, { transform: (name) => name.trim() });
  const names = data.flat();
  const metadata = parseMetadata(lines.slice(0, headerIndex), meta.delimiter);
  const formatVersion = parseFormatVersion(metadata);
  const columns = findColumns(names);

  return {
    columns,
    names,
    delimiter: meta.delimiter,
    lineNumber: headerIndex + 1,
    bodyOffset: lines.slice(0, headerIndex + 1).join('\n').length + 1,
    isFormat1: formatVersion === null ? columns.millis === -1 : formatVersion === 1,
    usesGpsTime: metadata.get('timezone')?.toUpperCase() === 'GPS',
    trackId: metadata.get('trackid') ?? null,
    deviceId: metadata.get('deviceid') ?? null,
    firmware: metadata.get('obsfirmwareversion') ?? null,
  };
}
