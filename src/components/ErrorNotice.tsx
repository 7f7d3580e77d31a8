import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { useSystem } from '../hooks/useSystem';
import { describeError } from '../i18n/describeError';
import { getErrorKind } from '../lib/errors';
import { getErrorPresentation } from './errorPresentation';
import { Button, Notice } from './ui';

interface ErrorNoticeProps {
  error: unknown;
  tone?: 'danger' | 'warning';
  /** Further text buttons. */
  children?: ReactNode;
}

/** An error beside content that stays usable. */
export function ErrorNotice({ error, tone = 'danger', children }: ErrorNoticeProps): ReactElement {
  const { t } = useTranslation();
  const { openSettings } = useSystem();
  const { title, message } = describeError(error, t);
  const { icon, settingsTarget } = getErrorPresentation(getErrorKind(error));
  useAnnouncement(title);

  return (
    <Notice tone={tone} icon={icon} title={title} message={message}>
      {settingsTarget && (
        <Button
          label={t('common.openSettings')}
          variant="text"
          onPress={() => openSettings(settingsTarget)}
        />
      )}
      {children}
    </Notice>
  );
}
