import type { PackageDraft } from '../../domain/evidence';
import type { ServiceContext } from '../serviceContext';

const REFERENCE_LENGTH = 8;

/** A short form of the package id, for letters and phone calls. */
export function formatReference(packageId: string): string {
  return packageId.slice(0, REFERENCE_LENGTH).toUpperCase();
}

/** The name of the exported files without their extension. It holds no text of the rider's. */
export function formatExportName(
  { i18n, formatters }: Pick<ServiceContext, 'i18n' | 'formatters'>,
  { id, facts, reportLanguage }: PackageDraft,
): string {
  const t = i18n.getFixedT(reportLanguage);
  const { formatInstant } = formatters[reportLanguage];
  const { at, utcOffsetMinutes, type, gapCm } = facts;
  const dateParts =
    at === null
      ? [t('report.fileNames.undated'), formatReference(id)]
      : [
          formatInstant(at, 'isoDate', utcOffsetMinutes),
          formatInstant(at, 'timeWithSeconds', utcOffsetMinutes).replaceAll(':', '-'),
        ];
  const gapParts = gapCm === null ? [] : [`${gapCm}cm`];
  return [...dateParts, t(`report.fileNames.${type}`), ...gapParts].join('_');
}
