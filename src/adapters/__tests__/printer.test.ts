import { printToFileAsync } from 'expo-print';

import { printer } from '../printer';
import { createFile, disk, resetDisk } from './mocks/expoFileSystem';
import { createNativeError } from './mocks/nativeError';

jest.mock('expo-file-system', () => jest.requireActual('./mocks/expoFileSystem'));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));

const PDF_BYTES = Uint8Array.of(37, 80, 68, 70);
const PATH = 'evidence/package/report.pdf';
const STORED_PATH = `/documents/files/${PATH}`;

beforeEach(() => {
  resetDisk();
  printToFileAsync.mockImplementation(async () => ({
    uri: createFile('/cache/Print/uuid.pdf', PDF_BYTES).uri,
  }));
});

it('prints on A4 with margins instead of the default US Letter', async () => {
  await printer.print('<p>Report</p>', PATH);

  expect(printToFileAsync).toHaveBeenCalledWith({
    html: '<p>Report</p>',
    width: 595,
    height: 842,
    margins: { top: 51, right: 51, bottom: 51, left: 51 },
  });
});

it('moves the PDF out of the cache and over an earlier one', async () => {
  createFile(STORED_PATH);

  await printer.print('', PATH);

  expect([...disk.files]).toEqual([[STORED_PATH, PDF_BYTES]]);
});

it('rejects a native failure with reportFailed', async () => {
  printToFileAsync.mockRejectedValue(createNativeError('ERR_PDF_NOT_RENDERED'));

  await expect(printer.print('', PATH)).rejects.toMatchObject({ kind: 'reportFailed' });
});
