import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceItem, ListGroup, Sheet, type SheetVisibilityProps } from '../../components/ui';
import { useSettings, useUpdateSettings } from '../../hooks/useSettings';

const LANGUAGE_SETTINGS = ['system', 'en', 'de'] as const;

export function LanguageSheet({ isOpen, onClose }: SheetVisibilityProps): ReactElement {
  const { t } = useTranslation();
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('settings.language.title')}>
      <ListGroup role="radiogroup">
        {LANGUAGE_SETTINGS.map((language) => (
          <ChoiceItem
            key={language}
            role="radio"
            title={t(`settings.language.${language}`)}
            isChecked={language === settings.language}
            onPress={() => updateSettings.mutate({ language }, { onSuccess: onClose })}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
