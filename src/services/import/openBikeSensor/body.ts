import { parseCsvChunks } from './csvChunks';
import type { Header } from './header';
import { createRowError, createSampleParser, type CsvRow, type Sample } from './samples';

export interface Body {
  samples: Sample[];
  /** True when the last row was incomplete, as after a power loss, and is left out. */
  hasCutOffLine: boolean;
}

function hasValue(field: string): boolean {
  return field.trim() !== '';
}

/** Parses the rows below the header, and yields the fraction of `text` that is done. */
export function* parseBody(text: string, header: Header): Generator<number, Body> {
  const { date, time, latitude, longitude, left, confirmed, invalid, insidePrivacyArea } =
    header.columns;
  const minFieldCount = Math.max(date, time, latitude, longitude, left, confirmed) + 1;
  const lastFlagIndex = Math.max(confirmed, invalid, insidePrivacyArea);
  const parseSample = createSampleParser(header);
  const samples: Sample[] = [];
  let previousMillis = 0;
  let canFlagsBeEmpty = false;

  function endsBeforeFlags({ fields }: CsvRow): boolean {
    return !hasValue(fields[lastFlagIndex] ?? '') && !fields.slice(lastFlagIndex).some(hasValue);
  }

  function addSample(row: CsvRow): void {
    if (row.fields.length < minFieldCount) {
      throw createRowError('fileRowIncomplete', row);
    }
    const sample = parseSample(row);
    if (sample.millis !== null && sample.millis < previousMillis) {
      throw createRowError('fileRowsOutOfOrder', row);
    }
    previousMillis = sample.millis ?? previousMillis;
    canFlagsBeEmpty ||= endsBeforeFlags(row);
    samples.push(sample);
  }

  /**
   * A row that lost its flags would import a private position or an invalid reading. Empty flags
   * indicate that loss only when every earlier row has its flags.
   */
  function isCutOff(row: CsvRow): boolean {
    return row.fields.length < minFieldCount || (endsBeforeFlags(row) && !canFlagsBeEmpty);
  }

  const body = text.slice(header.bodyOffset);
  let lineNumber = header.lineNumber;
  // Only the last row may be incomplete, so each row waits until the next one is read.
  let lastRow: CsvRow | undefined;
  for (const { data, errors, meta } of parseCsvChunks(body, header.delimiter)) {
    const misquotedIndexes = new Set(errors.map((error) => error.row));
    data.forEach((fields, index) => {
      lineNumber += 1;
      // A stray quote makes one field of all the lines up to the next quote.
      if (misquotedIndexes.has(index) && fields.some((field) => field.trim().includes('\n'))) {
        throw createRowError('fileQuoteUnclosed', { fields, lineNumber });
      }
      if (fields.some(hasValue)) {
        if (lastRow) {
          addSample(lastRow);
        }
        lastRow = { fields, lineNumber };
      }
    });
    yield meta.cursor / Math.max(1, body.length);
  }

  const hasCutOffLine = lastRow !== undefined && isCutOff(lastRow);
  if (lastRow && !hasCutOffLine) {
    addSample(lastRow);
  }
  return { samples, hasCutOffLine };
}
