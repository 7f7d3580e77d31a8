import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { useSystem } from '../hooks/useSystem';
import { describeError } from '../i18n/describeError';
import { getErrorKind } from '../lib/errors';
import { getErrorPresentation } from './errorPresentation';
import { Button, MessageView, SymbolIllustration } from './ui';

interface ErrorPanelProps {
  error: unknown;
  onRetry?: () => void;
  /** Further actions, below the retry button. */
  children?: ReactNode;
}

/** An error that fills a screen: what happened, the fixing action and its manual chapter. */
export function ErrorPanel({ error, onRetry, children }: ErrorPanelProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { openSettings } = useSystem();
  const kind = getErrorKind(error);
  const { title, message } = describeError(error, t);
  const { icon, settingsTarget, chapterId } = getErrorPresentation(kind);
  useAnnouncement(title);

  return (
    <MessageView
      illustration={<SymbolIllustration icon={icon} tone="warning" />}
      title={title}
      message={message}
    >
      {settingsTarget && (
        <Button label={t('common.openSettings')} onPress={() => openSettings(settingsTarget)} />
      )}
      {kind === 'notFound' && <Button label={t('common.close')} onPress={navigation.goBack} />}
      {kind !== 'notFound' && onRetry && (
        <Button
          label={t('common.tryAgain')}
          variant={settingsTarget ? 'secondary' : 'primary'}
          onPress={onRetry}
        />
      )}
      {children}
      {chapterId && (
        <Button
          label={t('common.readManual')}
          variant="text"
          onPress={() => navigation.navigate('ManualChapter', { chapterId })}
        />
      )}
    </MessageView>
  );
}
