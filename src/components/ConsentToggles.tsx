import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Consent } from '../domain/types';
import { Divider, ToggleItem } from './ui';

export type ConsentChoices = Pick<Consent, 'shareStats' | 'surveys'>;

interface ConsentTogglesProps {
  choices: ConsentChoices;
  onChange: (change: Partial<ConsentChoices>) => void;
}

/** The two consent switches with their explanations, for a `ListGroup`. */
export function ConsentToggles({ choices, onChange }: ConsentTogglesProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <ToggleItem
        title={t('settings.consent.shareStats')}
        subtitle={t('settings.consent.shareStatsHint')}
        isOn={choices.shareStats}
        onChange={(shareStats) => onChange({ shareStats })}
      />
      <Divider />
      <ToggleItem
        title={t('settings.consent.surveys')}
        subtitle={t('settings.consent.surveysHint')}
        isOn={choices.surveys}
        onChange={(surveys) => onChange({ surveys })}
      />
    </>
  );
}
