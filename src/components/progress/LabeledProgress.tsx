import type { ReactElement } from 'react';
import { useStore, type StoreApi } from 'zustand';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFormatter } from '../../hooks/useFormatter';
import { Column, ProgressBar, Row, Typography } from '../ui';

interface LabeledProgressProps {
  label: string;
  progress: Omit<StoreApi<{ fraction: number }>, 'setState'>;
}

/** Announces `label`, and renders again only when the whole percentage changes. */
export function LabeledProgress({ label, progress }: LabeledProgressProps): ReactElement {
  const { formatPercent } = useFormatter();
  const fraction = useStore(progress, (state) => Math.round(state.fraction * 100) / 100);
  useAnnouncement(label);
  return (
    <Column gap="sm">
      <Row gap="md">
        <Column isFlexible>
          <Typography weight="medium">{label}</Typography>
        </Column>
        <Typography color="textMuted" isNumeric>
          {formatPercent(fraction)}
        </Typography>
      </Row>
      <ProgressBar fraction={fraction} label={label} />
    </Column>
  );
}
