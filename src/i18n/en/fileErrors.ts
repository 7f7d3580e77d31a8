import type { FileErrorKind } from '../../lib/fileErrorKind';
import type { ErrorText } from '../translation';

export const fileErrors: Record<FileErrorKind, ErrorText> = {
  fileTooLarge: {
    title: 'The file is too large',
    message: 'Leeway imports files of up to {{limitMb}}\u00a0MB, about 30 hours of riding.',
  },
  fileUnreadable: {
    title: 'Couldn’t open the file',
    message: 'If it is in cloud storage, download it to this phone and choose it again.',
  },
  fileEmpty: {
    title: 'The file is empty',
    message: 'It holds no measurements. The sensor may have been switched off right away.',
  },
  fileNotRecognized: {
    title: 'Not an OpenBikeSensor file',
    message: 'Choose a CSV file from the sensor. From a spreadsheet, save it as “CSV UTF-8”.',
  },
  fileFormatUnsupported: {
    title: 'Unknown file format',
    message: 'The file is in format {{value}}. Leeway reads OpenBikeSensor formats 1 and 2.',
  },
  fileColumnMissing: {
    title: 'A column is missing',
    message: 'The file has no “{{column}}” column. Choose the original file from the sensor.',
  },
  fileColumnRepeated: {
    title: 'A column appears twice',
    message: 'The file has more than one “{{column}}” column. Keep only the original one.',
  },
  fileQuoteUnclosed: {
    title: 'A quotation mark is out of place',
    message: 'Line {{line}} has a quotation mark without its pair. Remove it and try again.',
  },
  fileRowIncomplete: {
    title: 'A line is incomplete',
    message: 'Line {{line}} ends too early. Remove it, or choose the original file.',
  },
  fileRowsOutOfOrder: {
    title: 'The lines are out of order',
    message:
      'Line {{line}} was recorded before the line above it. The file may have been sorted, or joined with another. Choose the original file.',
  },
  fileDateInvalid: {
    title: 'A date is unclear',
    message:
      'Line {{line}} has the date “{{value}}”. Leeway reads dates written like 31.01.2027 or 2027\u201101\u201131, and doesn’t guess.',
  },
  fileTimeInvalid: {
    title: 'A time is unclear',
    message: 'Line {{line}} has the time “{{value}}”. Leeway reads times written like 17:05:30.',
  },
  fileValueInvalid: {
    title: 'A value isn’t valid',
    message:
      'Line {{line}} has “{{value}}” in the “{{column}}” column. A spreadsheet may have changed it. Choose the original file.',
  },
  fileHasNoRide: {
    title: 'The file holds no ride',
    message:
      'It has no positions and no confirmed overtakes. The sensor had no GPS signal, or stayed in a privacy area.',
  },
};
