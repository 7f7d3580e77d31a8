import { markup } from '../lib/markup';
import { colors } from './index';

/** System fonts, because the iOS printer does not wait for embedded ones. */
export const REPORT_FONT_FAMILY = 'Helvetica, Roboto, Arial, sans-serif';

/** The margin must equal the one in src/adapters/printer.ts, because iOS ignores `@page`. */
export const REPORT_STYLESHEET = markup`
  @page {
    size: A4;
    margin: 18mm;
    @bottom-right {
      content: counter(page) ' / ' counter(pages);
      font: 8pt ${REPORT_FONT_FAMILY};
      color: ${colors.textMuted};
    }
  }
  html { -webkit-text-size-adjust: none; -webkit-print-color-adjust: exact; }
  body { margin: 0; font: 9.5pt/1.35 ${REPORT_FONT_FAMILY}; color: ${colors.black}; }
  h1 { margin: 0; font-size: 20pt; line-height: 1.2; }
  h2 { margin: 5.5mm 0 1.5mm; font-size: 11pt; page-break-after: avoid; }
  p { margin: 1.5mm 0 0; }
  table { width: 100%; border-collapse: collapse; table-layout: fixed; }
  th, td { padding: 0; text-align: left; vertical-align: top; }
  .unbroken, .figures, .signature { page-break-inside: avoid; }
  .letterhead { border-bottom: 1.5pt solid ${colors.black}; }
  .letterhead td { padding-bottom: 3mm; vertical-align: bottom; }
  .letterhead .reference { text-align: right; }
  .facts th, .facts td { padding: 1.2mm 2.5mm; border: 0.5pt solid ${colors.controlOutline}; }
  .facts th { width: 42mm; font-weight: normal; background: ${colors.page}; }
  .facts td { white-space: pre-wrap; overflow-wrap: break-word; }
  .strong { font-weight: bold; }
  .missing, .caption { color: ${colors.textMuted}; }
  .code { font: 7.5pt/1.7 Menlo, 'Droid Sans Mono', monospace; }
  .figures { margin-top: 3mm; }
  .figures td { width: 50%; }
  .figures td:first-child { padding-right: 2mm; }
  .figures td:last-child { padding-left: 2mm; }
  .figures img, .figures svg {
    display: block;
    box-sizing: border-box;
    width: 100%;
    height: auto;
    border: 0.5pt solid ${colors.controlOutline};
  }
  .caption { font-size: 8pt; }
  .signature { margin-top: 16mm; }
  .signature td { padding-top: 1mm; border-top: 0.75pt solid ${colors.black}; }
  .signature .spacer { width: 12mm; border: 0; }
`;

export const sketchStyle = {
  fontSize: 10,
  routeWidth: 3,
  markerRadius: 5,
  markerOutline: colors.white,
  route: colors.navyMuted,
  legend: colors.black,
} as const;
