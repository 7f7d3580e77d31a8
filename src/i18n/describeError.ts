import type { TFunction } from 'i18next';

import { getErrorKind, LeewayError } from '../lib/errors';
import type { ErrorText } from './translation';

export function describeError(error: unknown, t: TFunction): ErrorText {
  const kind = getErrorKind(error);
  const replace = error instanceof LeewayError ? error.details : {};
  return { title: t(`errors.${kind}.title`), message: t(`errors.${kind}.message`, { replace }) };
}
