import type { Language } from '../../../domain/types';
import type { Markup } from '../../../lib/markup';

export interface ReportRow {
  label: string;
  value: string;
  /** `missing` marks a value that says that nothing was stated or recorded. */
  style?: 'strong' | 'code' | 'missing';
}

export type ReportFigure =
  | { kind: 'still'; caption: string; dataUri: string }
  | { kind: 'sketch'; caption: string; svg: Markup };

export interface ReportSection {
  title: string;
  rows: ReportRow[];
  paragraphs: string[];
  figures?: ReportFigure[];
  /** The labels under the two signature lines. */
  signatureLabels?: { placeAndDate: string; signature: string };
}

/** The translated content of a report. The PDF and the in-app preview both render it. */
export interface Report {
  language: Language;
  title: string;
  subtitle: string;
  reference: string;
  savedOn: string;
  sections: ReportSection[];
}
