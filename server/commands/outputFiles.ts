import { rename, rm, writeFile } from 'node:fs/promises';

import Papa from 'papaparse';

/** papaparse's own pattern misses a formula that contains a line break. */
const FORMULA_PATTERN = /^(\s*[=+\-@]|[\t\r])/;

/** Without it, Excel does not read a CSV file as UTF-8. */
const BYTE_ORDER_MARK = '\uFEFF';

type CsvRow = (string | number | null)[];

/** Quotes every text, and prefixes one that a spreadsheet would evaluate with an apostrophe. */
export function formatCsvRows(rows: CsvRow[]): string {
  const quotes = (value: unknown): boolean => typeof value === 'string';
  return `${Papa.unparse(rows, { quotes, escapeFormulae: FORMULA_PATTERN })}\r\n`;
}

/** The start of a CSV file: the header and the first rows. */
export function formatCsvFile(header: string[], rows: CsvRow[] = []): string {
  return BYTE_ORDER_MARK + formatCsvRows([header, ...rows]);
}

/** Replaces `filePath` only once `content` is complete, so a failure keeps an earlier export. */
export async function writeFileAtomically(
  filePath: string,
  content: string | AsyncIterable<string>,
): Promise<void> {
  const temporaryPath = `${filePath}.${process.pid}.tmp`;
  try {
    await writeFile(temporaryPath, content, { mode: 0o600 });
    await rename(temporaryPath, filePath);
  } finally {
    await rm(temporaryPath, { force: true });
  }
}
