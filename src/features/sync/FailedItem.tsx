import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, ListItem, Pill, Typography } from '../../components/ui';
import type { SyncClip, SyncRide } from '../../domain/syncProgress';
import type { ErrorKind } from '../../lib/errors';

interface FailedItemProps {
  item: SyncRide | SyncClip;
  title: string;
  statusLabel: string;
  errorKind: ErrorKind;
}

/** A ride or clip that was not copied, with the reason. */
export function FailedItem({ item, title, statusLabel, errorKind }: FailedItemProps): ReactElement {
  const { t } = useTranslation();
  const icon = 'clips' in item ? 'bicycle-outline' : 'videocam-off-outline';
  const tone = item.status === 'failed' ? 'danger' : 'warning';
  return (
    <ListItem icon={icon} tone={tone} title={title}>
      <Column gap="sm" align="flex-start">
        <Typography variant="label" color="textMuted">
          {t(`errors.${errorKind}.title`)}. {t(`errors.${errorKind}.message`)}
        </Typography>
        <Pill label={statusLabel} tone={tone} />
      </Column>
    </ListItem>
  );
}
