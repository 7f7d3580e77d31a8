import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, ListItem, Pill, Typography, type IconName } from '../../components/ui';
import type { ErrorKind } from '../../lib/errors';

interface FailedItemProps {
  icon: IconName;
  title: string;
  statusLabel: string;
  errorKind: ErrorKind;
  canRetry: boolean;
}

/** A ride or clip that was not copied, with the reason. */
export function FailedItem({
  icon,
  title,
  statusLabel,
  errorKind,
  canRetry,
}: FailedItemProps): ReactElement {
  const { t } = useTranslation();
  const tone = canRetry ? 'danger' : 'warning';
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
