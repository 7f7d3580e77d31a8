import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../hooks/useFormatter';
import type { HazardMessage } from '../../hooks/useHazardReport';
import type { HazardReportPrefill } from '../../navigation/routes';
import {
  buildHazardMessage,
  formatFigures,
  type HazardCategory,
  type HazardReport,
} from './hazardMessage';

export interface HazardValues extends Omit<HazardReport, 'category' | 'figures'> {
  category: HazardCategory | null;
  includesFigures: boolean;
}

export interface HazardForm {
  values: HazardValues;
  changeValues(change: Partial<HazardValues>): void;
  /** The measurements of the event or hotspot that the report was opened from, or empty. */
  figures: string;
  hasPlace: boolean;
  hasTypedText: boolean;
  /** Null until the report has a place and a category. */
  message: HazardMessage | null;
}

export function useHazardForm(prefill: HazardReportPrefill | undefined): HazardForm {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [values, setValues] = useState<HazardValues>({
    position: prefill?.position ?? null,
    placeName: '',
    category: prefill && prefill.closeCount > 0 ? 'closePasses' : null,
    description: '',
    includesFigures: true,
  });
  const { position, placeName, category, description, includesFigures } = values;
  const figures = prefill ? formatFigures(prefill, t, formatter) : '';
  const hasPlace = position !== null || placeName.trim() !== '';
  const report = category && { ...values, category, figures: includesFigures ? figures : '' };

  return {
    values,
    changeValues: (change) => setValues((current) => ({ ...current, ...change })),
    figures,
    hasPlace,
    hasTypedText: `${placeName}${description}`.trim() !== '',
    message: report && hasPlace ? buildHazardMessage(report, t, formatter) : null,
  };
}
