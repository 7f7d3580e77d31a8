import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MessageView, Notice, SymbolIllustration } from '../../components/ui';
import { DEFAULT_THRESHOLD_CM } from '../../domain/overtakes';
import { useFormatter } from '../../hooks/useFormatter';

/** Stands behind the file picker, and remains when the rider closes it without a choice. */
export function ImportIntro(): ReactElement {
  const { t } = useTranslation();
  const { formatGap } = useFormatter();
  return (
    <>
      <MessageView
        illustration={<SymbolIllustration icon="document-text-outline" />}
        title={t('rideFiles.import.intro.title')}
        message={t('rideFiles.import.intro.message')}
      />
      <Notice
        message={t('rideFiles.import.intro.note', { threshold: formatGap(DEFAULT_THRESHOLD_CM) })}
      />
    </>
  );
}
