import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Typography } from '../../components/ui';
import type { ErrorKind } from '../../lib/errors';

export function FailureReason({ errorKind }: { errorKind: ErrorKind }): ReactElement {
  const { t } = useTranslation();
  return (
    <Typography variant="label" color="textMuted">
      {t(`errors.${errorKind}.title`)}. {t(`errors.${errorKind}.message`)}
    </Typography>
  );
}
