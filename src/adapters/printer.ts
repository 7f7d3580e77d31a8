import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import type { PdfPrinter } from '../platform';
import { prepareDestination } from './fileStore';
import { runWithErrorKind } from './nativeErrors';

const A4_SIZE_PT = { width: 595, height: 842 };
/** 18 mm, as in the report's `@page` rule. Android reads that rule; iOS needs this option. */
const MARGIN_PT = 51;

export const printer: PdfPrinter = {
  print: (html, destinationPath) =>
    runWithErrorKind('reportFailed', `Printing to path ${destinationPath} failed`, async () => {
      const { uri } = await printToFileAsync({
        html,
        ...A4_SIZE_PT,
        margins: { top: MARGIN_PT, right: MARGIN_PT, bottom: MARGIN_PT, left: MARGIN_PT },
      });
      await new File(uri).move(prepareDestination(destinationPath), { overwrite: true });
    }),
};
