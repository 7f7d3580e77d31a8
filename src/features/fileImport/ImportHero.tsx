import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Card, Column, ProgressBar, StatStrip, Typography } from '../../components/ui';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFormatter } from '../../hooks/useFormatter';
import { countResults, type FileImportStore } from '../../stores/fileImportStore';

const TOTALS = ['imported', 'duplicate', 'refused'] as const;

interface ImportHeroProps {
  store: FileImportStore;
}

function ImportProgress({ store }: ImportHeroProps): ReactElement {
  const { t } = useTranslation();
  const { formatPercent } = useFormatter();
  const { entries, fileFraction } = useStore(store);
  const total = entries.length;
  const doneCount = total - countResults(entries, 'waiting', 'importing');
  const fraction = (doneCount + fileFraction) / total;
  useAnnouncement(t('rideFiles.import.started', { count: total }));

  return (
    <Column gap="md">
      <Column>
        <Typography variant="label" color="primaryOnNavy" isNumeric>
          {t('rideFiles.import.progress', { position: Math.min(doneCount + 1, total), total })}
        </Typography>
        <Typography variant="display" color="white" isNumeric>
          {formatPercent(fraction)}
        </Typography>
      </Column>
      <ProgressBar fraction={fraction} label={t('rideFiles.import.progressLabel')} surface="navy" />
    </Column>
  );
}

function ImportOutcome({ store }: ImportHeroProps): ReactElement {
  const { t } = useTranslation();
  const entries = useStore(store, (state) => state.entries);
  const importedCount = countResults(entries, 'imported');
  const refusedCount = countResults(entries, 'refused');
  const wasStopped = countResults(entries, 'skipped') > 0;
  const status = t(`rideFiles.import.${wasStopped ? 'stopped' : 'finished'}`);
  const headline =
    importedCount === 0
      ? t('rideFiles.import.nothingImported')
      : t('rideFiles.import.importedCount', { count: importedCount });
  const refusals =
    refusedCount > 0 ? [t('rideFiles.import.refusedCount', { count: refusedCount })] : [];
  useAnnouncement([status, headline, ...refusals].join('. '));

  return (
    <Column gap="xxs">
      <Typography variant="label" color="primaryOnNavy">
        {status}
      </Typography>
      <Typography variant="title" color="white" role="heading">
        {headline}
      </Typography>
    </Column>
  );
}

export function ImportHero({ store }: ImportHeroProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const entries = useStore(store, (state) => state.entries);
  const isImporting = useStore(store, (state) => state.isImporting);
  return (
    <Card variant="navy">
      {isImporting ? <ImportProgress store={store} /> : <ImportOutcome store={store} />}
      <StatStrip
        stats={TOTALS.map((status) => ({
          label: t(`rideFiles.import.totals.${status}`),
          value: formatNumber(countResults(entries, status)),
        }))}
      />
    </Card>
  );
}
