import type { TFunction } from 'i18next';

import type { EvidenceFacts } from '../../../domain/evidence';
import type { ReportDetails } from '../../../domain/reportDetails';
import type { Formatter } from '../../../i18n/formatter';
import { renderSketchSvg } from './sketchSvg';
import type { ReportFigure, ReportRow, ReportSection } from './types';

/** What each section of a report is built from. */
export interface SectionInput {
  t: TFunction;
  formatter: Formatter;
  facts: EvidenceFacts;
  details: ReportDetails;
}

/** A row that shows `fallback` when `value` is null or empty. */
export function buildOptionalRow(label: string, value: string | null, fallback: string): ReportRow {
  return value ? { label, value } : { label, value: fallback, style: 'missing' };
}

/** Seconds with one decimal, since a vehicle passes in less than a second. */
export function formatClipOffset(formatter: Formatter, offsetS: number): string {
  return `${formatter.formatNumber(offsetS, 1)}\u00a0s`;
}

function formatUtcOffset(offsetMinutes: number): string {
  const magnitude = Math.abs(offsetMinutes);
  const digits = [Math.floor(magnitude / 60), magnitude % 60].map((part) =>
    String(part).padStart(2, '0'),
  );
  return `UTC${offsetMinutes < 0 ? '−' : '+'}${digits.join(':')}`;
}

function buildGapRows({ t, formatter, facts: { type, gapCm } }: SectionInput): ReportRow[] {
  if (type === 'fall') {
    return [];
  }
  const label = t('report.incident.gap');
  if (gapCm === null) {
    return [{ label, value: t('report.incident.gapUnknown'), style: 'missing' }];
  }
  const value = t('report.incident.gapValue', { gap: formatter.formatGap(gapCm) });
  return [{ label, value, style: 'strong' }];
}

function buildTimeRows({ t, formatter, facts }: SectionInput): ReportRow[] {
  const { at, utcOffsetMinutes } = facts;
  const { formatInstant } = formatter;
  if (at === null) {
    return [{ label: t('report.incident.date'), value: t('common.dateUnknown'), style: 'missing' }];
  }
  const localTime = formatInstant(at, 'timeWithSeconds', utcOffsetMinutes);
  return [
    { label: t('report.incident.date'), value: formatInstant(at, 'fullDate', utcOffsetMinutes) },
    {
      label: t('report.incident.localTime'),
      value: `${localTime} (${formatUtcOffset(utcOffsetMinutes)})`,
    },
    {
      label: t('report.incident.utcTime'),
      value: `${formatInstant(at, 'isoDate', 0)} ${formatInstant(at, 'timeWithSeconds', 0)} UTC`,
    },
  ];
}

function buildPlaceRows({ t, formatter, facts: { position }, details }: SectionInput): ReportRow[] {
  return [
    buildOptionalRow(
      t('report.incident.place'),
      details.placeName,
      t(position ? 'report.incident.placeByCoordinates' : 'report.notStated'),
    ),
    buildOptionalRow(
      t('report.incident.coordinates'),
      position && formatter.formatCoordinates(position),
      t('report.incident.noPosition'),
    ),
    buildOptionalRow(
      t('report.incident.area'),
      details.area && t(`report.incident.areas.${details.area}`),
      t('report.notStated'),
    ),
  ];
}

function buildTimeNotes({ t, facts }: SectionInput): string[] {
  if (facts.at === null) {
    return [t('report.incident.clockNotSet')];
  }
  return facts.hasRebuiltTimes ? [t('report.incident.rebuiltTimes')] : [];
}

function buildFigures(
  { t, formatter, facts }: SectionInput,
  stillBase64: string | null,
): ReportFigure[] {
  const figures: ReportFigure[] = [];
  if (stillBase64 !== null && facts.recordedClip) {
    const offset = formatClipOffset(formatter, facts.recordedClip.eventOffsetS);
    figures.push({
      kind: 'still',
      caption: t('report.incident.stillCaption', { offset }),
      dataUri: `data:image/jpeg;base64,${stillBase64}`,
    });
  }
  if (facts.sketch) {
    const length = `${formatter.formatNumber(facts.sketch.lengthM)}\u00a0m`;
    figures.push({
      kind: 'sketch',
      caption: t('report.incident.sketchCaption', { length }),
      svg: renderSketchSvg(facts.sketch, facts.type),
    });
  }
  return figures;
}

export function buildIncidentSection(
  input: SectionInput,
  stillBase64: string | null,
): ReportSection {
  const { t, formatter, facts } = input;
  return {
    title: t('report.incident.title'),
    rows: [
      { label: t('report.incident.type'), value: t(`report.types.${facts.type}`), style: 'strong' },
      ...buildGapRows(input),
      ...buildTimeRows(input),
      ...buildPlaceRows(input),
      buildOptionalRow(
        t('report.incident.speed'),
        facts.speedKmh === null ? null : formatter.formatSpeed(facts.speedKmh),
        t('report.notRecorded'),
      ),
    ],
    paragraphs: buildTimeNotes(input),
    figures: buildFigures(input, stillBase64),
  };
}
