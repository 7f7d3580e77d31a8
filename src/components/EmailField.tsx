import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { EmailDraft } from '../hooks/useEmailDraft';
import { TextField } from './ui';

export function EmailField({
  draft,
  isInSheet,
}: {
  draft: EmailDraft;
  isInSheet?: boolean;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('settings.email.label')}
      placeholder={t('settings.email.placeholder')}
      hint={t('settings.email.hint')}
      error={draft.isInvalid ? t('settings.email.invalid') : undefined}
      value={draft.text}
      onChangeText={draft.setText}
      isInSheet={isInSheet}
      inputMode="email"
      autoCapitalize="none"
      autoComplete="email"
      autoCorrect={false}
      enterKeyHint="done"
    />
  );
}
