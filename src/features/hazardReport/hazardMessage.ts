import type { TFunction } from 'i18next';

import type { Position } from '../../domain/types';
import type { HazardMessage } from '../../hooks/useHazardReport';
import type { Formatter } from '../../i18n/formatter';
import type { HazardReportPrefill } from '../../navigation/routes';

export const HAZARD_CATEGORIES = [
  'closePasses',
  'cycleLane',
  'parking',
  'junction',
  'surface',
  'visibility',
  'other',
] as const;

export type HazardCategory = (typeof HAZARD_CATEGORIES)[number];

export interface HazardReport {
  position: Position | null;
  placeName: string;
  category: HazardCategory;
  description: string;
  /** The result of `formatFigures`; empty to leave the measurements out. */
  figures: string;
}

/** "3 close overtakes, smallest gap 84 cm". Empty when nothing was measured. */
export function formatFigures(
  { closeCount, fallCount, minGapCm }: HazardReportPrefill,
  t: TFunction,
  { formatGap }: Formatter,
): string {
  return [
    closeCount > 0 && t('hazardReport.figures.closeCount', { count: closeCount }),
    minGapCm !== null && t('hazardReport.figures.minGap', { gap: formatGap(minGapCm) }),
    fallCount > 0 && t('hazardReport.figures.fallCount', { count: fallCount }),
  ]
    .filter(Boolean)
    .join(', ');
}

/** The app never opens this link; it is for the recipient. */
function formatMapLink({ lat, lon }: Position): string {
  return `https://www.openstreetmap.org/?mlat=${lat.toFixed(5)}&mlon=${lon.toFixed(5)}&zoom=18`;
}

export function buildHazardMessage(
  { position, placeName, category, description, figures }: HazardReport,
  t: TFunction,
  { formatCoordinates }: Formatter,
): HazardMessage {
  const categoryName = t(`hazardReport.categories.${category}`);
  const facts = [
    [t('hazardReport.message.category'), categoryName],
    [t('hazardReport.message.placeName'), placeName.trim()],
    [t('hazardReport.message.coordinates'), position && formatCoordinates(position)],
    [t('hazardReport.message.mapLink'), position && formatMapLink(position)],
    [t('hazardReport.message.figures'), figures],
  ];
  const paragraphs = [
    t('hazardReport.message.greeting'),
    t('hazardReport.message.intro'),
    facts.flatMap(([label, value]) => (value ? [`${label}: ${value}`] : [])).join('\n'),
    description.trim(),
    t('hazardReport.message.closing'),
  ];
  return {
    subject: t('hazardReport.message.subject', { category: categoryName }),
    body: paragraphs.filter(Boolean).join('\n\n'),
  };
}
