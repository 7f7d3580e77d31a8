import type { ReactElement } from 'react';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { sizes } from '../theme';
import { Icon, Row, Typography } from './ui';

/** Says above a submit button why it did not work, since the cause may be scrolled out of view. */
export function FormProblem({ message }: { message: string }): ReactElement {
  useAnnouncement(message);
  return (
    <Row gap="sm" role="alert">
      <Icon name="alert-circle" color="danger" size={sizes.iconMedium} />
      <Typography variant="label" color="danger">
        {message}
      </Typography>
    </Row>
  );
}
